import {useNavigation} from '@react-navigation/native';
import {type LinkTile, LinkTileRow} from '../../components';
import {selectFlights} from '../../core/flights/flights.selectors';
import type {Device} from '../../domain/devices/device';
import {useAppSelector} from '../../hooks/storeHooks';
import type {AppNavigation} from '../../navigation/routes';
import {useFirmwareBadge} from '../shared/transfers/useFirmwareBadge';

interface TrackerLinksProps {
  /** Null for a tracker that was only heard by radio, and while monitoring, which is read-only. */
  device: Device | null;
  groundStationId: string | undefined;
  /** The track to offer for review. */
  trackId: string | null;
}

const useDeviceLinks = (device: Device | null): LinkTile[] => {
  const {navigate} = useNavigation<AppNavigation>();
  const firmwareBadge = useFirmwareBadge(device?.id);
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
      badge: firmwareBadge,
      onPress: () => navigate('Firmware', params),
    },
  ];
};

/** Empty until the track has been saved as a flight. */
const useReviewLinks = (trackId: string | null): LinkTile[] => {
  const {navigate} = useNavigation<AppNavigation>();
  const flightId = useAppSelector(
    state =>
      selectFlights(state).find(
        ({source}) => source.type === 'liveTrack' && source.trackId === trackId,
      )?.id,
  );
  return flightId === undefined
    ? []
    : [
        {
          icon: 'chart-bell-curve',
          label: 'Review flight',
          onPress: () => navigate('FlightReview', {flightId}),
        },
      ];
};

export const TrackerLinks = ({
  device,
  groundStationId,
  trackId,
}: TrackerLinksProps) => {
  const {navigate} = useNavigation<AppNavigation>();
  const deviceLinks = useDeviceLinks(device);
  const reviewLinks = useReviewLinks(trackId);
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
  const links = [...reviewLinks, ...stationLinks, ...deviceLinks];
  return links.length > 0 && <LinkTileRow links={links} />;
};
