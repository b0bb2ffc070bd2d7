import {StyleSheet, View} from 'react-native';
import {
  AppText,
  type ButtonAction,
  IconAvatar,
  type IconName,
  PillButton,
} from '../../components';
import {COMPACT_MAX_FONT_SCALE, SPACING, type Tone} from '../../theme';

interface Props {
  tone: Tone;
  icon?: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

/** A connection notice whose height is bounded, so that it never covers the center of the screen. */
export const ConnectionFooter = ({
  tone,
  icon = 'bluetooth-off',
  title,
  message,
  action,
}: Props) => (
  <View style={styles.row}>
    {!action && <IconAvatar icon={icon} tone={tone} size={40} />}
    <View accessible style={styles.text}>
      <AppText
        variant="label"
        numberOfLines={action ? 2 : 1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {message}
        </AppText>
      )}
    </View>
    {action && (
      <View style={styles.action}>
        <PillButton {...action} />
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    paddingLeft: SPACING.sm,
  },
  text: {flex: 1},
  action: {minWidth: '40%', maxWidth: '65%'},
});
