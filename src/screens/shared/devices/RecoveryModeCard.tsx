import {useNavigation} from '@react-navigation/native';
import {Card, StateMessage} from '../../../components';
import type {Device} from '../../../domain/devices/device';
import type {AppNavigation} from '../../../navigation/routes';

export const RecoveryModeCard = ({device}: {device: Device}) => {
  const navigation = useNavigation<AppNavigation>();
  const consequence =
    device.kind === 'flightComputer'
      ? 'No channel can fire'
      : 'The radio is off';
  return (
    <Card>
      <StateMessage
        tone="caution"
        icon="lifebuoy"
        title="In recovery mode"
        message={`A firmware update was interrupted. ${consequence} until it is finished.`}
        action={{
          label: 'Finish the update',
          icon: 'update',
          onPress: () => navigation.navigate('Firmware', {deviceId: device.id}),
        }}
      />
    </Card>
  );
};
