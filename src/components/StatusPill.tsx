import {StyleSheet, View} from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  FONTS,
  RADIUS,
  SPACING,
  type Tone,
  useTheme,
} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {useChangeAnnouncement} from './useChangeAnnouncement';

interface StatusPillProps {
  tone: Tone | 'outline';
  icon: IconName;
  label: string;
  /** Announced instead of `label` when it changes. Set it when the label holds a running age. */
  announcement?: string;
  /** Never announces a change. */
  isSilent?: boolean;
  /** Draws no background. */
  plain?: boolean;
}

export const StatusPill = ({
  tone,
  icon,
  label,
  announcement = label,
  isSilent = false,
  plain = false,
}: StatusPillProps) => {
  const {colors} = useTheme();
  useChangeAnnouncement(isSilent ? '' : announcement);
  const color = tone === 'outline' ? 'text' : tone;
  const pillColors =
    tone === 'outline'
      ? {backgroundColor: colors.card, borderColor: colors.text}
      : {backgroundColor: colors.status[tone].background};
  // The outer row keeps the pill at its content width in any parent.
  return (
    <View style={styles.row}>
      <View style={[styles.content, !plain && [styles.pill, pillColors]]}>
        <Icon name={icon} size={15} color={color} />
        <AppText
          variant="label"
          color={color}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={[styles.label, plain && styles.plainLabel]}>
          {label}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', maxWidth: '100%'},
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  pill: {
    paddingVertical: 2,
    paddingLeft: SPACING.sm,
    paddingRight: 10,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  label: {flexShrink: 1, fontSize: 12},
  plainLabel: {fontFamily: FONTS.medium},
});
