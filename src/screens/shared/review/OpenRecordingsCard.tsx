import {useNavigation} from '@react-navigation/native';
import {Card, type IconName, StateMessage} from '../../../components';
import type {AppNavigation} from '../../../navigation/routes';

interface OpenRecordingsCardProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Says why there is nothing to review, and leads to Recordings. */
export const OpenRecordingsCard = (props: OpenRecordingsCardProps) => {
  const navigation = useNavigation<AppNavigation>();
  return (
    <Card>
      <StateMessage
        {...props}
        action={{
          label: 'Open Recordings',
          onPress: () => navigation.popTo('Recordings'),
        }}
      />
    </Card>
  );
};
