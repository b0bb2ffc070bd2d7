import type {Device} from '../../../domain/devices/device';

/** For example "Booster bay · #1042". */
export const formatDeviceTitle = ({name, serial}: Device): string =>
  `${name} · #${serial}`;
