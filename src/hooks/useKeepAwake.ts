import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from './useServices';

/** Keeps the display awake while the calling screen is focused. */
export const useKeepAwake = (): void => {
  const {displayWakeLock} = useServices().background;
  useFocusEffect(
    useCallback(() => displayWakeLock.acquire(), [displayWakeLock]),
  );
};
