import {selectFirmwareNotice} from '../../../core/transfers/transfers.selectors';
import {useAppSelector} from '../../../hooks/storeHooks';

const FIRMWARE_BADGES = {
  available: 'New',
  updating: 'Updating',
  interrupted: 'Stopped',
};

/** The badge of a device's Firmware tile, if it needs one. */
export const useFirmwareBadge = (
  deviceId: string | undefined,
): string | undefined =>
  useAppSelector(state => {
    const notice = deviceId && selectFirmwareNotice(state, deviceId);
    return notice ? FIRMWARE_BADGES[notice] : undefined;
  });
