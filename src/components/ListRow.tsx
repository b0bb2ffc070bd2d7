import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  left?: ReactNode;
  /** Inside the pressable area: a chevron, a value or a status. */
  right?: ReactNode;
  /** Outside the pressable area: a button of its own. */
  control?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

export const ListRow = ({
  title,
  subtitle,
  left,
  right,
  control,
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
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </View>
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
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  content: {
    flex: 1,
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
