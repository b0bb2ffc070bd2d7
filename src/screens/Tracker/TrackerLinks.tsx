import {useNavigation} from '@react-navigation/native';
import {type LinkTile, LinkTileRow} from '../../components';
import {selectFirmwareNotice} from '../../core/transfers/transfers.selectors';
import type {Device} from '../../domain/devices/device';
import {useAppSelector} from '../../hooks/storeHooks';
import type {AppNavigation} from '../../navigation/routes';

interface TrackerLinksProps {
  /** Null for a tracker that was only heard by radio, and while monitoring, which is read-only. */
  device: Device | null;
  groundStationId: string | undefined;
}

const FIRMWARE_BADGES = {
  available: 'New',
  updating: 'Updating',
  interrupted: 'Stopped',
};

const useDeviceLinks = (device: Device | null): LinkTile[] => {
  const {navigate} = useNavigation<AppNavigation>();
  const firmwareNotice = useAppSelector(
    state => device && selectFirmwareNotice(state, device.id),
  );
  if (device === null) {
    return [];
  }
  const params = {deviceId: device.id};
  const originalTrackerLinks: LinkTile[] = [
    {
      icon: 'chart-line',
      label: 'Recordings',
      onPress: () => navigate('Recordings', params),
    },
    {
      icon: 'tune-variant',
      label: 'Options',
      onPress: () => navigate('TrackerOptions', params),
    },
  ];
  return [
    {
      icon: 'swap-horizontal',
      label: 'Change channel',
      onPress: () => navigate('ChangeChannel', params),
    },
    ...(device.kind === 'tracker' && device.generation === 'original'
      ? originalTrackerLinks
      : []),
    {
      icon: 'update',
      label: 'Firmware',
      badge: firmwareNotice ? FIRMWARE_BADGES[firmwareNotice] : undefined,
      onPress: () => navigate('Firmware', params),
    },
  ];
};

export const TrackerLinks = ({device, groundStationId}: TrackerLinksProps) => {
  const {navigate} = useNavigation<AppNavigation>();
  const deviceLinks = useDeviceLinks(device);
  const stationLinks: LinkTile[] =
    groundStationId === undefined
      ? []
      : [
          {
            icon: 'format-list-bulleted',
            label: 'Channel list',
            onPress: () =>
              navigate('ChannelList', {deviceId: groundStationId}, {pop: true}),
          },
        ];
  const links = [...stationLinks, ...deviceLinks];
  return links.length > 0 && <LinkTileRow links={links} />;
};
