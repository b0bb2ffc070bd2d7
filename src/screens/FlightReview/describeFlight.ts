import type {CompleteFlight, FlightSource} from '../../domain/flights/flight';
import {formatList} from '../../domain/format';
import {
  ACCELERATION_CHART,
  getRecordedSeries,
  VELOCITY_CHART,
} from '../shared/review/chartKinds';

export const SOURCE_LABELS: Record<FlightSource['type'], string> = {
  download: 'Downloaded',
  liveTrack: 'Received live by radio',
  import: 'Imported from a file',
  recovered: 'Restored from storage',
};

/** Says which charts are left out and why; null when the flight has every quantity. */
export const describeMissingQuantities = (
  flight: Pick<CompleteFlight, 'kind' | 'source' | 'quantities'>,
): string | null => {
  const hasAcceleration =
    getRecordedSeries(ACCELERATION_CHART, flight).length > 0;
  const missingViews = [
    getRecordedSeries(VELOCITY_CHART, flight).length === 0 && 'velocity chart',
    !hasAcceleration && 'acceleration chart',
    hasAcceleration &&
      !flight.quantities.includes('accelLateralG') &&
      'lateral acceleration',
    !flight.quantities.includes('tiltDeg') && 'tilt replay',
  ].filter(view => view !== false);
  if (missingViews.length === 0) {
    return null;
  }
  const holder =
    flight.source.type === 'import' ? 'the imported file' : 'this recording';
  const cause =
    flight.kind === 'tracker'
      ? 'a GPS tracker measures only position and speed'
      : `${holder} does not hold that data`;
  return `There is ${formatList(missingViews.map(view => `no ${view}`))}, because ${cause}.`;
};
