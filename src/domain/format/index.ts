export * from './numbers';
export * from './quantities';
export * from './speech';
export * from './ticks';
export * from './time';
export * from './units';
