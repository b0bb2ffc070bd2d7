import {type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import {
  createThemedStyles,
  DARK_COLORS,
  RADIUS,
  SHADOWS,
  useTheme,
} from '../../theme';
import {CompassRose, DIAL_VIEW_BOX} from './CompassRose';
import {useAnimatedAngle} from './useAnimatedAngle';

/** `arrow` points at the target, `rose` marks its bearing on the rim, `near` has no direction. */
type DialMode = 'arrow' | 'rose' | 'near';

interface PointerDialProps {
  size: number;
  mode: DialMode;
  bearingDeg: number;
  headingDeg: SharedValue<number>;
  isPrediction: boolean;
  /** Drawn upright at the center. */
  children?: ReactNode;
}

const NEAR_RING_RADII = [60, 52, 44];

export const PointerDial = ({
  size,
  mode,
  bearingDeg,
  headingDeg,
  isPrediction,
  children,
}: PointerDialProps) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const [animatedBearingDeg, rotateBearingTo] = useAnimatedAngle(bearingDeg);
  useEffect(() => rotateBearingTo(bearingDeg), [bearingDeg, rotateBearingTo]);
  const roseStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${-headingDeg.get()}deg`}],
  }));
  const arrowStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${animatedBearingDeg.get() - headingDeg.get()}deg`}],
  }));
  // The disc is dark in both themes.
  const color = isPrediction ? DARK_COLORS.prediction : colors.accent;

  return (
    <View style={[styles.dial, {width: size, height: size}]}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, roseStyle]}>
        <CompassRose />
      </Animated.View>
      <Animated.View
        aria-hidden
        testID={`pointer-${mode}`}
        style={[StyleSheet.absoluteFill, arrowStyle]}>
        <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
          {mode === 'arrow' && (
            <>
              <Path d="M0-61 30 50 0 31-30 50Z" fill={color} />
              <Path
                d="M0-61 30 50 0 31Z"
                fill={colors.onHeader}
                opacity={0.5}
              />
            </>
          )}
          {mode === 'rose' && (
            <Path
              d="M0-99 11-76-11-76Z"
              fill={color}
              stroke={colors.card}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          )}
          {mode === 'near' &&
            NEAR_RING_RADII.map(radius => (
              <Circle key={radius} r={radius} fill={color} opacity={0.14} />
            ))}
        </Svg>
      </Animated.View>
      <View style={styles.center}>{children}</View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  dial: {
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.raised,
  },
  center: {alignItems: 'center'},
}));
