import memoize from 'lodash/memoize';
import truncate from 'lodash/truncate';
import {UserFacingError} from '../../utils/errors';
import {CellError} from './CellError';
import type {CsvColumn} from './CsvHeader';
import {parseDateMs, parseDateTimeMs, parseTimeOfDayMs} from './parseDateTime';
import {type NumberStyle, parseNumber} from './parseNumber';

/** The current row of a table. A cell that cannot be read throws UserFacingError. */
export class CsvRow {
  cells: string[] = [];
  /** One-based line in the file. */
  lineNumber = 0;

  private readonly getDateMs = memoize(parseDateMs);

  constructor(private readonly numberStyle: NumberStyle) {}

  readText(column: CsvColumn): string {
    return (this.cells[column.index] ?? '').trim();
  }

  /** Returns null for an absent column, an empty cell or a marker such as `NaN`. */
  readOptionalNumber(column: CsvColumn | null): number | null {
    if (column === null) {
      return null;
    }
    try {
      return parseNumber(this.cells[column.index] ?? '', this.numberStyle);
    } catch (error) {
      throw this.locateError(column, error);
    }
  }

  readNumber(column: CsvColumn): number {
    const value = this.readOptionalNumber(column);
    if (value === null) {
      throw this.createError(column, 'is not a number');
    }
    return value;
  }

  /** Midnight UTC of the date, as Unix time. */
  readDateMs(column: CsvColumn): number {
    return this.parseCell(column, this.getDateMs);
  }

  readTimeOfDayMs(column: CsvColumn): number {
    return this.parseCell(column, parseTimeOfDayMs);
  }

  /** Unix time; a cell without an offset is UTC. */
  readDateTimeMs(column: CsvColumn): number {
    return this.parseCell(column, text =>
      parseDateTimeMs(text, this.getDateMs),
    );
  }

  /** `cause` continues the sentence that names the value, such as "is not a number". */
  createError(column: CsvColumn, cause: string): UserFacingError {
    const value = truncate(this.readText(column));
    const problem = value === '' ? 'the cell is empty' : `"${value}" ${cause}`;
    return new UserFacingError(
      `Line ${this.lineNumber}, column ${column.name}: ${problem}.`,
    );
  }

  private parseCell(
    column: CsvColumn,
    parse: (text: string) => number,
  ): number {
    try {
      return parse(this.readText(column));
    } catch (error) {
      throw this.locateError(column, error);
    }
  }

  private locateError(column: CsvColumn, error: unknown): unknown {
    return error instanceof CellError
      ? this.createError(column, error.message)
      : error;
  }
}
