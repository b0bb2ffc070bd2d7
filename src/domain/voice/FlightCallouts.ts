import mean from 'lodash/mean';
import type {FlightPhase} from '../flightPhase';
import {getHeightM, type Track, type TrackFix} from '../tracking/track';
import {isPositionFresh} from '../tracking/trackerState';
import {
  describeOldPosition,
  getContactState,
  joinSentences,
  spellHeight,
  spellLocation,
  spellSpeed,
  type TrackerSituation,
} from './phrases';

/** A descent rate has settled when this long a run of fixes stays within the tolerance. */
const SETTLING_TIME_MS = 3000;
const RATE_TOLERANCE_RATIO = 0.3;
const MIN_RATE_TOLERANCE_MPS = 2;
/** A drogue at sea level stays below this. */
const MAX_DROGUE_RATE_MPS = 45;
/** A main parachute is open by this height, and stays below this rate. */
const MAIN_OPEN_HEIGHT_M = 90;
const MAX_MAIN_RATE_MPS = 15;
/** Terminal velocity grows by a factor of e over twice the atmosphere's scale height. */
const RATE_SCALE_HEIGHT_M = 17_000;

/** At this vertical speed a coasting rocket is about 20 m below its apogee. */
const MAX_APOGEE_SPEED_MPS = 20;

const getDescentRateMps = (fix: TrackFix): number => -fix.verticalSpeedMps;

const isSimilarRate = (firstMps: number, secondMps: number): boolean =>
  Math.abs(firstMps - secondMps) <=
  Math.max(
    RATE_TOLERANCE_RATIO * Math.min(firstMps, secondMps),
    MIN_RATE_TOLERANCE_MPS,
  );

const isTooFast = (track: Track, fix: TrackFix): boolean => {
  const isLow = (getHeightM(track, fix) ?? Infinity) < MAIN_OPEN_HEIGHT_M;
  const limitMps = isLow ? MAX_MAIN_RATE_MPS : MAX_DROGUE_RATE_MPS;
  return (
    getDescentRateMps(fix) >
    limitMps * Math.exp(fix.altitudeM / RATE_SCALE_HEIGHT_M)
  );
};

/**
 * Finds what has changed about one tracker since it was last spoken of.
 * Nothing is queued: a callout that had to wait describes the state at the
 * moment it is taken.
 */
export class FlightCallouts {
  private announcedPhase: FlightPhase;
  private announcedLiftoffTimeMs: number | undefined;
  private announcedRateMps: number | null = null;
  private isFastDescentAnnounced = false;
  private isLinkLossAnnounced = false;
  /** The descent's fixes, back to the first one that is at least SETTLING_TIME_MS old. */
  private recentFixes: TrackFix[] = [];

  /** A climb is announced as a liftoff, because a liftoff can be what starts the callouts. */
  constructor({phase, flight}: Track) {
    this.announcedPhase = phase === 'ascent' ? 'pad' : phase;
    this.announcedLiftoffTimeMs = flight?.liftoffTimeMs;
  }

  /** Call it for each state, whether or not a callout can be spoken. */
  observeTrack({phase, lastFix}: Track): void {
    if (phase !== 'descent' || lastFix === null) {
      this.recentFixes = [];
    } else if (lastFix.timeMs !== this.recentFixes.at(-1)?.timeMs) {
      this.recentFixes = [...this.recentFixes, lastFix].filter(
        (_fix, index, fixes) =>
          lastFix.timeMs - (fixes[index + 1] ?? lastFix).timeMs <
          SETTLING_TIME_MS,
      );
    }
  }

  /** Returns the text to speak now, and treats it as spoken. */
  takeCallout(situation: TrackerSituation): string | null {
    const linkCallout = this.takeLinkCallout(situation);
    const flightCallout = isPositionFresh(situation.tracker, situation.nowMs)
      ? (this.takePhaseCallout(situation) ?? this.takeDescentCallout(situation))
      : null;
    return (
      [linkCallout, flightCallout].filter(text => text !== null).join(' ') ||
      null
    );
  }

  private takeLinkCallout(situation: TrackerSituation): string | null {
    const isLost = getContactState(situation) === 'lost';
    if (isLost === this.isLinkLossAnnounced) {
      return null;
    }
    this.isLinkLossAnnounced = isLost;
    return isLost ? describeOldPosition(situation) : 'Link regained.';
  }

  private takePhaseCallout(situation: TrackerSituation): string | null {
    const {track} = situation.tracker;
    const {phase, flight, lastFix} = track;
    const isSameFlight = flight?.liftoffTimeMs === this.announcedLiftoffTimeMs;
    const previousPhase = isSameFlight ? this.announcedPhase : 'pad';
    this.announcedLiftoffTimeMs = flight?.liftoffTimeMs;
    this.announcedPhase = phase;
    if (phase === previousPhase || flight === null || lastFix === null) {
      return null;
    }
    this.announcedRateMps = null;
    this.isFastDescentAnnounced = false;
    switch (phase) {
      case 'pad':
        return null;
      case 'ascent':
        return previousPhase === 'descent' ? 'Climbing again.' : 'Liftoff.';
      case 'descent': {
        const {apogee} = flight;
        const height = spellHeight(track, apogee, situation.units);
        const wasApogeeHeard =
          previousPhase === 'ascent' &&
          Math.abs(apogee.verticalSpeedMps) <= MAX_APOGEE_SPEED_MPS;
        return previousPhase === 'landed'
          ? 'Descending again.'
          : `Apogee ${wasApogeeHeard ? '' : 'at least '}${height}.`;
      }
      case 'landed':
        return joinSentences(['Landed', spellLocation(situation, lastFix)]);
    }
  }

  private takeDescentCallout({
    tracker: {track},
    units,
  }: TrackerSituation): string | null {
    const latestFixes = this.recentFixes.slice(-2);
    const latestFix = latestFixes[1];
    if (latestFix === undefined) {
      return null;
    }
    if (latestFixes.every(fix => isTooFast(track, fix))) {
      if (this.isFastDescentAnnounced) {
        return null;
      }
      this.isFastDescentAnnounced = true;
      this.announcedRateMps = getDescentRateMps(latestFix);
      return `Heads up. Fast descent, ${spellSpeed(this.announcedRateMps, units)}.`;
    }

    const rateMps = this.getSettledRateMps();
    if (
      rateMps === null ||
      (this.announcedRateMps !== null &&
        isSimilarRate(rateMps, this.announcedRateMps))
    ) {
      return null;
    }
    this.announcedRateMps = rateMps;
    this.isFastDescentAnnounced = false;
    return `Descent rate ${spellSpeed(rateMps, units)}.`;
  }

  private getSettledRateMps(): number | null {
    const timesMs = this.recentFixes.map(({timeMs}) => timeMs);
    const ratesMps = this.recentFixes.map(getDescentRateMps);
    const isSettled =
      Math.max(...timesMs) - Math.min(...timesMs) >= SETTLING_TIME_MS &&
      Math.min(...ratesMps) > MIN_RATE_TOLERANCE_MPS &&
      isSimilarRate(Math.min(...ratesMps), Math.max(...ratesMps));
    return isSettled ? mean(ratesMps) : null;
  }
}
