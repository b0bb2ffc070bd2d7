import {useEffect, useState} from 'react';
import {selectIsConnected} from '../../core/devices/devices.selectors';
import {selectTrackerOptions} from '../../core/radio/radio.selectors';
import {useAppSelector} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {getUserMessage} from '../../utils/errors';

/** Reads the options whenever the tracker is connected and they are unknown. */
export const useTrackerOptions = (deviceId: string) => {
  const {optionsEditor} = useServices().radio;
  const isConnected = useAppSelector(state =>
    selectIsConnected(state, deviceId),
  );
  const options = useAppSelector(state =>
    selectTrackerOptions(state, deviceId),
  );
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const shouldRead = isConnected && options === null && failureMessage === null;

  useEffect(() => {
    if (shouldRead) {
      optionsEditor
        .readOptions(deviceId)
        .catch((error: unknown) =>
          setFailureMessage(getUserMessage(error, 'Try again.')),
        );
    }
  }, [deviceId, optionsEditor, shouldRead]);

  return {
    isConnected,
    options,
    failureMessage,
    retryRead: () => setFailureMessage(null),
  };
};
