import type {GeoPoint} from '../../domain/geo';
import {
  createProjection,
  fitRegion,
  type Size,
  zoomRegion,
} from './mapProjection';
import type {MapRegion} from './MapViewProps';

/** Leaves room around a new fit, so that moving points stay in view for a while. */
const FIT_ZOOM_FACTOR = 0.88;
const MAX_SCALE_EXCESS = 1.7;

/**
 * Returns `region` itself while it still shows every point at a useful scale,
 * and a new fit otherwise. A camera that moves with every fix is hard to read,
 * and the tiled map reports loaded tiles only while its camera rests.
 */
export const followPoints = (
  region: MapRegion | null,
  points: readonly GeoPoint[],
  size: Size,
): MapRegion | null => {
  const fitted = fitRegion(points, size);
  if (fitted === null) {
    return null;
  }
  const isRegionUsable =
    region !== null &&
    region.metersPerPoint <= fitted.metersPerPoint * MAX_SCALE_EXCESS &&
    points
      .map(createProjection(region))
      .every(
        ({x, y}) =>
          Math.abs(x) <= size.width / 2 && Math.abs(y) <= size.height / 2,
      );
  return isRegionUsable ? region : zoomRegion(fitted, FIT_ZOOM_FACTOR);
};
