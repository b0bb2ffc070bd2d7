import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../useServices';

/**
 * Keeps the phone's position current while the calling screen is focused and
 * the app is in the foreground. `shouldPrompt` also asks for the permission.
 */
export const usePhonePositionWatch = ({
  shouldPrompt,
}: {
  shouldPrompt: boolean;
}): void => {
  const {phoneLocator} = useServices().recovery;
  useFocusEffect(
    useCallback(() => {
      if (shouldPrompt) {
        void phoneLocator.requestPermissionOnce();
      }
      return phoneLocator.retainPosition();
    }, [phoneLocator, shouldPrompt]),
  );
};
