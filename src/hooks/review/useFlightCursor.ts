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
  // Null while paused. A shared value is written asynchronously, so it cannot supply this.
  const [playFromMs, setPlayFromMs] = useState<number | null>(null);
  const isPlaying = playFromMs !== null;
  const [speed, setSpeed] = useState(1);

  useEffect(() => {
    if (playFromMs === null) {
      return undefined;
    }
    // The user starts the replay, and its motion is the content.
    cursorMs.set(
      withTiming(endMs, {
        duration: (endMs - playFromMs) / speed,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timer = setInterval(() => {
      setTimeMs(cursorMs.get());
      if (cursorMs.get() >= endMs) {
        setPlayFromMs(null);
      }
    }, READOUT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      cancelAnimation(cursorMs);
    };
  }, [cursorMs, endMs, playFromMs, speed]);

  const seekTo = useCallback(
    (targetMs: number) => {
      cursorMs.set(targetMs);
      setTimeMs(targetMs);
      setPlayFromMs(null);
    },
    [cursorMs],
  );

  const togglePlayback = () => {
    const currentMs = cursorMs.get();
    const nextMs = !isPlaying && currentMs >= endMs ? firstTimeMs : currentMs;
    seekTo(nextMs);
    setPlayFromMs(isPlaying ? null : nextMs);
  };

  const cycleSpeed = () => {
    setSpeed(PLAYBACK_SPEEDS[PLAYBACK_SPEEDS.indexOf(speed) + 1] ?? 1);
    setPlayFromMs(isPlaying ? cursorMs.get() : null);
  };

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
