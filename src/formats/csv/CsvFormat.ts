import type {CsvHeader} from './CsvHeader';
import type {CsvRow} from './CsvRow';

export interface CsvRowReader<Result> {
  /** Called once per data row. The row object is reused, so it must not be kept. */
  readRow(row: CsvRow): void;
  finish(): Result;
}

/** A table layout, recognized by the column names in its header. */
export interface CsvFormat<Result> {
  requiredColumns: string[];
  /** Returns the true column names, for a writer whose header does not match its rows. */
  correctHeader?(cells: string[]): string[];
  createReader(header: CsvHeader): CsvRowReader<Result>;
}
