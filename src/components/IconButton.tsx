import {
  type ColorName,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOWS,
} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const ICON_COLORS = {
  tile: 'action',
  filled: 'onAction',
  floating: 'action',
  header: 'onHeader',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'tile',
  disabled,
}: IconButtonProps) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}>
      <Icon
        name={icon}
        size={variant === 'header' ? 26 : 24}
        color={ICON_COLORS[variant]}
      />
    </Touchable>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  tile: {backgroundColor: colors.tile},
  filled: {backgroundColor: colors.action},
  floating: {backgroundColor: colors.card, boxShadow: SHADOWS.raised},
  header: {},
  plain: {},
}));
