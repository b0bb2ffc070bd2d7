import fc from 'fast-check';
import range from 'lodash/range';
import {UserFacingError} from '../../utils/errors';
import {encodeUtf8} from '../../utils/utf8';
import {createMemorySource} from '../../../dev/sampleLogs/createMemorySource';
import type {CsvFormat} from './CsvFormat';
import {readCsvTable} from './readCsvTable';

type Row = [name: string, height: number, secondHeight: number | null];

const FORMAT: CsvFormat<Row[]> = {
  requiredColumns: ['Name', 'Height', 'Site_Code'],
  createReader: header => {
    const rows: Row[] = [];
    const name = header.requireColumn('Name');
    const height = header.requireColumn('Height');
    const secondHeight = header.findColumn('Height', 1);
    return {
      readRow: row => {
        rows.push([
          row.readText(name),
          row.readNumber(height),
          row.readOptionalNumber(secondHeight),
        ]);
      },
      finish: () => rows,
    };
  },
};

const HEADER = 'Name,Height,Height,Site_Code\n';
const TABLE = `${HEADER}Zoë,1234.5,-0.25,a\nBob,1.234,NaN,b\n`;
const EXPECTED_ROWS = [
  ['Zoë', 1234.5, -0.25],
  ['Bob', 1.234, null],
];

const readText = (text: string) =>
  readCsvTable(createMemorySource(encodeUtf8(text)), [FORMAT]);
const toSemicolons = (text: string) =>
  text.replace(/,/g, ';').replace(/\./g, ',');

describe('readCsvTable', () => {
  it.each([
    ['an unedited table', TABLE],
    ['semicolons and decimal commas', toSemicolons(TABLE)],
    ['thousands separators', toSemicolons(TABLE).replace('1234', '1.234')],
    ['quoted thousands', TABLE.replace('1234.5', '"1,234.5"')],
    ['exponents', TABLE.replace('-0.25', '-2.500E-01')],
    [
      'decimal commas beside a column with a point',
      toSemicolons(TABLE).replace(';a', ';1.5'),
    ],
    ['tabs', TABLE.replace(/,/g, '\t')],
    ['CRLF', TABLE.replace(/\n/g, '\r\n')],
    ['CR', TABLE.replace(/\n/g, '\r')],
    [
      'a byte-order mark before a quoted name',
      `\uFEFF${TABLE.replace('Name', '"Name"')}`,
    ],
    ['no final line end', TABLE.trimEnd()],
    [
      'title and blank rows',
      `My flight\n,,,\n\n${TABLE.replace('Bob', '\n,,,\nBob')}\n\n`,
    ],
    [
      'header case and padding',
      TABLE.replace(HEADER, '# NAME , height,HEIGHT ,site code\n'),
    ],
    ['quoted cells', TABLE.replace(/[^,\n]+/g, '"$&"')],
    [
      'an index column',
      TABLE.replace(/^(?=Name)/m, ',').replace(/^(?=Zo|Bob)/gm, '7,'),
    ],
    ['a comment', TABLE.replace('Bob', '# Paused, briefly\nBob')],
    ['a repeated header', TABLE.replace('Bob', `${HEADER}Bob`)],
    ['a cut-off last line', `${TABLE}Eve,12`],
  ])('reads %s', async (_name, text) => {
    expect(await readText(text)).toEqual(EXPECTED_ROWS);
  });

  it.each([
    ['', 'This file is empty.'],
    [HEADER, 'no rows of data'],
    ['a,b\n1,2\n', 'not a flight log'],
    ['Name,Site_Code\nBob,b\n', 'no "Height" column'],
    [
      `Title\n\n${HEADER}Bob,high,1,b\n`,
      'Line 4, column Height: "high" is not a number.',
    ],
    [`${HEADER}Bob,,1,b\n`, 'Line 2, column Height: the cell is empty.'],
    [`${HEADER}Bob,Infinity,1,b\n`, '"Infinity" is not a number'],
    [`${HEADER}Bob,1,5,2,b\n`, 'Line 2 has 5 cells'],
    [`${HEADER}Bob,1,2,b\n"Eve,1,2,b\n`, 'Line 3 has a quotation mark'],
    [`${HEADER}"B\nob",1,2,b\nEve,x,2,b\n`, 'Line 4, column Height'],
    [
      `${HEADER}Bob,0.5,"0,5",b\nEve,1.234,1,b\n`,
      '"1.234" could be a decimal or thousands',
    ],
    ['x'.repeat(200_000), 'a line of over 64 KB'],
  ])('refuses table %# with its cause', async (text, message) => {
    await expect(readText(text)).rejects.toThrow(message);
  });

  it('reads characters, CRLF and multi-line cells across chunk boundaries', async () => {
    const rows = range(12_000).map((index): Row => [
      `é\n${index}`,
      index,
      null,
    ]);
    const text =
      HEADER +
      rows.map(([name, height]) => `"${name}",${height},,a\r\n`).join('');
    expect(await readText(text)).toEqual(rows);
  });

  it('reads a full row that starts with # as data', async () => {
    expect(await readText(`${HEADER}#1 Nose,1,2,a\n`)).toEqual([
      ['#1 Nose', 1, 2],
    ]);
  });

  it('counts lines across chunks', async () => {
    const text = `${HEADER}${'Bob,1,2,b\r\n'.repeat(20_000)}Eve,x,2,b\n`;
    await expect(readText(text)).rejects.toThrow('Line 20002,');
  });

  it('reports progress up to 1', async () => {
    const onProgress = jest.fn();
    const bytes = encodeUtf8(HEADER + 'Bob,1,2,b\n'.repeat(10_000));
    await readCsvTable(createMemorySource(bytes), [FORMAT], onProgress);
    expect(onProgress.mock.calls).toEqual([[expect.closeTo(0.65, 1)], [1]]);
  });

  it('returns finite numbers or a user-facing error for any content', () =>
    fc.assert(
      fc.asyncProperty(
        fc.string({unit: fc.constantFrom(...'0123,,;."\n\r-e x')}),
        async body => {
          const result = await readText(TABLE + body).catch(
            (error: unknown) => error,
          );
          expect(
            Array.isArray(result)
              ? result.every(([, height]) => Number.isFinite(height))
              : result instanceof UserFacingError,
          ).toBe(true);
        },
      ),
      {seed: 1, numRuns: 200},
    ));
});
