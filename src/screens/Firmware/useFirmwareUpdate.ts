import {useState} from 'react';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import {getUserMessage} from '../../utils/errors';

const FALLBACK_MESSAGE = 'The update could not be started.';

/** Starts or resumes the update, and keeps the reason of a refusal until the next try. */
export const useFirmwareUpdate = (deviceId: string) => {
  const {updater} = useServices().transfers;
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const {run, isBusy} = useAsyncAction(() => {
    setRefusalMessage(null);
    return updater
      .updateFirmware(deviceId)
      .catch(error =>
        setRefusalMessage(getUserMessage(error, FALLBACK_MESSAGE)),
      );
  }, FALLBACK_MESSAGE);
  return {startUpdate: run, isBusy, refusalMessage};
};
