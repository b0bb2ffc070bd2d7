import type {ArmingState} from './armingState';
import {formatChannelList} from './formatChannelList';
import {getArmedIndexes} from './liveSample';

const NO_LIVE_DATA_REASON =
  'There is no live data from the flight computer, so the state of its channels is unknown.';
const DISARM_PENDING_REASON = 'Disarm has not been confirmed yet.';
const ARM_PENDING_REASON = 'Arming is still pending.';

/** Returns why deployment edits, calibration and firmware updates are blocked, or null. */
export const getConfigurationBlockReason = ({
  report,
  armRequest,
  disarm,
}: ArmingState): string | null => {
  if (report === null) {
    return NO_LIVE_DATA_REASON;
  }
  if (disarm !== null) {
    return DISARM_PENDING_REASON;
  }
  const armedIndexes = getArmedIndexes(report.channels);
  if (armedIndexes.length > 0) {
    return `The flight computer is armed. Disarm ${formatChannelList(armedIndexes)} first.`;
  }
  if (armRequest !== null) {
    return armRequest.status === 'pending'
      ? ARM_PENDING_REASON
      : 'Arming was not confirmed. Disarm, or dismiss that alert on the dashboard.';
  }
  return null;
};

/** Returns why an Arm command cannot be sent, or null. `usedIndexes` is null until the settings are read. */
export const getArmBlockReason = (
  {report, armRequest, disarm}: ArmingState,
  usedIndexes: number[] | null,
): string | null => {
  if (report === null) {
    return NO_LIVE_DATA_REASON;
  }
  if (disarm !== null) {
    return DISARM_PENDING_REASON;
  }
  if (armRequest?.status === 'pending') {
    return ARM_PENDING_REASON;
  }
  if (usedIndexes === null) {
    return 'The deployment settings have not been read from the device yet.';
  }
  return usedIndexes.length === 0
    ? 'Every channel is off. Set a trigger under Deployment first.'
    : null;
};
