import {useCallback, useState} from 'react';
import {ConfirmDialog} from '../../../components';
import {selectIsRocketAirborne} from '../../../core/radio/radio.selectors';
import {useServices} from '../../../hooks/useServices';

interface GuardedAction {
  /** The verb on the button, such as "Scan". */
  label: string;
  run: () => void;
}

/** Asks before the ground station leaves the user's channel while their rocket is in the air. Render `dialog`. */
export const useAirborneGuard = () => {
  const {store} = useServices();
  const [pendingAction, setPendingAction] = useState<GuardedAction | null>(
    null,
  );

  const runGuarded = useCallback(
    (action: GuardedAction) => {
      if (selectIsRocketAirborne(store.getState())) {
        setPendingAction(action);
      } else {
        action.run();
      }
    },
    [store],
  );

  const dialog = pendingAction && (
    <ConfirmDialog
      isVisible
      isDestructive
      icon="rocket-launch"
      title="Your rocket is in the air"
      message="The ground station has to leave your channel for this. You could miss the last position before it lands."
      cancelLabel="Keep tracking"
      confirmLabel={`${pendingAction.label} anyway`}
      onCancel={() => setPendingAction(null)}
      onConfirm={() => {
        setPendingAction(null);
        pendingAction.run();
      }}
    />
  );
  return {runGuarded, dialog};
};
