declare module 'magvar' {
  /** Magnetic declination in degrees, positive east, from the World Magnetic Model. */
  export function magvar(
    latitudeDeg: number,
    longitudeDeg: number,
    altitudeKm?: number,
    when?: Date,
  ): number;
}
