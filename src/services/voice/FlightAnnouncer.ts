import {selectSightLine} from '../../core/recovery/origin.selectors';
import {
  selectFollowedTracker,
  selectIsRecovered,
} from '../../core/tracking/tracking.selectors';
import {isAirborne} from '../../domain/flightPhase';
import {FlightCallouts} from '../../domain/voice/FlightCallouts';
import {
  describeTracker,
  getContactState,
  type TrackerSituation,
} from '../../domain/voice/phrases';
import type {PhoneLocator} from '../recovery/PhoneLocator';
import type {ServiceContext} from '../ServiceContext';
import type {Speaker, SpeechPriority} from './Speaker';

/** Speaks the callouts and the periodic readout of the followed tracker. */
export class FlightAnnouncer {
  private subject: {key: string; callouts: FlightCallouts} | null = null;
  private lastReadoutAtMs = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly speaker: Speaker,
    private readonly phoneLocator: PhoneLocator,
  ) {}

  announceFlight(): void {
    const {settings, tracks} = this.context.store.getState();
    const situation = this.getSituation();
    const hasConnection = this.context.connections.getConnections().length > 0;
    this.phoneLocator.setBackgroundRetention(
      this,
      situation !== null && hasConnection,
    );
    if (situation === null) {
      this.subject = null;
      return;
    }

    const callouts = this.getCallouts(situation);
    callouts.observeTrack(situation.tracker.track);
    const callout = this.speaker.canSpeak('callout')
      ? callouts.takeCallout(situation)
      : null;
    if (callout !== null) {
      this.speakAboutTracker(situation, callout, 'callout');
    }

    if (
      situation.nowMs - this.lastReadoutAtMs >=
      settings.voiceIntervalS * 1000
    ) {
      this.lastReadoutAtMs = situation.nowMs;
      const isListening = hasConnection && tracks.monitoredChannel === null;
      if (isListening && this.speaker.canSpeak('readout')) {
        this.speakAboutTracker(
          situation,
          describeTracker(situation),
          'readout',
        );
      }
    }
  }

  /** Speaks the readout now when the followed tracker is heard in the air. Returns whether it is. */
  announceIfAirborne(): boolean {
    const situation = this.getSituation();
    if (
      situation === null ||
      !isAirborne(situation.tracker.track.phase) ||
      getContactState(situation) === 'lost'
    ) {
      return false;
    }
    this.speakAboutTracker(situation, describeTracker(situation), 'request');
    return true;
  }

  stop(): void {
    this.phoneLocator.setBackgroundRetention(this, false);
  }

  /** Null while there is nothing to speak about. Data restored from storage is never spoken. */
  private getSituation(): TrackerSituation | null {
    const state = this.context.store.getState();
    const nowMs = this.context.clock.getMonotonicMs();
    const tracker = selectFollowedTracker(state);
    if (
      !state.settings.voiceOn ||
      tracker === null ||
      tracker.isPacketRestored ||
      (tracker.source === 'real' && selectIsRecovered(state, tracker.serial))
    ) {
      return null;
    }
    return {
      tracker,
      nowMs,
      units: state.settings.units,
      getSightLine: target => selectSightLine(state, target, nowMs),
    };
  }

  private getCallouts({tracker, nowMs}: TrackerSituation): FlightCallouts {
    const key = `${tracker.serial}:${tracker.source}`;
    if (this.subject?.key !== key) {
      this.subject = {key, callouts: new FlightCallouts(tracker.track)};
      this.lastReadoutAtMs = nowMs;
    }
    return this.subject.callouts;
  }

  private speakAboutTracker(
    {tracker}: TrackerSituation,
    text: string,
    priority: SpeechPriority,
  ): void {
    const prefix = tracker.source === 'simulated' ? 'Simulated. ' : '';
    void this.speaker.speakText(prefix + text, priority);
  }
}
