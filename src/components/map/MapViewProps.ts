import type {GeoPoint} from '../../domain/geo';
import type {UnitSystem} from '../../domain/settings';

export type MapMarkerKind =
  'tracker' | 'groundStation' | 'phone' | 'pad' | 'prediction' | 'target';

export interface MapMarker {
  id: string;
  kind: MapMarkerKind;
  position: GeoPoint;
  label: string;
  /** An old position, drawn in grey. */
  isStale: boolean;
  /** The search radius of a prediction. */
  radiusM?: number;
}

export interface MapRegion {
  center: GeoPoint;
  /** Ground distance per density-independent pixel at the center. */
  metersPerPoint: number;
}

export interface MapViewProps {
  markers: MapMarker[];
  trail: GeoPoint[];
  /** Dashed line from the last fix to the predicted landing; empty without a prediction. */
  predictedPath: GeoPoint[];
  region: MapRegion;
  /** Heights that overlays cover. The region's center is drawn at the center of the rest. */
  padding: {top: number; bottom: number};
  /** Called when the user pans or zooms. */
  onRegionChange: (region: MapRegion) => void;
  mapType: 'standard' | 'satellite';
  units: UnitSystem;
  onTilesLoaded: () => void;
  /** Called when the map cannot show tiles at all, for example without an API key. */
  onTilesUnavailable: () => void;
}
