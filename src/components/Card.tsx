import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {createThemedStyles, RADIUS, SHADOWS, SPACING} from '../theme';
import {AppText} from './AppText';

interface CardProps {
  title?: string;
  titleRight?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export const Card = ({title, titleRight, style, children}: CardProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          {titleRight}
        </View>
      )}
      {children}
    </View>
  );
};

export const Divider = () => <View style={useStyles().divider} />;

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: {flexShrink: 1},
  divider: {height: 1, backgroundColor: colors.divider},
}));
