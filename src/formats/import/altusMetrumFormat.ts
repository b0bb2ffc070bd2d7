import {
  findEvent,
  type FlightEventName,
  type RecordedEvent,
} from '../../domain/flights/flightEvent';
import type {Recording} from '../../domain/flights/recording';
import {STANDARD_GRAVITY_MPS2} from '../../domain/flights/samples';
import type {CsvFormat, CsvRowReader} from '../csv/CsvFormat';
import type {CsvHeader} from '../csv/CsvHeader';
import type {CsvRow} from '../csv/CsvRow';
import {correctAltusHeader, readAltusNumber} from './altusColumns';
import {AltusGpsReader} from './AltusGpsReader';
import {assertFlightLog} from './assertFlightLog';
import type {FlightLog} from './flightLog';
import {SampleCollector} from './SampleCollector';

/** The `landed` state begins many seconds after touchdown, so it gives no event. */
const EVENT_BY_STATE = new Map<string, FlightEventName>([
  ['boost', 'liftoff'],
  ['fast', 'burnout'],
  ['coast', 'burnout'],
  ['drogue', 'channel1Fired'],
  ['main', 'channel2Fired'],
]);
/** A boost state that begins further from time 0 means that the times count from power-on. */
const MAX_LIFTOFF_OFFSET_MS = 5000;
/** An uncalibrated three-axis sensor logs values near 0 on every axis. */
const MIN_WORKING_SENSOR_MPS2 = STANDARD_GRAVITY_MPS2 / 2;

const shiftTimes = (recording: Recording, offsetMs: number): Recording => {
  const shiftTime = <Item extends {timeMs: number}>(item: Item): Item => ({
    ...item,
    timeMs: item.timeMs + offsetMs,
  });
  const {startedAt, events, fixes, samples} = recording;
  return {
    ...recording,
    startedAt: startedAt === null ? null : startedAt - offsetMs,
    events: events.map(shiftTime),
    fixes: fixes.map(shiftTime),
    samples: {
      ...samples,
      timeMs: samples.timeMs.map(timeMs => timeMs + offsetMs),
    },
  };
};

const findColumns = (header: CsvHeader) => ({
  serial: header.requireColumn('serial'),
  state: header.requireColumn('state_name'),
  height: header.requireColumn('height'),
  acceleration: header.findColumn('acceleration'),
  ascentSpeed: header.findColumn('speed') ?? header.findColumn('accel_speed'),
  descentSpeed: header.findColumn('speed') ?? header.findColumn('baro_speed'),
  along: header.findColumn('accel_x'),
  across: header.findColumn('accel_y'),
  through: header.findColumn('accel_z'),
  tilt: header.findColumn('tilt'),
  rssi: header.findColumn('rssi'),
});

class AltusMetrumReader implements CsvRowReader<Promise<FlightLog>> {
  private readonly columns: ReturnType<typeof findColumns>;
  private readonly collector: SampleCollector;
  private readonly gps: AltusGpsReader;
  private readonly events: RecordedEvent[] = [];
  private serial: number | null = null;
  private stateText = '';
  private isAscending = true;
  private hasThreeAxisSensor = false;
  private integratedSpeedMps = NaN;
  private previousHeightM = NaN;

  constructor(header: CsvHeader) {
    this.columns = findColumns(header);
    this.collector = new SampleCollector(header.requireColumn('time'));
    this.gps = new AltusGpsReader(header);
  }

  readRow(row: CsvRow): void {
    const {columns, collector} = this;
    const previousTimeMs = collector.lastTimeMs;
    const index = collector.addSample(row);
    const samples = collector.columns;
    this.serial ??= row.readOptionalNumber(columns.serial);
    this.readState(row);
    this.gps.readRow(row, collector.lastTimeMs);

    // The logged acceleration excludes gravity: it reads 0 on the pad.
    const accelerationMps2 = readAltusNumber(row, columns.acceleration);
    samples.altitudeM[index] = this.readHeightM(row);
    samples.accelAxialG[index] = accelerationMps2 / STANDARD_GRAVITY_MPS2 + 1;
    samples.accelLateralG[index] =
      Math.hypot(
        readAltusNumber(row, columns.across),
        readAltusNumber(row, columns.through),
      ) / STANDARD_GRAVITY_MPS2;
    this.hasThreeAxisSensor ||=
      Math.abs(readAltusNumber(row, columns.along)) > MIN_WORKING_SENSOR_MPS2;
    samples.tiltDeg[index] = readAltusNumber(row, columns.tilt);
    samples.verticalSpeedMps[index] = this.readSpeedMps(
      row,
      accelerationMps2,
      index === 0 ? 0 : (collector.lastTimeMs - previousTimeMs) / 1000,
    );
  }

  async finish(): Promise<FlightLog> {
    const {samples} = this.collector;
    await assertFlightLog(samples);
    if (!this.hasThreeAxisSensor) {
      samples.accelLateralG.fill(NaN);
    }
    this.gps.dropTouchdownError(samples);
    const deviceName = `Altus Metrum ${this.serial ?? ''}`.trim();
    const recording: Recording = {
      kind: 'altimeter',
      deviceSerial: null,
      deviceName,
      startedAt: this.gps.timeOrigin,
      deploymentConfig: null,
      events: this.events,
      samples,
      fixes: this.gps.fixes,
    };
    const liftoffMs = findEvent(this.events, 'liftoff')?.timeMs ?? 0;
    const {rows} = this.gps;
    return {
      recording:
        Math.abs(liftoffMs) > MAX_LIFTOFF_OFFSET_MS
          ? shiftTimes(recording, -liftoffMs)
          : recording,
      trackerLogs: rows.length > 0 ? [{trackerName: deviceName, rows}] : [],
    };
  }

  private readState(row: CsvRow): void {
    const stateText = row.readText(this.columns.state);
    if (stateText === this.stateText) {
      return;
    }
    this.stateText = stateText;
    const name = EVENT_BY_STATE.get(stateText.toLowerCase());
    if (name && !findEvent(this.events, name)) {
      this.events.push({name, timeMs: this.collector.lastTimeMs});
      this.isAscending &&= name === 'liftoff' || name === 'burnout';
    }
  }

  /** In a telemetry log, a packet without a height repeats the last one, which would look like a rest. */
  private readHeightM(row: CsvRow): number {
    const heightM = readAltusNumber(row, this.columns.height);
    const isRepeated =
      this.columns.rssi !== null &&
      heightM === this.previousHeightM &&
      this.stateText.toLowerCase() !== 'landed';
    this.previousHeightM = heightM;
    return isRepeated ? NaN : heightM;
  }

  /** Some logs have no speed during the ascent. There it is the integral of the acceleration since liftoff. */
  private readSpeedMps(
    row: CsvRow,
    accelerationMps2: number,
    elapsedS: number,
  ): number {
    if (!this.isAscending) {
      return readAltusNumber(row, this.columns.descentSpeed);
    }
    if (this.events.length > 0 && !Number.isNaN(accelerationMps2)) {
      this.integratedSpeedMps =
        (this.integratedSpeedMps || 0) + accelerationMps2 * elapsedS;
    }
    const speedMps = readAltusNumber(row, this.columns.ascentSpeed);
    return Number.isNaN(speedMps) ? this.integratedSpeedMps : speedMps;
  }
}

export const altusMetrumFormat: CsvFormat<Promise<FlightLog>> = {
  requiredColumns: ['serial', 'flight', 'time', 'state_name', 'height'],
  correctHeader: correctAltusHeader,
  createReader: header => new AltusMetrumReader(header),
};
