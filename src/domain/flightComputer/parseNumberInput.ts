export type NumberInputProblem = 'empty' | 'negative' | 'ambiguous' | 'invalid';

export type NumberInput =
  {value: number; problem: null} | {value: null; problem: NumberInputProblem};

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const NEGATIVE_PATTERN = /^[-−–]\s*[.,]?\d/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,\s']\d{3})+([.,]\d*)?$/;

/**
 * Accepts a comma or a point as the decimal separator. When `canReachThousands`,
 * a separator before exactly three digits is ambiguous and is refused.
 */
export const parseNumberInput = (
  text: string,
  canReachThousands: boolean,
): NumberInput => {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return {value: null, problem: 'empty'};
  }
  if (NEGATIVE_PATTERN.test(trimmedText)) {
    return {value: null, problem: 'negative'};
  }
  if (canReachThousands && GROUPED_PATTERN.test(trimmedText)) {
    return {value: null, problem: 'ambiguous'};
  }
  return DECIMAL_PATTERN.test(trimmedText)
    ? {value: Number(trimmedText.replace(',', '.')), problem: null}
    : {value: null, problem: 'invalid'};
};
