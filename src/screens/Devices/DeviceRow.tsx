import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionMenu, ConfirmDialog, IconAvatar, ListRow} from '../../components';
import {describeDevice, type Device} from '../../domain/devices/device';
import {useServices} from '../../hooks/useServices';
import {BatteryTypeOptions} from '../shared/devices/BatteryTypeOptions';
import {DEVICE_KIND_ICONS} from '../shared/devices/deviceIcons';
import {DeviceStatusLine} from './DeviceStatusLine';
import {RemoveDeviceDialog, type RemovalAction} from './RemoveDeviceDialog';

interface Props {
  device: Device;
  onOpen: () => void;
}

export const DeviceRow = ({device, onOpen}: Props) => {
  const {autoConnector} = useServices();
  const [dialog, setDialog] = useState<RemovalAction | 'batteryType' | null>(
    null,
  );
  const closeDialog = () => setDialog(null);

  const connectionItem = device.shouldAutoConnect
    ? ({
        label: 'Disconnect',
        icon: 'bluetooth-off',
        onPress: () => setDialog('disconnect'),
      } as const)
    : ({
        label: 'Connect',
        icon: 'bluetooth-connect',
        onPress: () => autoConnector.reconnectDevice(device.id),
      } as const);
  const batteryItem = {
    label: 'Battery type',
    icon: 'battery',
    onPress: () => setDialog('batteryType'),
  } as const;

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={device.name}
          subtitle={describeDevice(device)}
          left={<IconAvatar icon={DEVICE_KIND_ICONS[device.kind]} />}
          onPress={onOpen}>
          <DeviceStatusLine device={device} />
        </ListRow>
      </View>
      <ActionMenu
        label={`Options for ${device.name}`}
        items={[
          connectionItem,
          ...(device.batteryType === null ? [] : [batteryItem]),
          {
            label: 'Forget',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setDialog('forget'),
          },
        ]}
      />
      {(dialog === 'forget' || dialog === 'disconnect') && (
        <RemoveDeviceDialog
          device={device}
          action={dialog}
          onClose={closeDialog}
        />
      )}
      <ConfirmDialog
        isVisible={dialog === 'batteryType'}
        title={`Battery in ${device.name}`}
        cancelLabel="Done"
        onCancel={closeDialog}>
        <BatteryTypeOptions
          device={device}
          batteryTypes={['oneCell', 'twoCell', 'nineVolt']}
        />
      </ConfirmDialog>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -12},
  summary: {flex: 1},
});
