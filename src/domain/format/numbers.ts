export const MINUS_SIGN = '−';
export const MISSING_VALUE = '—';

/** Formats with a decimal point, comma thousands separators and no negative zero. */
export const formatNumber = (value: number, decimalCount = 0): string => {
  const digits = Math.abs(value).toFixed(decimalCount);
  const [integerPart = '', fractionPart] = digits.split('.');
  const sign = value < 0 && Number(digits) !== 0 ? MINUS_SIGN : '';
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${sign}${groupedPart}${fractionPart ? `.${fractionPart}` : ''}`;
};

/** "1 flight", "3 flights". */
export const formatCount = (
  count: number,
  singularNoun: string,
  pluralNoun = `${singularNoun}s`,
): string =>
  `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;

/** "A", "A and B", "A, B and C". */
export const formatList = (items: readonly (string | number)[]): string =>
  items.length <= 1
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
