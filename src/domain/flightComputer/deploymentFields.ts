import round from 'lodash/round';
import {
  convertFromMeters,
  convertToMeters,
  formatNumber,
  getLengthUnit,
} from '../format';
import type {UnitSystem} from '../settings';
import {DEPLOYMENT_LIMITS} from './deploymentConfig';
import {type NumberInputProblem, parseNumberInput} from './parseNumberInput';

export type NumberField = keyof typeof DEPLOYMENT_LIMITS;

export type FieldResult =
  {value: number; error: null} | {value: null; error: string};

const PROBLEM_MESSAGES: Record<NumberInputProblem, string> = {
  empty: 'Enter a number.',
  negative: 'This cannot be negative.',
  ambiguous: 'Type it without a thousands separator, like 1000.',
  invalid: 'Use digits only, like 2 or 1.5.',
};

const describeRange = (field: NumberField, units: UnitSystem): string => {
  const {min, max} = DEPLOYMENT_LIMITS[field];
  if (field === 'thresholdM') {
    const limit = formatNumber(convertFromMeters(max, units));
    return `${min} to ${limit} ${getLengthUnit(units)}`;
  }
  return `${min} to ${max}${field === 'abortTiltDeg' ? '°' : ' s'}`;
};

/** Converts a field's text, typed in the user's units, to its SI value. */
export const parseField = (
  field: NumberField,
  text: string,
  units: UnitSystem,
): FieldResult => {
  const isLength = field === 'thresholdM';
  const input = parseNumberInput(text, isLength);
  if (input.problem !== null) {
    return {value: null, error: PROBLEM_MESSAGES[input.problem]};
  }
  const value = isLength
    ? round(convertToMeters(input.value, units), 2)
    : input.value;
  const {min, max} = DEPLOYMENT_LIMITS[field];
  return value >= min && value <= max
    ? {value, error: null}
    : {value: null, error: `Enter ${describeRange(field, units)}.`};
};

/** One decimal of a foot hides the wire format's centimeter rounding. */
export const formatThresholdInput = (
  thresholdM: number,
  units: UnitSystem,
): string =>
  String(
    round(convertFromMeters(thresholdM, units), units === 'metric' ? 2 : 1),
  );
