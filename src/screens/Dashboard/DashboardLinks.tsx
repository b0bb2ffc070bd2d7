import {useNavigation} from '@react-navigation/native';
import {LinkTileRow} from '../../components';
import type {AppNavigation} from '../../navigation/routes';
import {useFirmwareBadge} from '../shared/transfers/useFirmwareBadge';

const LINKS = [
  {icon: 'parachute', label: 'Deployment'},
  {icon: 'axis-arrow', label: 'Calibration'},
  {icon: 'chart-line', label: 'Recordings'},
  {icon: 'update', label: 'Firmware'},
] as const;

export const DashboardLinks = ({deviceId}: {deviceId: string}) => {
  const navigation = useNavigation<AppNavigation>();
  const firmwareBadge = useFirmwareBadge(deviceId);
  return (
    <LinkTileRow
      links={LINKS.map(({icon, label}) => ({
        icon,
        label,
        badge: label === 'Firmware' ? firmwareBadge : undefined,
        onPress: () => navigation.navigate(label, {deviceId}),
      }))}
    />
  );
};
