import {useIsFocused} from '@react-navigation/native';
import {ConfirmDialog} from '../../../components';
import {selectIsChargeWarningDue} from '../../../core/recovery/recovery.selectors';
import {chargeWarningDismissed} from '../../../core/recovery/recovery.slice';
import type {TrackerState} from '../../../domain/tracking/trackerState';
import {useAppDispatch, useAppSelector} from '../../../hooks/storeHooks';

/** Opens once per flight, on the approach to the rocket. */
export const LiveChargesDialog = ({tracker}: {tracker: TrackerState}) => {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isDue = useAppSelector(state =>
    selectIsChargeWarningDue(state, tracker),
  );
  const {serial: trackerSerial, trackId} = tracker;
  return (
    trackId !== null && (
      <ConfirmDialog
        isVisible={isDue && isFocused}
        icon="alert"
        isDestructive
        title="Charges may still be live"
        message="An unfired charge can go off when the rocket is moved. Approach from the side, keep clear of both ends, and switch the flight computer off before you pick it up."
        cancelLabel="Got it"
        onCancel={() =>
          dispatch(chargeWarningDismissed({trackerSerial, trackId}))
        }
      />
    )
  );
};
