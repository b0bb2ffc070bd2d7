import {useCallback, useEffect, useState} from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {TimeRange} from '../../domain/flights/chartData';

const PLAYBACK_SPEEDS = [1, 2, 5, 0.25, 0.5];
const READOUT_INTERVAL_MS = 100;

/**
 * The time that the charts and the replay share. `cursorMs` drives animations
 * on the UI thread; `timeMs` follows it ten times a second, for text.
 */
export const useFlightCursor = (
  {startMs, endMs}: TimeRange,
  initialTimeMs = 0,
) => {
  const firstTimeMs = Math.max(0, startMs);
  const cursorMs = useSharedValue(Math.max(initialTimeMs, startMs));
  const [timeMs, setTimeMs] = useState(Math.max(initialTimeMs, startMs));
  const [isPlaying, setIsPlaying] = useState(false);
  const [speed, setSpeed] = useState(1);

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    // The user starts the replay, and its motion is the content.
    cursorMs.set(
      withTiming(endMs, {
        duration: (endMs - cursorMs.get()) / speed,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timer = setInterval(() => {
      setTimeMs(cursorMs.get());
      setIsPlaying(cursorMs.get() < endMs);
    }, READOUT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      cancelAnimation(cursorMs);
    };
  }, [cursorMs, endMs, isPlaying, speed]);

  const seekTo = useCallback(
    (targetMs: number) => {
      cursorMs.set(targetMs);
      setTimeMs(targetMs);
      setIsPlaying(false);
    },
    [cursorMs],
  );

  const togglePlayback = () => {
    const isAtEnd = cursorMs.get() >= endMs;
    seekTo(isAtEnd && !isPlaying ? firstTimeMs : cursorMs.get());
    setIsPlaying(!isPlaying);
  };

  const cycleSpeed = () =>
    setSpeed(PLAYBACK_SPEEDS[PLAYBACK_SPEEDS.indexOf(speed) + 1] ?? 1);

  return {
    cursorMs,
    timeMs,
    isPlaying,
    speed,
    seekTo,
    togglePlayback,
    cycleSpeed,
  };
};

export type FlightCursor = ReturnType<typeof useFlightCursor>;
