import {
  allocateSamples,
  copySamples,
  MAX_SAMPLE_COUNT,
  type SampleColumns,
  sliceSamples,
} from '../../domain/flights/samples';
import type {CsvColumn} from '../csv/CsvHeader';
import type {CsvRow} from '../csv/CsvRow';
import {assertImportableSampleCount} from './importLimits';

const INITIAL_CAPACITY = 4096;
/** A logger can write records from different sensors slightly out of order. */
const MAX_TIME_REVERSAL_MS = 1000;
/** Early in a log, a time can equal the sum of the earlier ones by chance. */
const MIN_TOTAL_ROW_COUNT = 10;
const MIN_TOTAL_GAP_MS = 60_000;
const MAX_TOTAL_ERROR_MS = 1000;
const MAX_TIME_MS = 2 ** 31 - 1;

/** Reads a time in seconds as milliseconds that a recording can hold. */
export const readTimeMs = (row: CsvRow, timeColumn: CsvColumn): number => {
  const timeMs = Math.round(row.readNumber(timeColumn) * 1000);
  if (timeMs > MAX_TIME_MS || timeMs < -MAX_TIME_MS) {
    throw row.createError(timeColumn, 'is not a time in seconds from liftoff');
  }
  return timeMs;
};

/** Collects the rows of a log into typed arrays that grow as needed. */
export class SampleCollector {
  /** `addSample` can replace it. */
  columns = allocateSamples(INITIAL_CAPACITY);
  sampleCount = 0;
  lastTimeMs = -Infinity;

  private timeSumMs = 0;

  constructor(
    private readonly timeColumn: CsvColumn,
    private readonly maxGapMs = Infinity,
  ) {}

  get samples(): SampleColumns {
    return sliceSamples(this.columns, 0, this.sampleCount);
  }

  /** Adds a sample at the row's time, and returns its index in `columns`. */
  addSample(row: CsvRow): number {
    const timeMs = readTimeMs(row, this.timeColumn);
    if (timeMs > this.lastTimeMs) {
      if (this.isAfterInvalidGap(timeMs)) {
        throw row.createError(
          this.timeColumn,
          'is much later than the row above. Rows are missing, or this row is not a sample',
        );
      }
      this.lastTimeMs = timeMs;
    } else if (timeMs < this.lastTimeMs - MAX_TIME_REVERSAL_MS) {
      throw row.createError(
        this.timeColumn,
        'is earlier than the row above. The log is corrupt: its samples repeat or are out of order',
      );
    }
    if (this.sampleCount === this.columns.timeMs.length) {
      this.growColumns();
    }
    this.columns.timeMs[this.sampleCount] = this.lastTimeMs;
    this.timeSumMs += timeMs;
    return this.sampleCount++;
  }

  /** A log that allows gaps still cannot end in a spreadsheet's row of totals. */
  private isAfterInvalidGap(timeMs: number): boolean {
    const gapMs = timeMs - this.lastTimeMs;
    const isTotal =
      gapMs > MIN_TOTAL_GAP_MS &&
      this.sampleCount >= MIN_TOTAL_ROW_COUNT &&
      Math.abs(timeMs - this.timeSumMs) <= MAX_TOTAL_ERROR_MS;
    return isTotal || (gapMs > this.maxGapMs && this.sampleCount > 0);
  }

  private growColumns(): void {
    assertImportableSampleCount(this.sampleCount + 1);
    const columns = allocateSamples(
      Math.min(2 * this.sampleCount, MAX_SAMPLE_COUNT),
    );
    copySamples(this.columns, columns, 0);
    this.columns = columns;
  }
}
