import {useEffect, useState} from 'react';
import {useServices} from '../../hooks/useServices';
import {getUserMessage} from '../../utils/errors';

type ReadState = {step: 'reading' | 'done'} | {step: 'failed'; message: string};

/** Reads the settings once, as soon as `canRead` holds. A later reconnect leaves the form mounted. */
export const useDeploymentRead = (deviceId: string, canRead: boolean) => {
  const {deployment} = useServices().flightComputer;
  const [readState, setReadState] = useState<ReadState>({step: 'reading'});
  const shouldRead = canRead && readState.step === 'reading';

  useEffect(() => {
    if (!shouldRead) {
      return;
    }
    let isActive = true;
    const finishRead = (result: ReadState) => isActive && setReadState(result);
    deployment.readConfig(deviceId).then(
      () => finishRead({step: 'done'}),
      error =>
        finishRead({
          step: 'failed',
          message: getUserMessage(
            error,
            'The device sent an unexpected answer.',
          ),
        }),
    );
    return () => {
      isActive = false;
    };
  }, [deployment, deviceId, shouldRead]);

  return {readState, retryRead: () => setReadState({step: 'reading'})};
};
