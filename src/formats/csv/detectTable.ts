import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import {UserFacingError} from '../../utils/errors';
import type {CsvFormat} from './CsvFormat';
import {CsvHeader} from './CsvHeader';
import {type NumberStyle, detectNumberStyle} from './parseNumber';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header and the rows that reveal the decimal separator must be among these. */
const PREVIEW_ROW_COUNT = 60;
const SAMPLE_ROW_COUNT = 20;

interface TableLayout<Result> {
  format: CsvFormat<Result>;
  header: CsvHeader;
  headerRowIndex: number;
  delimiter: string;
  numberStyle: NumberStyle;
}

const findMissingColumns = (format: CsvFormat<unknown>, header: CsvHeader) =>
  format.requiredColumns.filter(name => header.findColumn(name) === null);

/** Finds the header of one of `formats` in the start of a file. Throws UserFacingError when there is none. */
export const detectTable = <Result>(
  text: string,
  formats: CsvFormat<Result>[],
): TableLayout<Result> => {
  const mismatches: {missingColumns: string[]; matchRatio: number}[] = [];
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: PREVIEW_ROW_COUNT,
    }).data;
    for (const [headerRowIndex, cells] of rows.entries()) {
      const header = new CsvHeader(cells);
      for (const format of formats) {
        const missingColumns = findMissingColumns(format, header);
        if (missingColumns.length === 0) {
          const sampleRows = rows
            .slice(headerRowIndex + 1)
            .slice(0, SAMPLE_ROW_COUNT);
          const numberStyle = detectNumberStyle(sampleRows.flat());
          return {
            format,
            header: new CsvHeader(format.correctHeader?.(cells) ?? cells),
            headerRowIndex,
            delimiter,
            numberStyle,
          };
        }
        const matchRatio =
          1 - missingColumns.length / format.requiredColumns.length;
        mismatches.push({missingColumns, matchRatio});
      }
    }
  }
  const closest = maxBy(mismatches, 'matchRatio');
  throw new UserFacingError(
    closest && closest.matchRatio > 0.5
      ? `This log has no "${closest.missingColumns.join('" or "')}" column.`
      : 'This file is not a flight log that Downrange can read: its column names match no known altimeter or tracker.',
  );
};
