import {ownChannelLearned} from '../../core/radio/ownChannels.slice';
import {selectIsOnChannel} from '../../core/radio/radio.selectors';
import {getTrackerId} from '../../domain/devices/device';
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
  const deviceId = getTrackerId(serial);
  // A late packet from before a retune names a channel that the tracker has left.
  const isCurrent = selectIsOnChannel(state, connection.deviceId, radio);
  if (
    isCurrent &&
    !selectIsOnChannel(state, deviceId, radio) &&
    state.trackers.ownSerials.includes(serial) &&
    connections.getConnection(deviceId) === null
  ) {
    store.dispatch(ownChannelLearned({deviceId, ownChannel: radio}));
  }
};
