import noop from 'lodash/noop';
import {createContext, useContext, useEffect, useMemo, useRef} from 'react';
import {PixelRatio, Platform, StyleSheet} from 'react-native';
import MapView, {
  type Details,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import type {MapViewProps} from '../../components/map/MapViewProps';
import {useTheme} from '../../theme';
import {GoogleMapMarker} from './GoogleMapMarker';
import {toCamera, toLatLng, toRegion} from './mapCamera';

const DASH_LENGTH_POINTS = 6;

/** Whether the native build was given a Google Maps API key. */
export const HasMapsApiKeyContext = createContext(false);

/** iOS measures dashes in meters, Android in physical pixels. */
const getDashLength = (metersPerPoint: number): number =>
  DASH_LENGTH_POINTS *
  (Platform.OS === 'ios' ? metersPerPoint : PixelRatio.get());

const TiledMap = ({
  markers,
  trail,
  predictedPath,
  region,
  padding,
  onRegionChange,
  mapType,
  onTilesLoaded,
}: MapViewProps) => {
  const {colors} = useTheme();
  const mapRef = useRef<MapView>(null);
  // Each new array makes the map rebuild the whole polyline.
  const trailCoordinates = useMemo(() => trail.map(toLatLng), [trail]);
  const dashLength = getDashLength(region.metersPerPoint);

  // Reporting the unchanged region stops the screen from moving the camera during the gesture.
  const handleMoveStart = (_bounds: Region, {isGesture}: Details): void => {
    if (isGesture) {
      onRegionChange(region);
    }
  };
  // Unlike the event's bounds, the camera's center accounts for the padding.
  const handleMoveEnd = (_bounds: Region, {isGesture}: Details): void => {
    if (isGesture) {
      mapRef.current
        ?.getCamera()
        .then(camera => onRegionChange(toRegion(camera)), noop);
    }
  };

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      camera={toCamera(region)}
      mapType={mapType === 'satellite' ? 'hybrid' : 'standard'}
      mapPadding={{...padding, left: 0, right: 0}}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={onTilesLoaded}
      onRegionChangeStart={handleMoveStart}
      onRegionChangeComplete={handleMoveEnd}>
      {trail.length > 1 && (
        <Polyline
          coordinates={trailCoordinates}
          strokeColor={mapType === 'satellite' ? colors.accent : colors.action}
          strokeWidth={3.5}
        />
      )}
      {predictedPath.length > 1 && (
        <Polyline
          coordinates={predictedPath.map(toLatLng)}
          strokeColor={colors.prediction}
          strokeWidth={2.5}
          lineCap="butt"
          lineDashPattern={[dashLength, dashLength]}
        />
      )}
      {markers.map(marker => (
        <GoogleMapMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
};

/** Mounting the map without an API key crashes both systems natively. */
export const GoogleMapView = (props: MapViewProps) => {
  const hasMapsApiKey = useContext(HasMapsApiKeyContext);
  const {onTilesUnavailable} = props;
  useEffect(() => {
    if (!hasMapsApiKey) {
      onTilesUnavailable();
    }
  }, [hasMapsApiKey, onTilesUnavailable]);
  return hasMapsApiKey ? <TiledMap {...props} /> : null;
};
