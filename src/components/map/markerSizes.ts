import type {MapMarkerKind} from './MapViewProps';

/** Diameters in points, most important kind first. */
export const MARKER_SIZES: Record<MapMarkerKind, number> = {
  tracker: 40,
  prediction: 24,
  target: 36,
  phone: 36,
  groundStation: 36,
  pad: 18,
};
