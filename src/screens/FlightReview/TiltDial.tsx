import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import type {TiltSeries} from '../../domain/flights/chartData';
import {useTheme} from '../../theme';

interface TiltDialProps {
  /** At least two samples. */
  tilt: TiltSeries;
  cursorMs: SharedValue<number>;
  size: number;
}

const VIEW_BOX = '-50 -50 100 100';

export const TiltDial = memo(({tilt, cursorMs, size}: TiltDialProps) => {
  const {colors} = useTheme();
  const {timesMs, tiltsDeg} = tilt;
  const rotationStyle = useAnimatedStyle(() => {
    const tiltDeg = interpolate(
      cursorMs.get(),
      timesMs,
      tiltsDeg,
      Extrapolation.CLAMP,
    );
    return {transform: [{rotate: `${tiltDeg}deg`}]};
  });

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle r={50} fill={colors.header} />
        <Path
          d="M0 -46V46M-46 0H46"
          stroke={colors.outline}
          strokeWidth={0.8}
          strokeDasharray="2 3"
        />
      </Svg>
      <Animated.View
        testID="tilt-rocket"
        style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Path d="M-6 13L-17 34L-6 30H6L17 34L6 13Z" fill={colors.accent} />
          <Path
            d="M0 -39C4.5 -33 6.5 -26 6.5 -19V31H-6.5V-19C-6.5 -26 -4.5 -33 0 -39Z"
            fill={colors.onHeader}
          />
          <Path d="M-6.5 -18H6.5V-13H-6.5Z" fill={colors.accent} />
        </Svg>
      </Animated.View>
    </View>
  );
});
