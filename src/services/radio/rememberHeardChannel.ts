import {ownChannelLearned} from '../../core/radio/ownChannels.slice';
import {selectOwnChannel} from '../../core/radio/radio.selectors';
import {getDeviceId} from '../../domain/devices/device';
import {isSameChannel} from '../../domain/radio/channelPlans';
import type {ReceivedMessage} from '../bluetooth/ConnectionManager';
import type {ServiceContext} from '../ServiceContext';

/** Remembers the channel of a user's tracker that only a ground station hears. */
export const rememberHeardChannel = (
  {store, connections}: ServiceContext,
  {connection, message}: ReceivedMessage,
): void => {
  if (message.type !== 'trackerPacket' || message.packet.radio === null) {
    return;
  }
  const {trackerSerial: serial, radio} = message.packet;
  const state = store.getState();
  const deviceId = getDeviceId({kind: 'tracker', serial});
  const isHeardOnChannelOf = (id: string) => {
    const ownChannel = selectOwnChannel(state, id);
    return ownChannel !== null && isSameChannel(ownChannel, radio);
  };
  // A late packet from before a retune names a channel that the tracker has left.
  const isCurrent = isHeardOnChannelOf(connection.deviceId);
  if (
    isCurrent &&
    !isHeardOnChannelOf(deviceId) &&
    state.trackers.ownSerials.includes(serial) &&
    connections.getConnection(deviceId) === null
  ) {
    store.dispatch(ownChannelLearned({deviceId, ownChannel: radio}));
  }
};
