import {useState} from 'react';
import {Banner} from '../../components';
import {selectHasUnsavedPackets} from '../../core/tracking/tracking.selectors';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';

export const StorageNotices = () => {
  const {saveState} = useServices();
  const {unreadableSlices, hasUnsavedChanges} = useAppSelector(
    state => state.storageHealth,
  );
  const hasUnsavedPackets = useAppSelector(selectHasUnsavedPackets);
  const [isDismissed, setIsDismissed] = useState(false);
  const retrySave = useAsyncAction(
    saveState,
    'The phone is still out of space.',
  );

  return (
    <>
      {unreadableSlices.length > 0 && !isDismissed && (
        <Banner
          tone="caution"
          icon="database-alert"
          title="Some saved data could not be read"
          message="It is kept on this phone and was not overwritten. Check your devices and settings before you fly."
          onDismiss={() => setIsDismissed(true)}
        />
      )}
      {(hasUnsavedChanges || hasUnsavedPackets) && (
        <Banner
          tone="danger"
          icon="content-save-alert"
          title="Changes are not being saved"
          message="The phone may be out of space. Free some, and keep Downrange open until this message is gone."
          action={{label: 'Try again', onPress: retrySave.run}}
        />
      )}
    </>
  );
};
