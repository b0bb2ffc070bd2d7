import {CellError} from './CellError';

type Separator = '.' | ',';

/** How a file writes numbers. Null means that its cells do not tell. */
export interface NumberStyle {
  decimalSeparator: Separator | null;
  thousandsSeparator: Separator | null;
}

const MISSING_VALUE = /^(|nan|#?n\/?a|null|none)$/i;
const IGNORED_CHARACTERS = /[\s'’]/g;
/** Reads as a fraction or as thousands, such as `1.234`. */
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const POINT_NUMBER =
  /^[+-]?(\d*(\.\d*)?(e[+-]?\d+)?|[1-9]\d{0,2}(,\d{3})+(\.\d*)?)$/i;
const COMMA_NUMBER =
  /^[+-]?(\d*(,\d*)?(e[+-]?\d+)?|[1-9]\d{0,2}(\.\d{3})+(,\d*)?)$/i;

const normalizeCell = (cell: string): string =>
  cell.replace(IGNORED_CHARACTERS, '').replace('−', '-');

/** Counts the cells that can be read in only one way. A separator that marks decimals anywhere is not taken to mark thousands. */
export const detectNumberStyle = (cells: string[]): NumberStyle => {
  const texts = cells
    .filter(cell => /\d[.,]\d/.test(cell))
    .map(normalizeCell)
    .filter(text => !AMBIGUOUS_NUMBER.test(text));
  const pointCount = texts.filter(text => POINT_NUMBER.test(text)).length;
  const commaCount = texts.filter(text => COMMA_NUMBER.test(text)).length;
  if (pointCount === commaCount) {
    return {decimalSeparator: null, thousandsSeparator: null};
  }
  return pointCount > commaCount
    ? {decimalSeparator: '.', thousandsSeparator: commaCount === 0 ? ',' : null}
    : {
        decimalSeparator: ',',
        thousandsSeparator: pointCount === 0 ? '.' : null,
      };
};

const hasDecimalPoint = (text: string, style: NumberStyle): boolean => {
  if (!AMBIGUOUS_NUMBER.test(text)) {
    return POINT_NUMBER.test(text);
  }
  const separator = text.includes('.') ? '.' : ',';
  if (
    separator !== style.decimalSeparator &&
    separator !== style.thousandsSeparator
  ) {
    throw new CellError(
      'could be a decimal or thousands. Save the file with decimal points and no thousands separators',
    );
  }
  return style.decimalSeparator === '.';
};

const parseFormattedNumber = (text: string, style: NumberStyle): number => {
  if (hasDecimalPoint(text, style)) {
    return Number(text.replace(/,/g, ''));
  }
  return COMMA_NUMBER.test(text)
    ? Number(text.replace(/\./g, '').replace(',', '.'))
    : NaN;
};

/** Returns null for an empty cell or a missing-value marker. Throws CellError for other text. */
export const parseNumber = (
  cell: string,
  style: NumberStyle,
): number | null => {
  if (style.decimalSeparator === '.') {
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
  const value = parseFormattedNumber(text, style);
  if (!Number.isFinite(value)) {
    throw new CellError('is not a number');
  }
  return value;
};
