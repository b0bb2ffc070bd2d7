import {Fragment} from 'react';
import {
  ButtonRow,
  Card,
  Divider,
  Icon,
  IconButton,
  ListRow,
  PillButton,
  ScreenLayout,
  StateMessage,
} from '../../components';
import {
  selectBluetoothProblem,
  selectDevices,
} from '../../core/devices/devices.selectors';
import {useAppSelector} from '../../hooks/storeHooks';
import type {ScreenProps} from '../../navigation/routes';
import {BatteryTypePrompt} from '../shared/devices/BatteryTypePrompt';
import {BluetoothExplainer} from '../shared/devices/BluetoothExplainer';
import {getDeviceRouteName} from '../shared/devices/getDeviceRouteName';
import {LastKnownPositionCards} from '../shared/recovery/LastKnownPositionCards';
import {DeviceRow} from './DeviceRow';
import {StorageNotices} from './StorageNotices';

export const DevicesScreen = ({navigation}: ScreenProps<'Devices'>) => {
  const devices = useAppSelector(selectDevices);
  const problem = useAppSelector(selectBluetoothProblem);

  return (
    <ScreenLayout
      title="Downrange"
      headerLeft={<Icon name="rocket-launch" size={28} color="accent" />}
      headerRight={
        <IconButton
          variant="header"
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <ButtonRow>
          <PillButton
            variant="outline"
            icon="chart-line"
            label="Recordings"
            onPress={() => navigation.navigate('Recordings')}
          />
          <PillButton
            icon="radar"
            label="Scan"
            onPress={() => navigation.navigate('Scan')}
          />
        </ButtonRow>
      }>
      <StorageNotices />
      <LastKnownPositionCards />
      {problem !== null && <BluetoothExplainer problem={problem} />}
      {problem === null && devices.length === 0 && (
        <Card title="My devices">
          <StateMessage
            icon="rocket-launch-outline"
            title="No devices yet — power one on and tap Scan."
            message="Downrange works with flight computers, GPS trackers and ground stations. It needs no account and no signal."
          />
        </Card>
      )}
      {devices.length > 0 && (
        <Card title="My devices">
          {devices.map((device, index) => (
            <Fragment key={device.id}>
              {index > 0 && <Divider />}
              <DeviceRow
                device={device}
                onOpen={() =>
                  navigation.navigate(getDeviceRouteName(device.kind), {
                    deviceId: device.id,
                  })
                }
              />
            </Fragment>
          ))}
        </Card>
      )}
      {devices.map(({id}) => (
        <BatteryTypePrompt key={id} deviceId={id} />
      ))}
      <Card>
        <ListRow
          title="Go to coordinates"
          subtitle="Walk to a shared position"
          left={
            <Icon name="map-marker-radius-outline" size={28} color="action" />
          }
          right={<Icon name="chevron-right" color="textSecondary" />}
          onPress={() => navigation.navigate('EnterTarget')}
        />
      </Card>
    </ScreenLayout>
  );
};
