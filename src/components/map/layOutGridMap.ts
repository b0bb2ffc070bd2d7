import range from 'lodash/range';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import {estimateTextWidth, TEXT_VARIANTS} from '../../theme/typography';
import {createPolylinePath} from './createPolylinePath';
import {
  createProjection,
  type Projection,
  type ScreenPoint,
  type Size,
} from './mapProjection';
import {getRangeRings, getRoundLength} from './mapScale';
import type {MapMarker, MapMarkerKind, MapViewProps} from './MapViewProps';
import {MARKER_SIZES} from './markerSizes';
import {
  areOverlapping,
  createCenteredRectangle,
  getFramesAround,
  placeLabels,
  type Rectangle,
} from './placeLabels';

const MIN_GRID_SPACING = 48;
const MIN_RING_SPACING = 80;
const LEGEND_HEIGHT = 56;
const LEGEND_WIDTH_BEFORE_BAR = 48;
/** The Map screen's buttons, at the bottom right of the uncovered area. */
const CONTROLS_SIZE = {width: 64, height: 176};
const LABEL_PADDING = 16;
const LABEL_HEIGHT = 20;
const MAX_LABEL_WIDTH = 260;
const COVERED_MARKER_CLEARANCE = 6;
const TRAIL_SAMPLE_COUNT = 40;
const TRAIL_SAMPLE_SIZE = {width: 4, height: 4};

/** The first kind is labelled first and drawn on top. */
const MARKER_PRIORITY = Object.keys(MARKER_SIZES);
const RING_ORIGIN_PRIORITY: MapMarkerKind[] = ['phone', 'groundStation', 'pad'];

export interface PlacedMarker extends MapMarker {
  point: ScreenPoint;
  frame: Rectangle;
  /** The search radius in points; 0 without one. */
  circleRadius: number;
}

export interface PlacedLabel {
  key: string;
  text: string;
  frame: Rectangle;
  /** Null on a range ring's label. */
  marker: MapMarker | null;
}

export type GridMapContent = Pick<
  MapViewProps,
  'markers' | 'trail' | 'predictedPath' | 'region' | 'padding' | 'units'
>;

export const getUncoveredArea = (
  {width, height}: Size,
  {top, bottom}: MapViewProps['padding'],
): Rectangle => ({x: 0, y: top, width, height: height - top - bottom});

export const getCenter = ({x, y, width, height}: Rectangle): ScreenPoint => ({
  x: x + width / 2,
  y: y + height / 2,
});

const estimateLabelSize = (text: string, fontScale: number): Size => ({
  width: Math.min(
    estimateTextWidth(text, TEXT_VARIANTS.label.fontSize * fontScale) +
      LABEL_PADDING,
    MAX_LABEL_WIDTH,
  ),
  height: LABEL_HEIGHT * fontScale,
});

const createGridPath = (anchor: ScreenPoint, spacing: number, size: Size) =>
  [
    ...range(anchor.x % spacing, size.width, spacing).map(
      x => `M${round(x, 1)} 0V${size.height}`,
    ),
    ...range(anchor.y % spacing, size.height, spacing).map(
      y => `M0 ${round(y, 1)}H${size.width}`,
    ),
  ].join('');

const placeMarkers = (
  {markers, region}: GridMapContent,
  project: Projection,
): PlacedMarker[] =>
  sortBy(markers, ({kind}) => MARKER_PRIORITY.indexOf(kind)).map(marker => {
    const point = project(marker.position);
    const diameter = MARKER_SIZES[marker.kind];
    return {
      ...marker,
      point,
      frame: createCenteredRectangle(point, {
        width: diameter,
        height: diameter,
      }),
      circleRadius: (marker.radiusM ?? 0) / region.metersPerPoint,
    };
  });

/** Outside the search circle if there is room, else beside the marker, else clear of any marker that covers it. */
const requestMarkerLabel = (marker: PlacedMarker, fontScale: number) => {
  const size = estimateLabelSize(marker.label, fontScale);
  const radius = marker.frame.width / 2;
  return {
    key: marker.id,
    text: marker.label,
    marker,
    candidates: [
      Math.max(marker.circleRadius, radius),
      radius,
      MARKER_SIZES.tracker / 2 + COVERED_MARKER_CLEARANCE,
    ].flatMap(distance =>
      getFramesAround(
        marker.point,
        distance,
        size,
        marker.kind === 'prediction',
      ),
    ),
  };
};

const sampleTrail = (points: ScreenPoint[]): Rectangle[] => {
  const stride = Math.ceil(points.length / TRAIL_SAMPLE_COUNT);
  return points
    .filter((_, index) => index % stride === 0)
    .map(point => createCenteredRectangle(point, TRAIL_SAMPLE_SIZE));
};

/** Everything that GridMap draws, in points. */
export const layOutGridMap = (
  content: GridMapContent,
  size: Size,
  fontScale: number,
) => {
  const {region, units} = content;
  const {center, metersPerPoint} = region;
  const area = getUncoveredArea(size, content.padding);
  const project = createProjection(region, getCenter(area));
  const markers = placeMarkers(content, project);
  const visibleMarkers = markers.filter(({frame}) =>
    areOverlapping(frame, {x: 0, y: 0, ...size}),
  );

  const ringOrigin = RING_ORIGIN_PRIORITY.map(kind =>
    markers.find(marker => marker.kind === kind),
  ).find(marker => marker !== undefined);
  const rings = (
    ringOrigin
      ? getRangeRings(
          ringOrigin.position,
          region,
          (Math.hypot(size.width, 2 * size.height - area.height) / 2) *
            metersPerPoint,
          getRoundLength(MIN_RING_SPACING * metersPerPoint, units),
        )
      : []
  ).map(({label, arc}) => ({label, points: arc.map(project)}));

  const trailPoints = content.trail.map(project);
  const cell = getRoundLength(MIN_GRID_SPACING * metersPerPoint, units);
  const cellWidth = cell.lengthM / metersPerPoint;
  const bottom = area.y + area.height;
  const legendFrame = {
    x: 0,
    y: bottom - LEGEND_HEIGHT,
    width: LEGEND_WIDTH_BEFORE_BAR + cellWidth,
    height: LEGEND_HEIGHT,
  };
  const controlsFrame = {
    x: area.width - CONTROLS_SIZE.width,
    y: bottom - CONTROLS_SIZE.height,
    ...CONTROLS_SIZE,
  };
  const labels: PlacedLabel[] = placeLabels(
    [
      ...visibleMarkers.map(marker => requestMarkerLabel(marker, fontScale)),
      ...rings.map(({label, points}) => ({
        key: `ring-${label}`,
        text: label,
        marker: null,
        candidates: points.map(point =>
          createCenteredRectangle(point, estimateLabelSize(label, fontScale)),
        ),
      })),
    ],
    [legendFrame, controlsFrame, ...visibleMarkers.map(({frame}) => frame)],
    sampleTrail(trailPoints),
    area,
  );

  const gridAnchor = {lat: round(center.lat, 1), lon: round(center.lon, 1)};
  return {
    gridPath: createGridPath(project(gridAnchor), cellWidth, size),
    ringPath: rings
      .map(({points}) => createPolylinePath(points, size))
      .join(''),
    trailPath: createPolylinePath(trailPoints, size),
    predictedPath: createPolylinePath(content.predictedPath.map(project), size),
    circles: markers.filter(({circleRadius}) => circleRadius > 0),
    markers: visibleMarkers,
    labels,
    legendFrame,
    scaleBar: {width: cellWidth, label: cell.formatMultiple(cell.lengthM)},
  };
};

export type GridMapLayout = ReturnType<typeof layOutGridMap>;
