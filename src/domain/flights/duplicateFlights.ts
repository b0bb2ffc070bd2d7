import {type CompleteFlight, type Flight, isCompleteFlight} from './flight';
import {LAUNCH_WINDOW_MS} from './groupFlightsByLaunch';

/** The tracker and the phone detect the same liftoff at slightly different times. */
const LIFTOFF_TOLERANCE_MS = 60_000;

type StartedFlight = Pick<Flight, 'startedAt'>;
type ComparableFlight = Pick<
  CompleteFlight,
  'deviceId' | 'startedAt' | 'fingerprint'
>;

const getStartDifferenceMs = (
  {startedAt: first}: StartedFlight,
  {startedAt: second}: StartedFlight,
): number | null =>
  first === null || second === null ? null : Math.abs(first - second);

/** True when both hold the same altitude data and neither device nor start time tells them apart. */
export const isSameRecordedFlight = (
  first: ComparableFlight,
  second: ComparableFlight,
): boolean =>
  first.fingerprint === second.fingerprint &&
  (first.deviceId ?? second.deviceId) === (second.deviceId ?? first.deviceId) &&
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

type DetailedFlight = Pick<
  CompleteFlight,
  'quantities' | 'deploymentConfigSnapshot' | 'startedAt'
>;

const listDetails = (flight: DetailedFlight): string[] => [
  ...flight.quantities,
  ...(flight.deploymentConfigSnapshot ? ['deploymentConfig'] : []),
  ...(flight.startedAt === null ? [] : ['startedAt']),
];

/** True when `copy` holds everything that `stored` does, and more. */
export const isMoreDetailed = (
  copy: DetailedFlight,
  stored: DetailedFlight,
): boolean => {
  const copyDetails = listDetails(copy);
  const storedDetails = listDetails(stored);
  return (
    copyDetails.length > storedDetails.length &&
    storedDetails.every(detail => copyDetails.includes(detail))
  );
};
