import {useNavigation} from '@react-navigation/native';
import {PillButton} from '../../../components';
import type {AppNavigation} from '../../../navigation/routes';
import {useIsNarrow} from './useIsNarrow';

export const SharePositionButton = ({
  trackerSerial,
}: {
  trackerSerial?: number;
}) => {
  const navigation = useNavigation<AppNavigation>();
  return (
    <PillButton
      label={useIsNarrow() ? 'Share' : 'Share position'}
      accessibilityLabel="Share position"
      icon="share-variant"
      variant="outline"
      onPress={() => navigation.navigate('SharePosition', {trackerSerial})}
    />
  );
};
