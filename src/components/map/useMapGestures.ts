import meanBy from 'lodash/meanBy';
import {useRef} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';
import {dragRegion, type ScreenPoint} from './mapProjection';
import type {MapRegion} from './MapViewProps';

/** A smaller movement is a tap, which must not stop the map from following. */
const MIN_DRAG_DISTANCE = 6;

interface Touches {
  count: number;
  /** Relative to the region's center. */
  centroid: ScreenPoint;
  /** Distance between the first two fingers; 1 with a single finger. */
  spread: number;
}

const measureTouches = (
  {nativeEvent: {touches}}: GestureResponderEvent,
  centerOnPage: ScreenPoint,
): Touches => {
  const [first, second] = touches;
  const spread =
    first && second
      ? Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY)
      : 1;
  return {
    count: touches.length,
    centroid: {
      x: meanBy(touches, 'pageX') - centerOnPage.x,
      y: meanBy(touches, 'pageY') - centerOnPage.y,
    },
    spread: Math.max(spread, 1),
  };
};

/** Responder props for pan and pinch. The view's children must not receive touches. */
export const useMapGestures = (
  region: MapRegion,
  centerPoint: ScreenPoint,
  onRegionChange: (region: MapRegion) => void,
): ViewProps => {
  const gesture = useRef<{
    centerOnPage: ScreenPoint;
    touches: Touches;
    /** Null until the first drag. */
    region: MapRegion | null;
  }>(null);

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: event => {
      const {pageX, pageY, locationX, locationY} = event.nativeEvent;
      const centerOnPage = {
        x: pageX - locationX + centerPoint.x,
        y: pageY - locationY + centerPoint.y,
      };
      const touches = measureTouches(event, centerOnPage);
      gesture.current = {centerOnPage, touches, region: null};
    },
    onResponderMove: event => {
      const previous = gesture.current;
      if (previous === null) {
        return;
      }
      const from = previous.touches;
      const to = measureTouches(event, previous.centerOnPage);
      if (to.count !== from.count) {
        gesture.current = {...previous, touches: to};
        return;
      }
      const dragDistance = Math.hypot(
        to.centroid.x - from.centroid.x,
        to.centroid.y - from.centroid.y,
      );
      if (
        previous.region ||
        to.count > 1 ||
        dragDistance >= MIN_DRAG_DISTANCE
      ) {
        const draggedRegion = dragRegion(
          previous.region ?? region,
          from.centroid,
          to.centroid,
          to.spread / from.spread,
        );
        gesture.current = {...previous, touches: to, region: draggedRegion};
        onRegionChange(draggedRegion);
      }
    },
  };
};
