import {UserFacingError} from '../../utils/errors';
import type {ByteSource} from '../ByteSource';
import type {CsvFormat} from '../csv/CsvFormat';
import {readCsvTable} from '../csv/readCsvTable';
import {FEATHERWEIGHT_TRACK_FORMATS} from '../tracks/featherweightFormats';
import type {TrackerLog} from '../tracks/trackerLog';
import {altusMetrumFormat} from './altusMetrumFormat';
import {blueRavenHighRateFormat} from './blueRavenHighRateFormat';
import {blueRavenLowRateFormat} from './blueRavenLowRateFormat';
import {exportedFlightFormat} from './exportedFlightFormat';
import type {FlightLog} from './flightLog';
import {
  assertImportableSampleCount,
  assertImportableSize,
} from './importLimits';

type LogFormat = CsvFormat<Promise<FlightLog>>;

const adaptTrackFormat = (format: CsvFormat<TrackerLog[]>): LogFormat => ({
  requiredColumns: format.requiredColumns,
  createReader: header => {
    const reader = format.createReader(header);
    let rowCount = 0;
    return {
      readRow: row => {
        assertImportableSampleCount(++rowCount);
        reader.readRow(row);
      },
      finish: () => Promise.resolve({trackerLogs: reader.finish()}),
    };
  },
});

/** Recognizes files that cannot be imported, each by one of `labels` in place of a header. */
const createRefusedFormats = (labels: string[], message: string): LogFormat[] =>
  labels.map(label => ({
    requiredColumns: [label],
    createReader: () => {
      throw new UserFacingError(message);
    },
  }));

const LOG_FORMATS: LogFormat[] = [
  exportedFlightFormat,
  blueRavenLowRateFormat,
  blueRavenHighRateFormat,
  altusMetrumFormat,
  ...FEATHERWEIGHT_TRACK_FORMATS.map(adaptTrackFormat),
  ...createRefusedFormats(
    ['Pad altitude ASL', 'Pad Latitude'],
    'This is a flight summary, which has no samples. Import the low-rate or tracker log of that flight instead.',
  ),
  ...createRefusedFormats(
    ['gyro_roll', 'ptype'],
    'This Altus Metrum log lacks some of the columns serial, flight, time, state_name and height. Export the flight again from AltosUI as a CSV file.',
  ),
];

/** Recognizes a CSV log by its header and reads it. Rejects with UserFacingError for a refused file. */
export const readLogFile = async (
  source: ByteSource,
  onProgress?: (ratio: number) => void,
): Promise<FlightLog> => {
  assertImportableSize(source.byteCount);
  return readCsvTable(source, LOG_FORMATS, onProgress);
};
