import type {UnitSystem} from '../settings';

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;

/** Converts meters to the user's length unit, and m/s to the user's speed unit. */
export const convertFromMeters = (valueM: number, units: UnitSystem): number =>
  units === 'metric' ? valueM : valueM / METERS_PER_FOOT;

export const convertToMeters = (value: number, units: UnitSystem): number =>
  units === 'metric' ? value : value * METERS_PER_FOOT;

export const getLengthUnit = (units: UnitSystem): 'm' | 'ft' =>
  units === 'metric' ? 'm' : 'ft';

export const getSpeedUnit = (units: UnitSystem): 'm/s' | 'ft/s' =>
  `${getLengthUnit(units)}/s`;
