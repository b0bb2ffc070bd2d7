import {useCallback, useRef} from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {unwrapAngleDeg} from '../../domain/recovery/pointer';

const ROTATION = {duration: 200, easing: Easing.out(Easing.quad)};

/**
 * An angle that the UI thread animates the short way to each new value.
 * Reanimated skips the animation when the system asks for reduced motion.
 */
export const useAnimatedAngle = (
  initialDeg: number,
): [SharedValue<number>, (angleDeg: number) => void] => {
  const animatedDeg = useSharedValue(initialDeg);
  const targetDeg = useRef(initialDeg);
  const rotateTo = useCallback(
    (angleDeg: number) => {
      targetDeg.current = unwrapAngleDeg(targetDeg.current, angleDeg);
      animatedDeg.set(withTiming(targetDeg.current, ROTATION));
    },
    [animatedDeg],
  );
  return [animatedDeg, rotateTo];
};
