import intersection from 'lodash/intersection';
import type {UnconfirmedDisarm} from './armingState';
import {type ArmingReport, getArmedIndexes} from './liveSample';

export type ArmingAlertKind =
  | 'armUnconfirmed'
  | 'stillArmed'
  | 'treatAsArmed'
  /** Samples report the channels disarmed, but do not echo the command. */
  | 'disarmUnconfirmed';

export interface ArmingAlert {
  deviceId: string;
  deviceName: string;
  kind: ArmingAlertKind;
  channelIndexes: number[];
  failureMessage: string | null;
}

export const ARMING_ALERT_TITLES: Record<ArmingAlertKind, string> = {
  armUnconfirmed: 'Arming was not confirmed',
  stillArmed: 'Still armed',
  treatAsArmed: 'Treat as armed and switch it off',
  disarmUnconfirmed: 'Disarm was not confirmed',
};

export const isDisarmAlert = ({kind}: ArmingAlert): boolean =>
  kind !== 'armUnconfirmed';

/** `report` is null without a fresh sample. */
export const getDisarmAlert = (
  deviceId: string,
  {deviceName, channelIndexes, failureMessage}: UnconfirmedDisarm,
  report: ArmingReport | null,
): ArmingAlert => {
  const alert = {deviceId, deviceName, channelIndexes, failureMessage};
  if (report === null) {
    return {...alert, kind: 'treatAsArmed'};
  }
  const armedIndexes = intersection(
    channelIndexes,
    getArmedIndexes(report.channels),
  );
  return armedIndexes.length > 0
    ? {...alert, kind: 'stillArmed', channelIndexes: armedIndexes}
    : {...alert, kind: 'disarmUnconfirmed'};
};
