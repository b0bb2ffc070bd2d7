import {sliceSamples} from '../../domain/flights/samples';
import {
  type AxisReadings,
  splitAcceleration,
} from '../../domain/flights/splitAcceleration';
import type {CsvFormat} from '../csv/CsvFormat';
import {
  FLIGHT_TIME_COLUMN,
  MAX_ROW_GAP_MS,
  readBlueRavenClock,
} from './blueRavenClock';
import {findRepeatedRuns, type IndexRange} from './findRepeatedRuns';
import type {BlueRavenClock, FlightLog} from './flightLog';
import {SampleCollector} from './SampleCollector';

/** Returns the readings outside `runs`. */
const removeRuns = (readings: number[], runs: IndexRange[]): Float32Array => {
  const kept = new Float32Array(readings);
  let keptCount = kept.length;
  for (const {startIndex, endIndex} of [...runs].reverse()) {
    kept.copyWithin(startIndex, endIndex, keptCount);
    keptCount -= endIndex - startIndex;
  }
  return kept.subarray(0, keptCount);
};

export const blueRavenHighRateFormat: CsvFormat<Promise<FlightLog>> = {
  requiredColumns: [FLIGHT_TIME_COLUMN, 'Accel_X', 'Accel_Y', 'Accel_Z'],
  createReader: header => {
    const collector = new SampleCollector(
      header.requireColumn(FLIGHT_TIME_COLUMN),
      MAX_ROW_GAP_MS,
    );
    const xColumn = header.requireColumn('Accel_X');
    const yColumn = header.requireColumn('Accel_Y');
    const zColumn = header.requireColumn('Accel_Z');
    const gyroColumn = header.findColumn('Gyro_X');
    const attitudeColumn = header.findColumn('Quat_2');
    const xReadings: number[] = [];
    const yReadings: number[] = [];
    const zReadings: number[] = [];
    const keys: number[] = [];
    let clock: BlueRavenClock | undefined;

    return {
      readRow: row => {
        clock ??= readBlueRavenClock(header, row);
        collector.addSample(row);
        const x = row.readNumber(xColumn);
        const y = row.readNumber(yColumn);
        const z = row.readNumber(zColumn);
        xReadings.push(x);
        yReadings.push(y);
        zReadings.push(z);
        // Irrational weights give different readings different keys.
        keys.push(
          x +
            y * Math.PI +
            z * Math.E +
            (row.readOptionalNumber(gyroColumn) ?? 0) * Math.SQRT2 +
            (row.readOptionalNumber(attitudeColumn) ?? 0) * Math.LN2,
        );
      },
      finish: async () => {
        // The flight time counts rows, so the rows after a repeat take over its times.
        const runs = await findRepeatedRuns(new Float64Array(keys));
        const axes: AxisReadings = [
          removeRuns(xReadings, runs),
          removeRuns(yReadings, runs),
          removeRuns(zReadings, runs),
        ];
        const samples = sliceSamples(collector.samples, 0, axes[0].length);
        await splitAcceleration(samples, axes);
        return {highRateLog: clock && {clock, samples}, trackerLogs: []};
      },
    };
  },
};
