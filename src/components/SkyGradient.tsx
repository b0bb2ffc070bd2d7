import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../theme';

const GRADIENT_HEIGHT = 480;

export const SkyGradient = memo(() => {
  const {colors} = useTheme();
  const gradientId = useId();
  const [indigo, blue, sky] = colors.gradient;
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height={GRADIENT_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.05} stopColor={indigo} />
            <Stop offset={0.38} stopColor={blue} />
            <Stop offset={0.62} stopColor={sky} />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
