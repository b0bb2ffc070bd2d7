import {
  selectTrackerChannels,
  selectTrackersLeftUnheard,
} from '../../core/radio/channelChoice.selectors';
import {selectChannelScan} from '../../core/radio/radio.selectors';
import type {RootState} from '../../core/rootReducer';
import type {Device} from '../../domain/devices/device';
import {formatList} from '../../domain/format';
import {
  formatRadioChannel,
  isSameChannel,
  type RadioChannel,
} from '../../domain/radio/channelPlans';
import {getChannelUse} from '../../domain/radio/channelScan';

export interface ChannelAssessment {
  /** `own`: one of the user's trackers is there, which is what this device needs. */
  availability: 'unchecked' | 'free' | 'own' | 'inUse';
  warnings: {title: string; message: string}[];
}

const describeConflict = ({kind, generation}: Device): string => {
  if (kind === 'groundStation') {
    return 'Its packets will appear beside your own.';
  }
  return generation === 'new'
    ? 'Your tracker sends nothing until the channel is open.'
    : 'Two trackers on one channel can block each other.';
};

/** What moving `device` to `channel` would mean. */
export const selectChannelAssessment = (
  state: RootState,
  device: Device,
  channel: RadioChannel,
): ChannelAssessment => {
  const use = getChannelUse(selectChannelScan(state), channel);
  const ownTrackers = selectTrackerChannels(state);
  const ownOccupants = ownTrackers.filter(tracker =>
    isSameChannel(tracker.channel, channel),
  );
  const occupantNames = ownOccupants
    .filter(({serial}) => device.kind === 'tracker' && serial !== device.serial)
    .map(({name}) => name);
  const heardSerial =
    use.type === 'active' ? use.activity.lastHeardSerial : null;
  if (
    heardSerial !== null &&
    !ownTrackers.some(({serial}) => serial === heardSerial)
  ) {
    occupantNames.push(`Tracker #${heardSerial}`);
  }
  const unheardTrackers = selectTrackersLeftUnheard(state, device.id, channel);

  const warnings: ChannelAssessment['warnings'] = [];
  if (occupantNames.length > 0) {
    warnings.push({
      title: `${formatRadioChannel(channel)} is in use`,
      message: `Used by ${formatList(occupantNames)}. ${describeConflict(device)}`,
    });
  }
  if (unheardTrackers[0] !== undefined) {
    warnings.push({
      title: `${formatList(unheardTrackers.map(({name}) => name))} will go unheard`,
      message: `The ground station leaves ${formatRadioChannel(unheardTrackers[0].channel)}, and listens to one channel at a time.`,
    });
  }

  if (occupantNames.length > 0) {
    return {availability: 'inUse', warnings};
  }
  if (ownOccupants.length > 0) {
    return {availability: 'own', warnings};
  }
  return {
    availability: use.type === 'unchecked' ? 'unchecked' : 'free',
    warnings,
  };
};
