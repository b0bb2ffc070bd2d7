import {
  FLIGHT_EVENT_NAMES,
  type RecordedEvent,
} from '../../domain/flights/flightEvent';
import type {RecordedFix} from '../../domain/flights/recording';
import {mapQuantities} from '../../domain/flights/samples';
import type {CsvFormat} from '../csv/CsvFormat';
import type {CsvColumn} from '../csv/CsvHeader';
import type {CsvRow} from '../csv/CsvRow';
import {
  EVENT_COLUMN,
  FIX_COLUMNS,
  QUANTITY_COLUMNS,
  TIME_COLUMN,
} from '../export/flightCsv';
import {isStorablePosition} from '../recording/recordingCodec';
import type {FlightLog} from './flightLog';
import {readTimeMs, SampleCollector} from './SampleCollector';

const readEventNames = (row: CsvRow, column: CsvColumn) =>
  row
    .readText(column)
    .toLowerCase()
    .split(/\s+/)
    .map(text => {
      const name = FLIGHT_EVENT_NAMES.find(
        known => known.toLowerCase() === text,
      );
      if (name === undefined) {
        throw row.createError(column, 'is not the name of an event');
      }
      return name;
    });

/** The CSV of Downrange's own export. */
export const exportedFlightFormat: CsvFormat<Promise<FlightLog>> = {
  requiredColumns: [
    TIME_COLUMN,
    QUANTITY_COLUMNS.altitudeM,
    QUANTITY_COLUMNS.accelAxialG,
    QUANTITY_COLUMNS.accelLateralG,
  ],
  createReader: header => {
    const timeColumn = header.requireColumn(TIME_COLUMN);
    const collector = new SampleCollector(timeColumn);
    const quantityColumns = mapQuantities(quantity =>
      header.findColumn(QUANTITY_COLUMNS[quantity]),
    );
    const fixColumns = FIX_COLUMNS.map(name => header.findColumn(name));
    const [latitudeColumn] = fixColumns;
    const eventColumn = header.findColumn(EVENT_COLUMN);
    const events = new Map<string, RecordedEvent>();
    const fixes: RecordedFix[] = [];

    const readFix = (row: CsvRow, column: CsvColumn): RecordedFix => {
      const [lat = NaN, lon = NaN, altitudeM = NaN] = fixColumns.map(
        fixColumn => row.readOptionalNumber(fixColumn) ?? NaN,
      );
      if (!isStorablePosition({lat, lon, altitudeM})) {
        throw row.createError(column, 'does not start a valid position');
      }
      return {timeMs: readTimeMs(row, timeColumn), lat, lon, altitudeM};
    };

    const readSample = (row: CsvRow): void => {
      const index = collector.addSample(row);
      const {columns} = collector;
      columns.altitudeM[index] =
        row.readOptionalNumber(quantityColumns.altitudeM) ?? NaN;
      columns.verticalSpeedMps[index] =
        row.readOptionalNumber(quantityColumns.verticalSpeedMps) ?? NaN;
      columns.speedMps[index] =
        row.readOptionalNumber(quantityColumns.speedMps) ?? NaN;
      columns.accelAxialG[index] =
        row.readOptionalNumber(quantityColumns.accelAxialG) ?? NaN;
      columns.accelLateralG[index] =
        row.readOptionalNumber(quantityColumns.accelLateralG) ?? NaN;
      columns.tiltDeg[index] =
        row.readOptionalNumber(quantityColumns.tiltDeg) ?? NaN;
    };

    return {
      readRow: row => {
        const hasFix =
          latitudeColumn &&
          row.cells[latitudeColumn.index] &&
          row.readOptionalNumber(latitudeColumn) !== null;
        const hasEvent =
          eventColumn &&
          row.cells[eventColumn.index] &&
          row.readText(eventColumn) !== '';
        if (hasFix) {
          fixes.push(readFix(row, latitudeColumn));
        }
        if (hasEvent) {
          const timeMs = readTimeMs(row, timeColumn);
          readEventNames(row, eventColumn).forEach(name =>
            events.set(name, {timeMs, name}),
          );
        }
        // A fix or an event between two samples has a row of its own.
        const isSample =
          !(hasFix || hasEvent) ||
          Object.values(quantityColumns).some(
            column => row.readOptionalNumber(column) !== null,
          );
        if (isSample) {
          readSample(row);
        }
      },
      finish: () =>
        Promise.resolve({
          recording: {
            kind:
              fixes.length === collector.sampleCount ? 'tracker' : 'altimeter',
            deviceSerial: null,
            deviceName: 'Downrange export',
            startedAt: null,
            deploymentConfig: null,
            events: [...events.values()],
            samples: collector.samples,
            fixes,
          },
          trackerLogs: [],
        }),
    };
  },
};
