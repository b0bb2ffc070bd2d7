import clamp from 'lodash/clamp';
import {useRef} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';
import type {TimeRange} from '../../domain/flights/chartData';
import type {TimeChartLayout} from './layOutTimeChart';
import {getTimeAtFraction, zoomTimeRange} from './timeRange';

export interface ChartGestureHandlers {
  /** The widest range that a pinch can reach. */
  bounds: TimeRange;
  onScrub: (timeMs: number) => void;
  onRangeChange: (range: TimeRange) => void;
}

/** A smaller horizontal movement can still become a scroll of the page. */
const MIN_SCRUB_DISTANCE = 6;

/**
 * One finger moves the cursor; two fingers zoom and pan. chart-kit's own pinch
 * only windows the rows that it already has, so it cannot reveal raw samples.
 */
export const useChartGestures = (
  {plot, range}: TimeChartLayout,
  {bounds, onScrub, onRangeChange}: ChartGestureHandlers,
): ViewProps => {
  const gesture = useRef({plotPageX: 0, startPageX: 0, isScrubbing: false});
  const pinch = useRef<{range: TimeRange; anchorMs: number; spread: number}>(
    null,
  );

  const getFraction = (pageX: number) =>
    clamp((pageX - gesture.current.plotPageX) / plot.width, 0, 1);
  const scrubTo = (pageX: number) =>
    onScrub(getTimeAtFraction(range, getFraction(pageX)));

  const handleMove = ({nativeEvent}: GestureResponderEvent) => {
    const [first, second] = nativeEvent.touches;
    if (first && second) {
      const fraction = getFraction((first.pageX + second.pageX) / 2);
      const spread =
        Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) || 1;
      const anchorMs = getTimeAtFraction(range, fraction);
      pinch.current ??= {range, anchorMs, spread};
      const start = pinch.current;
      const zoomFactor = spread / start.spread;
      onRangeChange(
        zoomTimeRange(
          start.range,
          bounds,
          zoomFactor,
          start.anchorMs,
          fraction,
        ),
      );
    } else if (pinch.current === null) {
      const distance = Math.abs(nativeEvent.pageX - gesture.current.startPageX);
      gesture.current.isScrubbing ||= distance >= MIN_SCRUB_DISTANCE;
      if (gesture.current.isScrubbing) {
        scrubTo(nativeEvent.pageX);
      }
    }
  };

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () =>
      !gesture.current.isScrubbing && pinch.current === null,
    onResponderGrant: ({nativeEvent: {pageX, locationX}}) => {
      const plotPageX = pageX - locationX + plot.x;
      gesture.current = {plotPageX, startPageX: pageX, isScrubbing: false};
      pinch.current = null;
    },
    onResponderMove: handleMove,
    onResponderRelease: ({nativeEvent}) => {
      if (pinch.current === null) {
        scrubTo(nativeEvent.pageX);
      }
    },
  };
};
