import type {ArmingState, LastSeenArming} from './armingState';

export interface ArmedSummary {
  kind:
    | 'armed'
    | 'armedWithoutContinuity'
    | 'armedAfterFiring'
    | 'disarmUnconfirmed'
    | 'mayBeArmed'
    | 'lastSeenArmed';
}

/** One state for a whole device; null when nothing suggests that it is armed. */
export const getArmedSummary = (
  {report, armRequest, disarm}: ArmingState,
  lastSeen: LastSeenArming | null,
): ArmedSummary | null => {
  if (disarm !== null && !disarm.isSwitchedOff) {
    return {kind: 'disarmUnconfirmed'};
  }
  if (armRequest !== null || (report === null && lastSeen?.hasUnconfirmedArm)) {
    return {kind: 'mayBeArmed'};
  }
  if (report === null) {
    return lastSeen?.channels.some(({armed}) => armed)
      ? {kind: 'lastSeenArmed'}
      : null;
  }
  const armedChannels = report.channels.filter(({armed}) => armed);
  if (armedChannels.some(({continuity, fired}) => !continuity && !fired)) {
    return {kind: 'armedWithoutContinuity'};
  }
  if (armedChannels.some(({fired}) => fired)) {
    return {kind: 'armedAfterFiring'};
  }
  return armedChannels.length > 0 ? {kind: 'armed'} : null;
};
