import type {Flight} from '../../../domain/flights/flight';

type NamedFlight = Pick<Flight, 'name' | 'deviceName'>;

/** The device's name, with the flight's name when another of `flights` has the same device name. */
export const getComparisonLabel = (
  {name, deviceName}: NamedFlight,
  flights: readonly NamedFlight[],
): string =>
  flights.filter(flight => flight.deviceName === deviceName).length > 1
    ? `${name} · ${deviceName}`
    : deviceName;
