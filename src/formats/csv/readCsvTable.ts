import isEqual from 'lodash/isEqual';
import Papa from 'papaparse';
import {UserFacingError} from '../../utils/errors';
import {yieldToEventLoop} from '../../utils/yieldToEventLoop';
import type {ByteSource} from '../ByteSource';
import type {CsvFormat} from './CsvFormat';
import {CsvRow} from './CsvRow';
import {detectTable} from './detectTable';
import {CHUNK_BYTE_COUNT, LineChunkReader} from './LineChunkReader';

const isBlank = (cell: string): boolean => cell.trim() === '';

/** A full row that starts with `#` is data, such as a name or a spreadsheet's `#REF!`. */
const isComment = (cells: string[], columnCount: number): boolean =>
  cells[0]?.[0] === '#' &&
  (cells.length < columnCount || cells.slice(1).every(isBlank));

/** A blank row, a comment, or the header again where two logs were joined. */
const isSkippedRow = (cells: string[], headerCells: string[]): boolean =>
  cells.every(isBlank) ||
  isComment(cells, headerCells.length) ||
  (cells[1] === headerCells[1] && isEqual(cells, headerCells));

const countLineEnds = (cells: string[]): number =>
  cells.join('').split('\n').length - 1;

/** Returns the rows before the first error. Drops a truncated last row. */
const parseWholeRows = (
  text: string,
  delimiter: string,
  columnCount: number,
) => {
  const {data, errors} = Papa.parse<string[]>(text, {delimiter, newline: '\n'});
  const [error] = errors;
  if (error) {
    return {rows: data.slice(0, error.row), error};
  }
  const isLastRowWhole = (data.at(-1)?.length ?? 0) >= columnCount;
  return {rows: isLastRowWhole ? data : data.slice(0, -1), error: null};
};

/**
 * Streams a CSV file into the first of `formats` whose columns its header has.
 * Rejects with UserFacingError when the file cannot be read as that format.
 */
export const readCsvTable = async <Result>(
  source: ByteSource,
  formats: CsvFormat<Result>[],
  onProgress?: (ratio: number) => void,
): Promise<Result> => {
  if (source.byteCount === 0) {
    throw new UserFacingError('This file is empty.');
  }
  const chunks = new LineChunkReader(source);
  let text = await chunks.readChunk();
  const {format, header, headerRowIndex, delimiter, numberStyle} = detectTable(
    text,
    formats,
  );
  const columnCount = header.cells.length;
  const reader = format.createReader(header);
  const row = new CsvRow(numberStyle);
  let lineNumber = 1;
  let rowIndex = 0;
  let dataRowCount = 0;

  const readDataRow = (cells: string[]): void => {
    if (
      cells.length > columnCount &&
      !cells.slice(columnCount).every(isBlank)
    ) {
      throw new UserFacingError(
        `Line ${lineNumber} has ${cells.length} cells, but the header names only ${columnCount} columns.`,
      );
    }
    row.cells = cells;
    row.lineNumber = lineNumber;
    reader.readRow(row);
    dataRowCount++;
  };

  while (text !== '') {
    await yieldToEventLoop();
    const {rows, error} = parseWholeRows(text, delimiter, columnCount);
    const hasQuotes = text.includes('"');
    const firstLineNumber = lineNumber;
    for (const cells of rows) {
      if (rowIndex > headerRowIndex && !isSkippedRow(cells, header.cells)) {
        readDataRow(cells);
      }
      rowIndex++;
      lineNumber += hasQuotes ? 1 + countLineEnds(cells) : 1;
    }
    onProgress?.(chunks.progressRatio);
    // A quoted cell with a line end in it can continue in the next chunk.
    const incompleteRow = error
      ? text
          .split('\n')
          .slice(lineNumber - firstLineNumber)
          .join('\n')
      : '';
    if (
      error &&
      (error.code !== 'MissingQuotes' ||
        chunks.isAtEnd ||
        incompleteRow.length > CHUNK_BYTE_COUNT)
    ) {
      throw new UserFacingError(
        `Line ${lineNumber} has a quotation mark without its pair.`,
      );
    }
    text = chunks.isAtEnd ? '' : incompleteRow + (await chunks.readChunk());
  }
  if (dataRowCount === 0) {
    throw new UserFacingError('This log has column names but no rows of data.');
  }
  return reader.finish();
};
