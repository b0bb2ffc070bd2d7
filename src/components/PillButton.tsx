import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from 'react-native-paper';
import {
  type FlatColorName,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TEXT_VARIANTS,
  useTheme,
} from '../theme';
import {Icon, type IconName} from './Icon';

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

const VARIANTS = {
  primary: {mode: 'contained', fill: 'action', text: 'onAction'},
  danger: {mode: 'contained', fill: 'dangerFill', text: 'onDangerFill'},
  outline: {mode: 'outlined', fill: 'card', text: 'action'},
  text: {mode: 'text', fill: null, text: 'action'},
} as const satisfies Record<
  string,
  {mode: string; fill: FlatColorName | null; text: FlatColorName}
>;

interface PillButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
}

const OUTLINE_WIDTH = 2;

export const PillButton = ({
  label,
  onPress,
  icon,
  variant = 'primary',
  disabled = false,
  isBusy = false,
  accessibilityLabel = label,
}: PillButtonProps) => {
  const {colors} = useTheme();
  const {mode, fill, text} = VARIANTS[variant];
  const isInactive = disabled || isBusy;
  const isOutlined = variant === 'outline';
  const renderIcon = (name: IconName) => (
    <Icon name={name} size={20} color={isInactive ? 'unknown' : text} />
  );
  return (
    <Button
      mode={mode}
      compact
      buttonColor={fill ? colors[fill] : undefined}
      textColor={colors[text]}
      icon={icon && (() => renderIcon(icon))}
      loading={isBusy}
      disabled={isInactive}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={1.5}
      onPress={() => onPress()}
      style={[
        styles.button,
        isOutlined && {
          borderWidth: OUTLINE_WIDTH,
          borderColor: isInactive ? colors.divider : colors.action,
          backgroundColor: colors.card,
        },
      ]}
      contentStyle={[styles.content, isOutlined && styles.outlinedContent]}
      labelStyle={styles.label}>
      {label}
    </Button>
  );
};

/** Two buttons share a row; they stack when a label needs more than half of it. */
export const ButtonRow = ({children}: {children: ReactNode}) => (
  <View style={styles.row}>
    {Children.map(children, child =>
      child ? <View style={styles.cell}>{child}</View> : null,
    )}
  </View>
);

const styles = StyleSheet.create({
  button: {borderRadius: RADIUS.pill},
  content: {minHeight: MIN_TOUCH_SIZE + 2, paddingHorizontal: SPACING.sm},
  outlinedContent: {
    minHeight: MIN_TOUCH_SIZE + 2 - 2 * OUTLINE_WIDTH,
    paddingHorizontal: SPACING.sm - OUTLINE_WIDTH,
  },
  label: {...TEXT_VARIANTS.bodyStrong, flexShrink: 1, marginVertical: 0},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  cell: {flexGrow: 1, minWidth: '48%', maxWidth: '100%'},
});
