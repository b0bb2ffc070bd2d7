import {useNavigation} from '@react-navigation/native';
import {Card, StateMessage} from '../../../components';
import type {AppNavigation} from '../../../navigation/routes';

export const NoPositionCard = ({trackerSerial}: {trackerSerial?: number}) => {
  const navigation = useNavigation<AppNavigation>();
  return (
    <Card>
      <StateMessage
        icon="satellite-variant"
        title="No position yet"
        message="It appears when your tracker has a GPS fix and is heard. If someone else has the position, enter it here."
        action={{
          label: 'Enter coordinates',
          icon: 'flag-outline',
          onPress: () => navigation.navigate('EnterTarget', {trackerSerial}),
        }}
      />
    </Card>
  );
};
