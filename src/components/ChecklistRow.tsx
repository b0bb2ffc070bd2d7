import {StyleSheet, View} from 'react-native';
import {SPACING, type Tone} from '../theme';
import {AppText} from './AppText';
import {IconAvatar, type IconName, TONE_ICONS} from './Icon';

interface ChecklistRowProps {
  tone: Tone;
  label: string;
  detail?: string;
  /** The status as a word, such as "Go". */
  statusLabel?: string;
  icon?: IconName;
}

export const ChecklistRow = ({
  tone,
  label,
  detail,
  statusLabel,
  icon = TONE_ICONS[tone],
}: ChecklistRowProps) => (
  <View accessible style={styles.row}>
    <IconAvatar icon={icon} tone={tone} size={36} />
    <View style={styles.text}>
      <AppText variant="bodyStrong">{label}</AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
    {statusLabel !== undefined && (
      <AppText variant="label" color={tone} align="right" style={styles.status}>
        {statusLabel}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
  status: {maxWidth: '40%'},
});
