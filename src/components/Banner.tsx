import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING, type Tone, useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName, TONE_ICONS} from './Icon';
import {IconButton} from './IconButton';
import type {ButtonAction} from './PillButton';
import {Touchable} from './Touchable';
import {useChangeAnnouncement} from './useChangeAnnouncement';

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: ButtonAction;
  onDismiss?: () => void;
}

export const Banner = ({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
}: BannerProps) => {
  const {colors} = useTheme();
  useChangeAnnouncement(title, {announceOnMount: tone === 'danger'});
  return (
    <View
      style={[
        styles.banner,
        {backgroundColor: colors.status[tone].background},
      ]}>
      <Icon name={icon} size={22} color={tone} />
      <View style={styles.content}>
        <View accessible role="alert">
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="caption">{message}</AppText>
          )}
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText
              variant="bodyStrong"
              color={tone}
              style={styles.actionLabel}>
              {action.label}
            </AppText>
            <Icon name={action.icon ?? 'arrow-right'} size={18} color={tone} />
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            label="Dismiss"
            variant="plain"
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingVertical: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: 20,
  },
  content: {flex: 1},
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.md,
  },
  actionLabel: {flexShrink: 1},
  dismiss: {margin: -SPACING.md, marginLeft: -SPACING.sm},
});
