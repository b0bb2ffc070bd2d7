import range from 'lodash/range';
import {estimateTextWidth, MIN_FONT_SIZE} from '../../theme/typography';
import type {ScreenPoint} from '../map/mapProjection';
import {
  createCenteredRectangle,
  getFramesAround,
  placeLabels,
  type Rectangle,
} from '../map/placeLabels';
import {getValueAtTime} from './chartSeries';
import type {TimeChartLayout} from './layOutTimeChart';
import {getTimeAtFraction} from './timeRange';

export interface ChartMarker {
  timeMs: number;
  label: string;
}

export const MARKER_RADIUS = 4.5;
const LABEL_HEIGHT = 16;
/** Markers closer than this share one dot and one label. */
const MIN_MARKER_DISTANCE = 16;
const CURVE_SEGMENT_COUNT = 60;

interface MarkerGroup {
  center: ScreenPoint;
  text: string;
}

const groupMarkers = (
  markers: readonly ChartMarker[],
  {lines, projectPoint}: TimeChartLayout,
): MarkerGroup[] => {
  const groups: MarkerGroup[] = [];
  for (const {timeMs, label} of markers) {
    const value = getValueAtTime(lines[0]?.points ?? [], timeMs);
    if (value !== null) {
      const center = projectPoint(timeMs, value);
      const neighbor = groups.find(
        group =>
          Math.hypot(group.center.x - center.x, group.center.y - center.y) <
          MIN_MARKER_DISTANCE,
      );
      if (neighbor) {
        neighbor.text += ` · ${label}`;
      } else {
        groups.push({center, text: label});
      }
    }
  }
  return groups;
};

/** Bounding boxes of short pieces of the lines. */
const getCurveBoxes = (layout: TimeChartLayout): Rectangle[] =>
  layout.lines.flatMap(({points}) => {
    const vertices = range(CURVE_SEGMENT_COUNT + 1).flatMap(index => {
      const timeMs = getTimeAtFraction(
        layout.range,
        index / CURVE_SEGMENT_COUNT,
      );
      const value = getValueAtTime(points, timeMs);
      return value === null ? [] : [layout.projectPoint(timeMs, value)];
    });
    return vertices.map((from, index) => {
      const to = vertices[index + 1] ?? from;
      return {
        x: from.x,
        y: Math.min(from.y, to.y),
        width: to.x - from.x,
        height: Math.abs(to.y - from.y),
      };
    });
  });

/** Puts markers on the first line. Labels never overlap, and avoid the lines where they can. */
export const layOutMarkers = (
  markers: readonly ChartMarker[],
  layout: TimeChartLayout,
) => {
  const {plot, size} = layout;
  const groups = groupMarkers(markers, layout);
  const requests = groups.map(({center, text}) => {
    const labelSize = {
      width: estimateTextWidth(text, MIN_FONT_SIZE) + 6,
      height: LABEL_HEIGHT,
    };
    const candidates = [
      MARKER_RADIUS + 2,
      MARKER_RADIUS + LABEL_HEIGHT,
    ].flatMap(radius => getFramesAround(center, radius, labelSize, true));
    return {text, candidates};
  });
  const dotSize = {width: 2 * MARKER_RADIUS, height: 2 * MARKER_RADIUS};
  return {
    dots: groups.map(({center}) => center),
    labels: placeLabels(
      requests,
      groups.map(({center}) => createCenteredRectangle(center, dotSize)),
      getCurveBoxes(layout),
      {
        x: plot.x,
        y: 0,
        width: size.width - plot.x,
        height: plot.y + plot.height + LABEL_HEIGHT / 2,
      },
    ),
  };
};
