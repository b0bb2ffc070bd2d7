import noop from 'lodash/noop';
import {memo, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Card,
  DetailRow,
  StateMessage,
  TileRow,
  useCardContentWidth,
  ValueTile,
} from '../../components';
import {GridMap} from '../../components/map/GridMap';
import {fitRegion} from '../../components/map/mapProjection';
import type {CompleteFlight} from '../../domain/flights/flight';
import {
  formatBearing,
  formatCoordinates,
  formatDistance,
} from '../../domain/format';
import {type GeoPoint, getBearingDeg, getDistanceM} from '../../domain/geo';
import {useLoadResult} from '../../hooks/review/useLoadResult';
import {useUnits} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {RADIUS} from '../../theme';

interface GroundTrackCardProps {
  flight: CompleteFlight;
}

const MAP_HEIGHT = 260;
/** Room around the track for markers and their labels. */
const FIT_MARGIN = 56;
const NO_PADDING = {top: 0, bottom: 0};

const GroundTrack = ({
  track,
  flight,
}: GroundTrackCardProps & {track: GeoPoint[]}) => {
  const units = useUnits();
  const region = fitRegion(track, {
    width: useCardContentWidth() - 2 * FIT_MARGIN,
    height: MAP_HEIGHT - 2 * FIT_MARGIN,
  });
  const pad = track[0];
  const lastFix = track[track.length - 1];
  if (!region || !pad || !lastFix) {
    return null;
  }
  const endLabel = flight.hasLanded ? 'Landing' : 'Last position';
  return (
    <>
      <View style={styles.map}>
        <GridMap
          markers={[
            {
              id: 'end',
              kind: 'tracker',
              position: lastFix,
              label: endLabel,
              isStale: false,
            },
            {
              id: 'pad',
              kind: 'pad',
              position: pad,
              label: 'Pad',
              isStale: false,
            },
          ]}
          trail={track}
          predictedPath={[]}
          region={region}
          padding={NO_PADDING}
          mapType="standard"
          units={units}
          onRegionChange={noop}
          onTilesLoaded={noop}
          onTilesUnavailable={noop}
        />
      </View>
      <TileRow>
        <ValueTile
          label="Distance from pad"
          quantity={formatDistance(getDistanceM(pad, lastFix), units)}
        />
        <ValueTile
          label="Bearing from pad"
          quantity={formatBearing(getBearingDeg(pad, lastFix))}
        />
      </TileRow>
      <DetailRow label={endLabel} value={formatCoordinates(lastFix)} />
    </>
  );
};

export const GroundTrackCard = memo(({flight}: GroundTrackCardProps) => {
  const {reader} = useServices().flights;
  const track = useLoadResult(
    useCallback(() => reader.loadGroundTrack(flight.id), [reader, flight.id]),
  );
  return (
    <Card title="Ground track">
      {track.status === 'loading' && (
        <StateMessage isLoading title="Opening the track" />
      )}
      {track.status === 'failed' && (
        <Banner tone="danger" title="No ground track" message={track.message} />
      )}
      {track.status === 'loaded' && (
        <GroundTrack track={track.value} flight={flight} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  // Touches pass through, so that the page scrolls from the map too.
  map: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    pointerEvents: 'none',
  },
});
