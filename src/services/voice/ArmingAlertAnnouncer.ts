import {selectArmingAlerts} from '../../core/flightComputer/arming.selectors';
import {
  type ArmingAlert,
  isDisarmAlert,
} from '../../domain/flightComputer/armingAlerts';
import {describeArmingAlerts} from '../../domain/voice/phrases';
import type {ServiceContext} from '../ServiceContext';
import type {Speaker} from './Speaker';

const REPEAT_INTERVAL_MS = 15_000;

const getAlertKey = ({deviceId, kind}: ArmingAlert): string =>
  `${deviceId}:${kind}`;

/** Speaks each new arming alert at once. An unconfirmed Disarm is repeated, even with the voice off. */
export class ArmingAlertAnnouncer {
  private announcedKeys: string[] = [];
  private lastSpokenAtMs = -Infinity;

  constructor(
    private readonly context: ServiceContext,
    private readonly speaker: Speaker,
  ) {}

  announceAlerts(): void {
    const state = this.context.store.getState();
    const nowMs = this.context.clock.getMonotonicMs();
    const isRepeatDue = nowMs - this.lastSpokenAtMs >= REPEAT_INTERVAL_MS;
    const alerts = selectArmingAlerts(state, nowMs);
    const isNew = (alert: ArmingAlert) =>
      !this.announcedKeys.includes(getAlertKey(alert));
    // A new utterance interrupts the previous one, so each includes every Disarm alert.
    const spokenAlerts = alerts.filter(
      alert => isDisarmAlert(alert) || (isNew(alert) && state.settings.voiceOn),
    );
    const isDue = spokenAlerts.some(alert => isRepeatDue || isNew(alert));
    this.announcedKeys = alerts.map(getAlertKey);
    if (isDue) {
      this.lastSpokenAtMs = nowMs;
      void this.speaker.speakText(describeArmingAlerts(spokenAlerts), 'alert');
    }
  }
}
