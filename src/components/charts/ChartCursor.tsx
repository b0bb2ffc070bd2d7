import {useMemo} from 'react';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {createThemedStyles} from '../../theme';
import type {TimeChartLayout} from './layOutTimeChart';

interface ChartCursorProps {
  layout: TimeChartLayout;
  cursorMs: SharedValue<number>;
}

const LINE_WIDTH = 1.5;
const DOT_SIZE = 10;

/** Follows `cursorMs` on the UI thread, so that a replay never renders the chart again. */
export const ChartCursor = ({layout, cursorMs}: ChartCursorProps) => {
  const styles = useStyles();
  const {x, y, width, height} = layout.plot;
  const {startMs, endMs} = layout.range;
  const {timesMs, offsets} = useMemo(() => {
    const points = layout.lines[0]?.points ?? [];
    return {
      timesMs: points.map(({timeMs}) => timeMs),
      offsets: points.map(
        ({timeMs, value}) =>
          layout.projectPoint(timeMs, value).y - layout.plot.y,
      ),
    };
  }, [layout]);

  const lineStyle = useAnimatedStyle(() => {
    const fraction = (cursorMs.get() - startMs) / (endMs - startMs);
    return {
      opacity: fraction >= 0 && fraction <= 1 ? 1 : 0,
      transform: [{translateX: fraction * width}],
    };
  });
  const dotStyle = useAnimatedStyle(() => {
    const timeMs = cursorMs.get();
    const isOnLine =
      timesMs.length > 1 &&
      timeMs >= (timesMs[0] ?? 0) &&
      timeMs <= (timesMs[timesMs.length - 1] ?? 0);
    return {
      opacity: isOnLine ? 1 : 0,
      transform: [
        {translateY: isOnLine ? interpolate(timeMs, timesMs, offsets) : 0},
      ],
    };
  });

  return (
    <Animated.View
      style={[
        styles.line,
        {left: x - LINE_WIDTH / 2, top: y, height},
        lineStyle,
      ]}>
      <Animated.View style={[styles.dot, dotStyle]} />
    </Animated.View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  line: {position: 'absolute', width: LINE_WIDTH, backgroundColor: colors.text},
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: (LINE_WIDTH - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.text,
  },
}));
