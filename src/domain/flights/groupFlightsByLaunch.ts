import sortBy from 'lodash/sortBy';
import type {Flight} from './flight';

const LAUNCH_WINDOW_MS = 5 * 60_000;

type GroupableFlight = Pick<
  Flight,
  'id' | 'startedAt' | 'launchGroupId' | 'isLaunchGroupManual'
>;

/** Splits the flights wherever consecutive starts are more than LAUNCH_WINDOW_MS apart. */
const splitIntoClusters = (flights: GroupableFlight[]): GroupableFlight[][] => {
  const clusters: GroupableFlight[][] = [];
  let previousStartedAt = -Infinity;
  for (const flight of sortBy(flights, 'startedAt')) {
    if (flight.startedAt !== null) {
      if (flight.startedAt - previousStartedAt > LAUNCH_WINDOW_MS) {
        clusters.push([]);
      }
      clusters.at(-1)?.push(flight);
      previousStartedAt = flight.startedAt;
    }
  }
  return clusters;
};

/**
 * Returns the launch group id of each flight, by flight id. Existing groups
 * can merge but never split. A flight that the user moved stays with its group,
 * also when that group merges into another.
 */
export const groupFlightsByLaunch = (
  flights: readonly GroupableFlight[],
  createGroupId: () => string,
): Map<string, string | null> => {
  const groupIds = new Map<string, string | null>();
  const successorIds = new Map<string | null, string>();

  const automaticFlights = flights.filter(
    flight => !flight.isLaunchGroupManual,
  );
  for (const cluster of splitIntoClusters(automaticFlights)) {
    const existingIds = cluster.flatMap(({launchGroupId}) =>
      launchGroupId === null
        ? []
        : [successorIds.get(launchGroupId) ?? launchGroupId],
    );
    const groupId = existingIds[0] ?? createGroupId();
    existingIds.forEach(id => successorIds.set(id, groupId));
    cluster.forEach(({id}) => groupIds.set(id, groupId));
  }

  for (const {id, launchGroupId} of flights) {
    if (!groupIds.has(id)) {
      groupIds.set(id, successorIds.get(launchGroupId) ?? launchGroupId);
    }
  }
  return groupIds;
};
