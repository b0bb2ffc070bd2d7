export interface FlightOptions {
  /** Thrust divided by mass. */
  thrustMps2: number;
  burnTimeS: number;
  /** Drag deceleration is this times the square of the airspeed. */
  dragPerM: number;
  railTiltDeg: number;
  windSpeedMps: number;
  drogueDescentMps: number;
  mainDescentMps: number;
  /** An unstable rocket tumbles, and passes 90° of tilt 1.5 s after liftoff. */
  isUnstable: boolean;
  /** The integration step, which is also the shortest sample interval. */
  stepMs: number;
}

export const DEFAULT_FLIGHT_OPTIONS: FlightOptions = {
  thrustMps2: 100,
  burnTimeS: 2.4,
  dragPerM: 0.0006,
  railTiltDeg: 3,
  windSpeedMps: 6,
  drogueDescentMps: 22,
  mainDescentMps: 6,
  isUnstable: false,
  stepMs: 10,
};

/** Reaches about 300 m and lands after about 35 s. */
export const SHORT_FLIGHT_OPTIONS: Partial<FlightOptions> = {
  burnTimeS: 0.9,
  mainDescentMps: 9,
};
