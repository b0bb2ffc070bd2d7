import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmDialog, PillButton, showToast} from '../../components';
import type {TrackerView} from '../../hooks/recovery/useTrackerView';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import type {AppNavigation} from '../../navigation/routes';
import {useIsNarrow} from '../shared/recovery/useIsNarrow';

interface MarkAsRecoveredButtonProps {
  view: TrackerView;
  variant: 'primary' | 'text';
}

export const MarkAsRecoveredButton = ({
  view: {tracker, name},
  variant,
}: MarkAsRecoveredButtonProps) => {
  const navigation = useNavigation<AppNavigation>();
  const isNarrow = useIsNarrow();
  const {tracking} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const markAsRecovered = useAsyncAction(async () => {
    setIsConfirming(false);
    await tracking.markAsRecovered(tracker.serial);
    showToast('good', `${name} recovered`);
    navigation.popToTop();
  }, 'It could not be marked as recovered. Try again.');

  return (
    <>
      <PillButton
        label={
          isNarrow && variant === 'primary' ? 'Recovered' : 'Mark as recovered'
        }
        accessibilityLabel="Mark as recovered"
        icon={variant === 'text' ? 'check-circle-outline' : undefined}
        variant={variant}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="flag-checkered"
        title={`Found ${name}?`}
        message={`This ends its track and removes its position from the home screen.${tracker.track.flight ? ' The flight stays in Recordings.' : ''}`}
        confirmLabel="Mark as recovered"
        cancelLabel="Keep looking"
        onConfirm={markAsRecovered.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};
