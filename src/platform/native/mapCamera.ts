import type {Camera, LatLng} from 'react-native-maps';
import type {MapRegion} from '../../components/map/MapViewProps';
import {type GeoPoint, RADIANS_PER_DEGREE} from '../../domain/geo';

/** At zoom 0 the equator is 256 density-independent pixels long. */
const EQUATOR_METERS_PER_POINT = 40_075_017 / 256;

const getMetersPerPointAtZoomZero = (lat: number): number =>
  EQUATOR_METERS_PER_POINT * Math.cos(lat * RADIANS_PER_DEGREE);

export const toLatLng = ({lat, lon}: GeoPoint): LatLng => ({
  latitude: lat,
  longitude: lon,
});

export const toCamera = ({center, metersPerPoint}: MapRegion): Camera => ({
  center: toLatLng(center),
  zoom: Math.log2(getMetersPerPointAtZoomZero(center.lat) / metersPerPoint),
  heading: 0,
  pitch: 0,
});

export const toRegion = ({center, zoom = 0}: Camera): MapRegion => ({
  center: {lat: center.latitude, lon: center.longitude},
  metersPerPoint: getMetersPerPointAtZoomZero(center.latitude) / 2 ** zoom,
});
