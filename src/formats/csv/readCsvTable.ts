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

/** A blank row, a comment, or the header again where two logs were joined. */
const isSkippedRow = (cells: string[], headerCells: string[]): boolean =>
  cells.every(isBlank) ||
  cells[0]?.[0] === '#' ||
  (cells[1] === headerCells[1] && isEqual(cells, headerCells));

const countLineEnds = (cells: string[]): number =>
  cells.join('').split('\n').length - 1;

/**
 * Parses `text`, which starts at `lineNumber`, and reads on while it ends
 * inside a quoted cell. Drops a last row that the end of the file cut short.
 */
const parseRows = async (
  text: string,
  lineNumber: number,
  chunks: LineChunkReader,
  {delimiter, columnCount}: {delimiter: string; columnCount: number},
): Promise<{rows: string[][]; hasQuotes: boolean}> => {
  const {data, errors} = Papa.parse<string[]>(text, {delimiter, newline: '\n'});
  const [error] = errors;
  if (error === undefined) {
    const isLastRowWhole = (data.at(-1)?.length ?? 0) >= columnCount;
    return {
      rows: isLastRowWhole ? data : data.slice(0, -1),
      hasQuotes: text.includes('"'),
    };
  }
  if (
    error.code === 'MissingQuotes' &&
    !chunks.isAtEnd &&
    text.length <= 2 * CHUNK_BYTE_COUNT
  ) {
    const longerText = text + (await chunks.readChunk());
    return parseRows(longerText, lineNumber, chunks, {delimiter, columnCount});
  }
  throw new UserFacingError(
    `Line ${lineNumber + (error.row ?? 0)} has a quotation mark without its pair.`,
  );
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
  const {format, header, headerRowIndex, delimiter, decimalSeparator} =
    detectTable(text, formats);
  const columnCount = header.cells.length;
  const reader = format.createReader(header);
  const row = new CsvRow(decimalSeparator);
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
    const {rows, hasQuotes} = await parseRows(text, lineNumber, chunks, {
      delimiter,
      columnCount,
    });
    for (const cells of rows) {
      if (rowIndex > headerRowIndex && !isSkippedRow(cells, header.cells)) {
        readDataRow(cells);
      }
      rowIndex++;
      lineNumber += hasQuotes ? 1 + countLineEnds(cells) : 1;
    }
    onProgress?.(chunks.progressRatio);
    text = chunks.isAtEnd ? '' : await chunks.readChunk();
  }
  if (dataRowCount === 0) {
    throw new UserFacingError('This log has column names but no rows of data.');
  }
  return reader.finish();
};
