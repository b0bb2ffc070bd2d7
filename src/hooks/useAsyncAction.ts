import {useRef, useState} from 'react';
import {showToast} from '../components';
import {getUserMessage} from '../utils/errors';

/** Runs `action` one call at a time and shows a failure as a toast. */
export const useAsyncAction = <Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  fallbackErrorMessage: string,
) => {
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isRunning = useRef(false);

  const runOnce = async (args: Args): Promise<void> => {
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      showToast('danger', getUserMessage(error, fallbackErrorMessage));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  };

  const run = (...args: Args): void => {
    if (!isRunning.current) {
      void runOnce(args);
    }
  };

  return {run, isBusy};
};
