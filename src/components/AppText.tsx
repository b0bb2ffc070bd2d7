import {Text, type TextProps} from 'react-native';
import {
  type ColorName,
  MAX_FONT_SCALE,
  resolveColor,
  TEXT_VARIANTS,
  type TextVariant,
  useTheme,
} from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) => {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        {color: resolveColor(colors, color), textAlign: align},
        style,
      ]}
    />
  );
};
