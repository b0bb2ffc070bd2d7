import noop from 'lodash/noop';
import {selectLaunchReadiness} from '../../core/readiness/readiness.selectors';
import {describeReadiness, describeSample} from '../../domain/voice/phrases';
import type {Unsubscribe} from '../../utils/Emitter';
import type {RecoveryServices} from '../recovery/createRecoveryServices';
import type {ServiceContext, Startable} from '../ServiceContext';
import {ArmingAlertAnnouncer} from './ArmingAlertAnnouncer';
import {FlightAnnouncer} from './FlightAnnouncer';
import {Speaker} from './Speaker';

/** The voice samples the current state, so a burst of packets gives one utterance. */
const POLL_INTERVAL_MS = 500;

export interface VoiceServices extends Startable {
  /** Speaks the go-for-launch summary when the voice is on. */
  speakReadiness(openDeviceId: string): void;
  /** Speaks the readout when the voice is on and the followed tracker is heard in the air. Returns whether it did. */
  speakReadoutIfAirborne(): boolean;
  speakSample(): void;
}

export const createVoiceServices = (
  context: ServiceContext,
  recovery: RecoveryServices,
): VoiceServices => {
  const {store, ticker, startListening} = context;
  const speaker = new Speaker(context);
  const alerts = new ArmingAlertAnnouncer(context, speaker);
  const flight = new FlightAnnouncer(context, speaker, recovery.phoneLocator);
  let interval: ReturnType<typeof setInterval> | undefined;
  let subscriptions: Unsubscribe[] = [];

  return {
    start: () => {
      speaker.checkEngine().catch(noop);
      interval = setInterval(() => {
        alerts.announceAlerts();
        flight.announceFlight();
      }, POLL_INTERVAL_MS);
      subscriptions = [
        startListening({
          predicate: (_action, state, previous) =>
            previous.settings.voiceOn &&
            !state.settings.voiceOn &&
            speaker.currentPriority !== 'alert',
          effect: () => speaker.stopSpeaking(),
        }),
        // A spoken "Go" must not outlive the arming state that it describes.
        startListening({
          predicate: (_action, state, previous) =>
            state.arming !== previous.arming &&
            speaker.currentPriority === 'request',
          effect: () => speaker.stopSpeaking(),
        }),
      ];
    },
    stop: () => {
      clearInterval(interval);
      subscriptions.forEach(unsubscribe => unsubscribe());
      flight.stop();
      speaker.stopSpeaking();
    },
    speakReadiness: openDeviceId => {
      if (store.getState().settings.voiceOn) {
        ticker.publishTime();
        const readiness = selectLaunchReadiness(store.getState(), openDeviceId);
        void speaker.speakText(describeReadiness(readiness), 'request');
      }
    },
    speakReadoutIfAirborne: () => flight.announceIfAirborne(),
    speakSample: () =>
      void speaker.speakText(
        describeSample(store.getState().settings.units),
        'request',
      ),
  };
};
