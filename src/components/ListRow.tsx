import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  left?: ReactNode;
  /** A chevron, a value or a status. */
  right?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

export const ListRow = ({
  title,
  subtitle,
  left,
  right,
  onPress,
  children,
}: ListRowProps) => {
  const content = (
    <>
      {left}
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
      {right}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

export const DetailRow = ({label, value}: {label: string; value: string}) => (
  <View accessible style={styles.detailRow}>
    <AppText color="textSecondary" style={styles.detailText}>
      {label}
    </AppText>
    <AppText variant="bodyStrong" style={styles.detailText}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: {flex: 1},
  details: {marginTop: SPACING.xs, gap: SPACING.xs},
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  detailText: {flexShrink: 1},
});
