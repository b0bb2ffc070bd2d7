import type {ArmingState} from './armingState';

export type ChannelState =
  | 'armed'
  | 'armedWithoutContinuity'
  | 'arming'
  | 'disarming'
  | 'disarmed'
  | 'fired'
  | 'unknown';

export interface ChannelStatus {
  index: number;
  state: ChannelState;
  /** Null when unknown. */
  continuity: boolean | null;
}

export const getChannelStatus = (
  index: number,
  {report, armRequest, disarm}: ArmingState,
): ChannelStatus => {
  const channel = report?.channels.find(entry => entry.index === index);
  if (disarm?.channelIndexes.includes(index) && !disarm.isSwitchedOff) {
    return {index, state: 'disarming', continuity: channel?.continuity ?? null};
  }
  const armStatus = armRequest?.channelIndexes.includes(index)
    ? armRequest.status
    : null;
  if (channel === undefined || armStatus === 'unconfirmed') {
    return {index, state: 'unknown', continuity: null};
  }
  const {continuity, armed, fired} = channel;
  if (armStatus === 'pending') {
    return {index, state: 'arming', continuity};
  }
  if (fired) {
    return {index, state: 'fired', continuity};
  }
  if (armed) {
    const state = continuity ? 'armed' : 'armedWithoutContinuity';
    return {index, state, continuity};
  }
  return {index, state: 'disarmed', continuity};
};
