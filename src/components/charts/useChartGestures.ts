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
 *
 * `tapProps` belong on a view inside the one with `dragProps`. Android stops a
 * page from scrolling only when a view becomes the responder, so the outer view
 * takes over once the touch is a drag or a pinch.
 */
export const useChartGestures = (
  {plot, range}: TimeChartLayout,
  {bounds, onScrub, onRangeChange}: ChartGestureHandlers,
): {dragProps: ViewProps; tapProps: ViewProps} => {
  const touchStart = useRef({plotPageX: 0, pageX: 0, pageY: 0});
  const pinch = useRef<{range: TimeRange; anchorMs: number; spread: number}>(
    null,
  );

  const getFraction = (pageX: number) =>
    clamp((pageX - touchStart.current.plotPageX) / plot.width, 0, 1);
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
      scrubTo(nativeEvent.pageX);
    }
  };

  return {
    dragProps: {
      onStartShouldSetResponderCapture: ({nativeEvent}) => {
        const {pageX, pageY, locationX, touches} = nativeEvent;
        touchStart.current = {
          plotPageX: pageX - locationX + plot.x,
          pageX,
          pageY,
        };
        return touches.length > 1;
      },
      onMoveShouldSetResponderCapture: ({nativeEvent: {pageX, pageY}}) =>
        Math.abs(pageX - touchStart.current.pageX) >=
        Math.max(
          MIN_SCRUB_DISTANCE,
          Math.abs(pageY - touchStart.current.pageY),
        ),
      onResponderGrant: () => {
        pinch.current = null;
        return true;
      },
      onResponderTerminationRequest: () => false,
      onResponderMove: handleMove,
    },
    tapProps: {
      onStartShouldSetResponder: () => true,
      onResponderRelease: ({nativeEvent}) => scrubTo(nativeEvent.pageX),
    },
  };
};
