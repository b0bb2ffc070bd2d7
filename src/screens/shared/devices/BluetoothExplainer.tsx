import {useNavigation} from '@react-navigation/native';
import {Card, StateMessage} from '../../../components';
import type {BluetoothProblem} from '../../../domain/devices/bluetoothAvailability';
import type {AppNavigation} from '../../../navigation/routes';
import {BLUETOOTH_PROBLEMS} from './bluetoothProblems';
import {useBluetoothRemedy} from './useBluetoothRemedy';

export const BluetoothExplainer = ({problem}: {problem: BluetoothProblem}) => {
  const navigation = useNavigation<AppNavigation>();
  const remedy = useBluetoothRemedy(problem);
  const {icon, title, message} = BLUETOOTH_PROBLEMS[problem];
  return (
    <Card>
      <StateMessage
        tone="caution"
        icon={icon}
        title={title}
        message={message}
        action={
          remedy ?? {
            label: 'Review flights',
            onPress: () => navigation.navigate('Recordings'),
          }
        }
      />
    </Card>
  );
};
