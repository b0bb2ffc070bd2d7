export const FLIGHT_PHASES = ['pad', 'ascent', 'descent', 'landed'] as const;
export type FlightPhase = (typeof FLIGHT_PHASES)[number];

export const isAirborne = (phase: FlightPhase): boolean =>
  phase === 'ascent' || phase === 'descent';
