import {CellError} from './CellError';

/** `mixed` means that the file's other cells cannot settle an ambiguous one. */
export type DecimalSeparator = '.' | ',' | 'mixed';

const MISSING_VALUE = /^(|nan|#?n\/?a|null|none)$/i;
const IGNORED_CHARACTERS = /[\s'’]/g;
/** Reads as a fraction or as thousands, such as `1.234`. */
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const POINT_NUMBER = /^[+-]?(\d+|[1-9]\d{0,2}(,\d{3})+)?(\.\d*)?(e[+-]?\d+)?$/i;
const COMMA_NUMBER = /^[+-]?(\d+|[1-9]\d{0,2}(\.\d{3})+)?(,\d*)?(e[+-]?\d+)?$/i;

const normalizeCell = (cell: string): string =>
  cell.replace(IGNORED_CHARACTERS, '').replace('−', '-');

/** Infers the separator from the cells that can be read in only one way. */
export const detectDecimalSeparator = (cells: string[]): DecimalSeparator => {
  const texts = cells.filter(cell => /[.,]/.test(cell)).map(normalizeCell);
  const hasOnly = (pattern: RegExp, otherPattern: RegExp) =>
    texts.some(
      text =>
        /\d/.test(text) &&
        pattern.test(text) &&
        !(otherPattern.test(text) && AMBIGUOUS_NUMBER.test(text)),
    );
  const hasPoints = hasOnly(POINT_NUMBER, COMMA_NUMBER);
  if (hasOnly(COMMA_NUMBER, POINT_NUMBER)) {
    return hasPoints ? 'mixed' : ',';
  }
  return hasPoints || !texts.some(text => text.includes(',')) ? '.' : 'mixed';
};

const parseFormattedNumber = (
  text: string,
  separator: DecimalSeparator,
): number => {
  const isAmbiguous = AMBIGUOUS_NUMBER.test(text);
  if (isAmbiguous && separator === 'mixed') {
    throw new CellError(
      'could be a decimal or thousands. Save the file with decimal points and no thousands separators',
    );
  }
  if (isAmbiguous ? separator === '.' : POINT_NUMBER.test(text)) {
    return Number(text.replace(/,/g, ''));
  }
  return COMMA_NUMBER.test(text)
    ? Number(text.replace(/\./g, '').replace(',', '.'))
    : NaN;
};

/** Returns null for an empty cell or a missing-value marker. Throws CellError for other text. */
export const parseNumber = (
  cell: string,
  separator: DecimalSeparator,
): number | null => {
  if (separator === '.') {
    // The fast path for an unedited log. Number() reads a blank cell as 0.
    const value = Number(cell);
    if (value === 0 ? cell.includes('0') : Number.isFinite(value)) {
      return value;
    }
  }
  const text = normalizeCell(cell);
  if (MISSING_VALUE.test(text)) {
    return null;
  }
  const value = parseFormattedNumber(text, separator);
  if (!Number.isFinite(value)) {
    throw new CellError('is not a number');
  }
  return value;
};
