import findLast from 'lodash/findLast';
import maxBy from 'lodash/maxBy';
import type {CompleteFlight} from '../../domain/flights/flight';
import {findEvent} from '../../domain/flights/flightEvent';
import type {RecordedFix} from '../../domain/flights/recording';
import type {ExportedTrack} from '../tracks/trackExport';

/** A tracker that was first heard in the air has its first fix at time 0, above this height. */
const MAX_PAD_HEIGHT_M = 20;

/** Converts a flight's fixes to Unix times, and selects the fixes that become waypoints. */
export const createExportedTrack = (
  {startedAt, eventList}: Pick<CompleteFlight, 'startedAt' | 'eventList'>,
  fixes: RecordedFix[],
): ExportedTrack => {
  const toPosition = (fix: RecordedFix) => ({
    ...fix,
    timeMs: startedAt === null ? null : startedAt + fix.timeMs,
  });
  const toWaypoint = (fix?: RecordedFix) => (fix ? toPosition(fix) : null);
  const startsOnPad =
    (findEvent(eventList, 'liftoff')?.heightM ?? 0) <= MAX_PAD_HEIGHT_M;
  const landingTimeMs = findEvent(eventList, 'landing')?.timeMs ?? Infinity;
  return {
    points: fixes.map(toPosition),
    flight: {
      pad: toWaypoint(
        findLast(
          fixes,
          ({timeMs}) => timeMs < 0 || (timeMs === 0 && startsOnPad),
        ),
      ),
      apogee: toWaypoint(maxBy(fixes, 'altitudeM')),
      landing: toWaypoint(fixes.find(({timeMs}) => timeMs >= landingTimeMs)),
    },
    lastFix: toWaypoint(fixes.at(-1)),
  };
};
