import {useWindowDimensions} from 'react-native';
import type {Quantity} from '../domain/format';
import {
  type ColorName,
  estimateTextWidth,
  FONTS,
  MAX_FONT_SCALE,
  MIN_FONT_SIZE,
  TEXT_VARIANTS,
  type TextVariant,
} from '../theme';
import {AppText} from './AppText';

interface QuantityTextProps {
  quantity: Quantity;
  variant?: TextVariant;
  /** Overrides the variant's size. */
  fontSize?: number;
  color?: ColorName;
  unitColor?: ColorName;
  /** The text shrinks to fit this width; its line height stays fixed. */
  maxWidth?: number;
  maxFontScale?: number;
}

const UNIT_SIZE_RATIO = 0.44;
const LINE_HEIGHT_RATIO = 1.3;

/** A value with its small unit beside it, on one line. */
export const QuantityText = ({
  quantity,
  variant = 'value',
  fontSize = TEXT_VARIANTS[variant].fontSize,
  color = 'text',
  unitColor = color,
  maxWidth = Infinity,
  maxFontScale = MAX_FONT_SCALE,
}: QuantityTextProps) => {
  const {fontScale} = useWindowDimensions();
  const fullSize = fontSize * Math.min(fontScale, maxFontScale);
  // A small raised ring is unreadable, so a degree sign keeps the value's size.
  const [value, unit] = quantity.unit.startsWith('°')
    ? [`${quantity.value}°`, quantity.unit.slice(1)]
    : [quantity.value, quantity.unit && ` ${quantity.unit}`];
  const unitSize = Math.max(MIN_FONT_SIZE, fullSize * UNIT_SIZE_RATIO);
  const fittedSize =
    (maxWidth - estimateTextWidth(unit, unitSize)) /
    estimateTextWidth(value, 1);

  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={1}
      allowFontScaling={false}
      style={{
        fontSize: Math.max(MIN_FONT_SIZE, Math.min(fullSize, fittedSize)),
        lineHeight: Math.round(fullSize * LINE_HEIGHT_RATIO),
      }}>
      {value}
      {unit !== '' && (
        <AppText
          color={unitColor}
          allowFontScaling={false}
          style={{
            fontFamily: FONTS.medium,
            fontSize: unitSize,
            lineHeight: undefined,
          }}>
          {unit}
        </AppText>
      )}
    </AppText>
  );
};
