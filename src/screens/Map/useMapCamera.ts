import {useMemo, useState} from 'react';
import {followPoints} from '../../components/map/followPoints';
import {type Size, zoomRegion} from '../../components/map/mapProjection';
import type {MapMarker, MapRegion} from '../../components/map/MapViewProps';
import {type GeoPoint, getDestination, getDistanceM} from '../../domain/geo';

const ZOOM_STEP_FACTOR = 2;
const MAX_SITE_RADIUS_M = 30_000;

/** True for a rocket or target left over from another launch site, which must not widen the fit. */
const isAtOtherSite = (
  {kind, position}: MapMarker,
  destination: MapMarker | undefined,
): boolean =>
  destination !== undefined &&
  ['tracker', 'prediction', 'target'].includes(kind) &&
  getDistanceM(position, destination.position) > MAX_SITE_RADIUS_M;

const getExtentPoints = ({position, radiusM}: MapMarker): GeoPoint[] =>
  radiusM === undefined
    ? [position]
    : [0, 90, 180, 270].map(bearingDeg =>
        getDestination(position, radiusM, bearingDeg),
      );

/** Keeps everything within `fitSize` until the user pans or zooms. The region is null with nothing to show. */
export const useMapCamera = (
  markers: MapMarker[],
  destination: MapMarker | undefined,
  trail: GeoPoint[],
  {width, height}: Size,
) => {
  const [userRegion, setUserRegion] = useState<MapRegion | null>(null);
  const [followed, setFollowed] = useState<{
    extent: unknown;
    region: MapRegion | null;
  } | null>(null);
  const extent = useMemo(
    () => ({
      points: [
        ...markers
          .filter(marker => !isAtOtherSite(marker, destination))
          .flatMap(getExtentPoints),
        ...trail,
      ],
      size: {width, height},
    }),
    [markers, destination, trail, width, height],
  );
  if (userRegion === null && followed?.extent !== extent) {
    const region = followPoints(
      followed?.region ?? null,
      extent.points,
      extent.size,
    );
    setFollowed({extent, region});
  }

  const region = userRegion ?? followed?.region ?? null;
  const zoomBy = (zoomFactor: number) =>
    setUserRegion(region && zoomRegion(region, zoomFactor));
  return {
    region,
    isFollowing: userRegion === null,
    setRegion: setUserRegion,
    zoomIn: () => zoomBy(ZOOM_STEP_FACTOR),
    zoomOut: () => zoomBy(1 / ZOOM_STEP_FACTOR),
    zoomTo: (center: GeoPoint) =>
      setUserRegion(
        region && zoomRegion({...region, center}, ZOOM_STEP_FACTOR),
      ),
    fitEverything: () => {
      setUserRegion(null);
      setFollowed(null);
    },
  };
};

export type MapCamera = ReturnType<typeof useMapCamera>;
