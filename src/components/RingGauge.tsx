import {useWindowDimensions, View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {createQuantity, type Quantity} from '../domain/format';
import {
  createThemedStyles,
  RADIUS,
  SHADOWS,
  type Tone,
  useTheme,
} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {QuantityText} from './QuantityText';

interface RingGaugeProps {
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
  /** Above the value. */
  label?: string;
  value: Quantity | string;
  /** Below the value. */
  caption?: string;
  icon?: IconName;
  isStale?: boolean;
  accessibilityLabel?: string;
}

const RIM_WIDTH = 7;
const RING_WIDTH = 9;
const DISC_GAP = 4;

export const useGaugeSize = (): number =>
  useWindowDimensions().width < 360 ? 144 : 160;

export const RingGauge = ({
  progress,
  tone = 'info',
  label,
  value,
  caption,
  icon,
  isStale = false,
  accessibilityLabel,
}: RingGaugeProps) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const ringSize = useGaugeSize() - 2 * RIM_WIDTH;
  const discSize = ringSize - 2 * (RING_WIDTH + DISC_GAP);
  const quantity = typeof value === 'string' ? createQuantity(value) : value;
  const renderSmallText = (text: string | undefined) =>
    text !== undefined && (
      <AppText
        color="onHeaderSecondary"
        align="center"
        numberOfLines={2}
        allowFontScaling={false}
        style={[styles.smallText, {maxWidth: discSize - 16}]}>
        {text}
      </AppText>
    );

  return (
    <View
      accessible
      aria-label={
        accessibilityLabel ??
        [label, quantity.text, caption].filter(Boolean).join(', ')
      }
      style={styles.rim}>
      <CircularProgress
        size={ringSize}
        width={RING_WIDTH}
        fill={progress * 100}
        rotation={0}
        lineCap="round"
        tintColor={colors.status[isStale ? 'unknown' : tone].ring}
        backgroundColor={colors.divider}>
        {() => (
          <View style={[styles.disc, {width: discSize, height: discSize}]}>
            {renderSmallText(label)}
            <QuantityText
              quantity={quantity}
              variant="hero"
              fontSize={quantity.unit === '' ? 26 : 30}
              color={isStale ? 'onHeaderSecondary' : 'onHeader'}
              maxWidth={discSize - (quantity.unit === '' ? 22 : 12)}
              maxFontScale={1}
            />
            {renderSmallText(caption)}
            {icon && <Icon name={icon} size={18} color="accent" />}
          </View>
        )}
      </CircularProgress>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  rim: {
    alignSelf: 'center',
    padding: RIM_WIDTH,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.raised,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.header,
  },
  // Tight, so that the longest caption stays inside the smallest disc.
  smallText: {
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: -0.3,
    marginVertical: -1,
  },
}));
