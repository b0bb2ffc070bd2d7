import {
  DEVICE_KIND_LABELS,
  type DeviceIdentity,
} from '../../domain/devices/device';
import {UserFacingError} from '../../utils/errors';
import type {DeviceChannel} from './DeviceChannel';

const MAX_REREAD_COUNT = 3;

/** Reads the identity, and reads it again while the device reports serial 0. */
export const readIdentity = async (
  channel: DeviceChannel,
): Promise<DeviceIdentity> => {
  for (let readCount = 0; readCount <= MAX_REREAD_COUNT; readCount++) {
    const identity = await channel.readSection({section: 'identity'});
    if (identity.serial !== 0) {
      const name = identity.name.trim() || DEVICE_KIND_LABELS[identity.kind];
      return {...identity, name};
    }
  }
  throw new UserFacingError(
    'The device did not report its serial number. Switch it off and on, then try again.',
  );
};
