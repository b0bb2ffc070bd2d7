import {useCallback, useMemo} from 'react';
import {Banner, StateMessage} from '../../components';
import type {ChartData} from '../../domain/flights/chartData';
import type {CompleteFlight} from '../../domain/flights/flight';
import {FLIGHT_EVENT_LABELS} from '../../domain/flights/flightEvent';
import {useFlightCursor} from '../../hooks/review/useFlightCursor';
import {useLoadResult} from '../../hooks/review/useLoadResult';
import {getChartBounds} from '../../hooks/review/useZoomedCharts';
import {useServices} from '../../hooks/useServices';
import {FlightChartPanel} from '../shared/review/FlightChartPanel';
import {FootNote} from '../shared/review/FootNote';
import {describeMissingQuantities} from './describeFlight';
import {FlightHero} from './FlightHero';
import {GroundTrackCard} from './GroundTrackCard';
import {TiltReplayCard} from './TiltReplayCard';

interface LoadedPlaybackProps {
  flight: CompleteFlight;
  overview: ChartData;
}

const LoadedPlayback = ({flight, overview}: LoadedPlaybackProps) => {
  const {reader} = useServices().flights;
  const overviews = useMemo(
    () => [{flight, data: overview}],
    [flight, overview],
  );
  const bounds = useMemo(() => getChartBounds(overviews), [overviews]);
  const markers = useMemo(
    () =>
      flight.eventList.map(({timeMs, name}) => ({
        timeMs,
        label: FLIGHT_EVENT_LABELS[name].replace(
          /^Channel (\d) fired$/,
          'Ch $1',
        ),
      })),
    [flight.eventList],
  );
  const cursor = useFlightCursor(bounds);
  const tilt = useLoadResult(
    useCallback(() => reader.loadTiltSeries(flight.id), [reader, flight.id]),
  );
  const missingNote = describeMissingQuantities(flight);

  return (
    <>
      <FlightHero flight={flight}>
        <FlightChartPanel
          overviews={overviews}
          bounds={bounds}
          markers={markers}
          cursor={cursor}
        />
        {missingNote !== null && <FootNote text={missingNote} />}
      </FlightHero>
      {tilt.status === 'loaded' && tilt.value.timesMs.length > 1 && (
        <TiltReplayCard tilt={tilt.value} bounds={bounds} cursor={cursor} />
      )}
      {tilt.status === 'failed' && (
        <Banner tone="danger" title="No tilt replay" message={tilt.message} />
      )}
      {flight.hasTrack && <GroundTrackCard flight={flight} />}
    </>
  );
};

/** The summary, and everything that is drawn from the flight's file. */
export const FlightPlayback = ({flight}: {flight: CompleteFlight}) => {
  const {reader} = useServices().flights;
  const overview = useLoadResult(
    useCallback(() => reader.loadOverview(flight.id), [reader, flight.id]),
  );
  if (overview.status === 'loaded') {
    return <LoadedPlayback flight={flight} overview={overview.value} />;
  }
  return (
    <FlightHero flight={flight}>
      {overview.status === 'loading' ? (
        <StateMessage isLoading title="Opening the flight" />
      ) : (
        <StateMessage
          tone="danger"
          icon="file-alert-outline"
          title="The charts cannot be shown"
          message={overview.message}
        />
      )}
    </FlightHero>
  );
};
