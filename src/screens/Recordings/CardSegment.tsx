import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Divider} from '../../components';
import {createThemedStyles, RADIUS, SCREEN_MARGIN, SPACING} from '../../theme';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card. */
export const CardSegment = ({isFirst, isLast, children}: CardSegmentProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.top, isLast && styles.end]}>
      {!isFirst && <Divider />}
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  segment: {paddingHorizontal: SPACING.lg, backgroundColor: colors.card},
  top: {
    marginTop: SCREEN_MARGIN,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  end: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  content: {gap: SPACING.sm, paddingVertical: SPACING.md},
}));
