import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type {RecordedEvent} from '../../domain/flights/flightEvent';
import type {RecordedFix} from '../../domain/flights/recording';
import {
  QUANTITIES,
  type Quantity,
  type SampleColumns,
} from '../../domain/flights/samples';
import {SAMPLE_FIELDS} from '../recording/sampleCodec';

export const TIME_COLUMN = 'time_s';
export const QUANTITY_COLUMNS: Record<Quantity, string> = {
  altitudeM: 'altitude_m',
  verticalSpeedMps: 'vertical_velocity_mps',
  speedMps: 'speed_mps',
  accelAxialG: 'accel_axial_g',
  accelLateralG: 'accel_lateral_g',
  tiltDeg: 'tilt_deg',
};
export const FIX_COLUMNS = [
  'latitude_deg',
  'longitude_deg',
  'gps_altitude_msl_m',
];
export const EVENT_COLUMN = 'event';

const LINE_END = '\r\n';
const EMPTY_QUANTITY_CELLS = ','.repeat(QUANTITIES.length);

/** The fix and event cells of one row, each with its leading comma. */
interface Annotation {
  timeMs: number;
  cells: string;
}

/**
 * Formats a flight block by block. Every cell is a number or an event name, so
 * none needs quoting and no text from the user can become a formula.
 */
export class FlightCsvFormatter {
  readonly headerLine: string;

  private readonly emptyAnnotationCells: string;
  private readonly annotations: Annotation[];
  private annotationIndex = 0;

  constructor(events: RecordedEvent[], fixes: RecordedFix[]) {
    const fixColumns = fixes.length > 0 ? FIX_COLUMNS : [];
    const emptyFixCells = ','.repeat(fixColumns.length);
    this.headerLine =
      [
        TIME_COLUMN,
        ...Object.values(QUANTITY_COLUMNS),
        ...fixColumns,
        EVENT_COLUMN,
      ].join(',') + LINE_END;
    this.emptyAnnotationCells = `${emptyFixCells},`;

    const eventsByTime = groupBy(events, 'timeMs');
    const takeEventCell = (timeMs: number): string => {
      const names = (eventsByTime[timeMs] ?? []).map(({name}) => name);
      delete eventsByTime[timeMs];
      return `,${names.join(' ')}`;
    };
    const fixAnnotations = fixes.map(({timeMs, lat, lon, altitudeM}) => ({
      timeMs,
      cells: `,${lat.toFixed(7)},${lon.toFixed(7)},${altitudeM}${takeEventCell(timeMs)}`,
    }));
    const eventAnnotations = Object.keys(eventsByTime)
      .map(Number)
      .map(timeMs => ({timeMs, cells: emptyFixCells + takeEventCell(timeMs)}));
    this.annotations = sortBy(
      [...fixAnnotations, ...eventAnnotations],
      'timeMs',
    );
  }

  /** Blocks must arrive in time order. */
  formatSamples(samples: SampleColumns): string {
    const fields = QUANTITIES.map(quantity => ({
      values: samples[quantity],
      stepsPerUnit: 10 ** SAMPLE_FIELDS[quantity].decimalCount,
    }));
    const lines: string[] = [];
    samples.timeMs.forEach((timeMs, index) => {
      let line = `${this.formatAnnotationsBefore(timeMs)}${timeMs / 1000}`;
      for (const {values, stepsPerUnit} of fields) {
        const value =
          Math.round((values[index] ?? NaN) * stepsPerUnit) / stepsPerUnit;
        line += Number.isNaN(value) ? ',' : `,${value}`;
      }
      lines.push(line + this.takeAnnotationCells(timeMs) + LINE_END);
    });
    return lines.join('');
  }

  /** Gives each remaining fix or event before `timeMs` a row of its own. */
  formatAnnotationsBefore(timeMs: number): string {
    let text = '';
    let next = this.annotations[this.annotationIndex];
    while (next && next.timeMs < timeMs) {
      text += `${next.timeMs / 1000}${EMPTY_QUANTITY_CELLS}${next.cells}${LINE_END}`;
      next = this.annotations[++this.annotationIndex];
    }
    return text;
  }

  private takeAnnotationCells(timeMs: number): string {
    const next = this.annotations[this.annotationIndex];
    if (next?.timeMs !== timeMs) {
      return this.emptyAnnotationCells;
    }
    this.annotationIndex++;
    return next.cells;
  }
}
