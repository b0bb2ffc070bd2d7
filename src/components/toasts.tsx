import {AccessibilityInfo, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {
  createThemedStyles,
  MAX_COLUMN_WIDTH,
  SHADOWS,
  SPACING,
  type Tone,
} from '../theme';
import {AppText} from './AppText';
import {IconAvatar, TONE_ICONS} from './Icon';

interface ToastContent {
  tone: Tone;
  title: string;
  message?: string;
}

const TOAST_TYPE = 'status';
/** Keeps the back button and the header's actions uncovered. */
const HEADER_CLEARANCE = 76;
const NO_ANIMATION = {type: 'timing', duration: 0} as const;

export const showToast = (
  tone: Tone,
  title: string,
  message?: string,
): void => {
  const content: ToastContent = {tone, title, message};
  Toast.show({
    type: TOAST_TYPE,
    props: content,
    visibilityTime: tone === 'danger' ? 7000 : 3500,
  });
  AccessibilityInfo.announceForAccessibility(`${title} ${message ?? ''}`);
};

const ToastView = ({tone, title, message}: ToastContent) => {
  const styles = useStyles();
  return (
    <View accessible style={styles.toast}>
      <IconAvatar icon={TONE_ICONS[tone]} tone={tone} size={36} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
};

const TOAST_CONFIG: ToastConfig = {
  [TOAST_TYPE]: ({props}) => <ToastView {...(props as ToastContent)} />,
};

export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + HEADER_CLEARANCE}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '92%',
    maxWidth: MAX_COLUMN_WIDTH,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: 20,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.raised,
  },
  text: {flex: 1},
}));
