import mean from 'lodash/mean';
import {useCallback, useMemo} from 'react';
import {Banner, Hero, RingGauge, StateMessage} from '../../components';
import type {ChartMarker} from '../../components/charts/layOutMarkers';
import type {CompleteFlight} from '../../domain/flights/flight';
import {formatHeight} from '../../domain/format';
import {useFlightCursor} from '../../hooks/review/useFlightCursor';
import {toLoadResult, useLoadResult} from '../../hooks/review/useLoadResult';
import {
  type FlightChart,
  getChartBounds,
} from '../../hooks/review/useZoomedCharts';
import {useUnits} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {FlightChartPanel} from '../shared/review/FlightChartPanel';
import {getComparisonLabel} from '../shared/review/getComparisonLabel';
import {ApogeeList} from './ApogeeList';

interface ComparisonViewProps {
  flights: readonly CompleteFlight[];
  onOpenFlight: (flightId: string) => void;
}

const NO_MARKERS: ChartMarker[] = [];

const OverlayChart = ({overviews}: {overviews: FlightChart[]}) => {
  const bounds = useMemo(() => getChartBounds(overviews), [overviews]);
  return (
    <FlightChartPanel
      overviews={overviews}
      bounds={bounds}
      markers={NO_MARKERS}
      cursor={useFlightCursor(bounds, overviews[0]?.flight.apogeeTimeMs)}
    />
  );
};

/** Loads every overview; an unreadable flight does not keep the others from the chart. */
const useOverviews = (flights: readonly CompleteFlight[]) => {
  const {reader} = useServices().flights;
  const result = useLoadResult(
    useCallback(async () => {
      const overviews: FlightChart[] = [];
      const failures: {flight: CompleteFlight; message: string}[] = [];
      for (const flight of flights) {
        const overview = await toLoadResult(reader.loadOverview(flight.id));
        if (overview.status === 'loaded') {
          overviews.push({flight, data: overview.value});
        } else if (overview.status === 'failed') {
          failures.push({flight, message: overview.message});
        }
      }
      return {overviews, failures};
    }, [reader, flights]),
  );
  return result.status === 'loaded' ? result.value : null;
};

export const ComparisonView = ({
  flights,
  onOpenFlight,
}: ComparisonViewProps) => {
  const units = useUnits();
  const loaded = useOverviews(flights);
  const apogeesM = flights.map(({apogeeM}) => apogeeM);
  const highestM = Math.max(...apogeesM);

  return (
    <>
      <Hero
        gauge={
          <RingGauge
            progress={1}
            label="Average"
            value={formatHeight(mean(apogeesM), units)}
            caption="above pad"
          />
        }
        left={{label: 'Top apogee', quantity: formatHeight(highestM, units)}}
        right={{
          label: 'Spread',
          quantity: formatHeight(highestM - Math.min(...apogeesM), units),
        }}>
        {loaded === null && (
          <StateMessage isLoading title="Opening the flights" />
        )}
        {loaded !== null && loaded.overviews.length > 0 && (
          <OverlayChart overviews={loaded.overviews} />
        )}
        {loaded?.failures.map(({flight, message}) => (
          <Banner
            key={flight.id}
            tone="danger"
            title={`${getComparisonLabel(flight, flights)} is not in the chart`}
            message={message}
          />
        ))}
      </Hero>
      <ApogeeList
        flights={flights}
        chartedFlightIds={loaded?.overviews.map(({flight}) => flight.id) ?? []}
        units={units}
        onOpenFlight={onOpenFlight}
      />
    </>
  );
};
