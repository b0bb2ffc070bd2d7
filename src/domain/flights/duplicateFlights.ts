import {type CompleteFlight, type Flight, isCompleteFlight} from './flight';
import {LAUNCH_WINDOW_MS} from './groupFlightsByLaunch';

/** The tracker and the phone detect the same liftoff at slightly different times. */
const LIFTOFF_TOLERANCE_MS = 60_000;

type StartedFlight = Pick<Flight, 'startedAt'>;
type ComparableFlight = Pick<
  CompleteFlight,
  'kind' | 'startedAt' | 'fingerprint'
>;

const getStartDifferenceMs = (
  {startedAt: first}: StartedFlight,
  {startedAt: second}: StartedFlight,
): number | null =>
  first === null || second === null ? null : Math.abs(first - second);

/** True when both hold the same altitude data and no start time tells them apart. */
export const isSameRecordedFlight = (
  first: ComparableFlight,
  second: ComparableFlight,
): boolean =>
  first.fingerprint === second.fingerprint &&
  (getStartDifferenceMs(first, second) ?? 0) <= LAUNCH_WINDOW_MS;

/** True when `flight` is the on-board recording of the flight that `liveFlight` received by radio. */
export const supersedesLiveFlight = (
  flight: Flight,
  liveFlight: Flight,
): boolean =>
  liveFlight.source.type === 'liveTrack' &&
  flight.source.type === 'download' &&
  flight.deviceId === liveFlight.deviceId &&
  isCompleteFlight(flight) &&
  (getStartDifferenceMs(flight, liveFlight) ?? Infinity) <=
    LIFTOFF_TOLERANCE_MS;
