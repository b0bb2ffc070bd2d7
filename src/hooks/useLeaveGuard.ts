import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';

/** Holds back navigation away from the screen. Spread the result into a ConfirmDialog. */
export const useLeaveGuard = (shouldConfirm: boolean) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(shouldConfirm, ({data}) => setBlockedAction(data.action));

  return {
    isVisible: blockedAction !== null,
    onCancel: () => setBlockedAction(null),
    onConfirm: () => {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
  };
};
