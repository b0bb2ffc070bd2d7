import {type CompleteFlight, type Flight, isCompleteFlight} from './flight';

/** The tracker and the phone detect the same liftoff at slightly different times. */
const LIFTOFF_TOLERANCE_MS = 60_000;

type ComparableFlight = Pick<
  CompleteFlight,
  'deviceId' | 'startedAt' | 'fingerprint'
>;

/**
 * True when both hold the same altitude data. Only a Downrange device's serial
 * and clock can tell such flights apart: another maker's log has local times,
 * which shift when the phone changes its time zone.
 */
export const isSameRecordedFlight = (
  first: ComparableFlight,
  second: ComparableFlight,
): boolean =>
  first.fingerprint === second.fingerprint &&
  (first.deviceId === null ||
    second.deviceId === null ||
    (first.deviceId === second.deviceId &&
      first.startedAt === second.startedAt));

/** True when `flight` is the on-board recording of the flight that `liveFlight` received by radio. */
export const supersedesLiveFlight = (
  flight: Flight,
  liveFlight: Flight,
): boolean =>
  liveFlight.source.type === 'liveTrack' &&
  flight.source.type === 'download' &&
  flight.deviceId === liveFlight.deviceId &&
  isCompleteFlight(flight) &&
  Math.abs((flight.startedAt ?? NaN) - (liveFlight.startedAt ?? NaN)) <=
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
