import {type GeoPoint, getDistanceM} from '../geo';

export const MAX_TRAIL_POINT_COUNT = 500;
/** About the noise of a GPS position, so that a tracker at rest adds no points. */
const MIN_TRAIL_SPACING_M = 5;

export interface SpacedTrail {
  trail: GeoPoint[];
  trailSpacingM: number;
}

export const EMPTY_TRAIL: SpacedTrail = {
  trail: [],
  trailSpacingM: MIN_TRAIL_SPACING_M,
};

const isFarFromEnd = (trail: GeoPoint[], point: GeoPoint, spacingM: number) => {
  const end = trail.at(-1);
  return end === undefined || getDistanceM(end, point) >= spacingM;
};

/** A full trail doubles its spacing, so that it stays evenly detailed from end to end. */
export const extendTrail = (
  {trail, trailSpacingM}: SpacedTrail,
  {lat, lon}: GeoPoint,
): SpacedTrail => {
  const point = {lat, lon};
  if (!isFarFromEnd(trail, point, trailSpacingM)) {
    return {trail, trailSpacingM};
  }
  if (trail.length < MAX_TRAIL_POINT_COUNT) {
    return {trail: [...trail, point], trailSpacingM};
  }
  const widerSpacingM = 2 * trailSpacingM;
  const decimatedTrail: GeoPoint[] = [];
  for (const trailPoint of trail) {
    if (isFarFromEnd(decimatedTrail, trailPoint, widerSpacingM)) {
      decimatedTrail.push(trailPoint);
    }
  }
  return extendTrail(
    {trail: decimatedTrail, trailSpacingM: widerSpacingM},
    point,
  );
};
