import {ConfirmDialog} from '../../../components';
import {selectIsChargeWarningDue} from '../../../core/recovery/recovery.selectors';
import {chargeWarningDismissed} from '../../../core/recovery/recovery.slice';
import type {TrackerState} from '../../../domain/tracking/trackerState';
import {useAppDispatch, useAppSelector} from '../../../hooks/storeHooks';
import {LIVE_CHARGES_WARNING} from './liveChargesWarning';

/** Opens once per flight, on the approach to the rocket. */
export const LiveChargesDialog = ({tracker}: {tracker: TrackerState}) => {
  const dispatch = useAppDispatch();
  const isDue = useAppSelector(state =>
    selectIsChargeWarningDue(state, tracker),
  );
  const {serial: trackerSerial, trackId} = tracker;
  return (
    trackId !== null && (
      <ConfirmDialog
        isVisible={isDue}
        icon="alert"
        isDestructive
        {...LIVE_CHARGES_WARNING}
        cancelLabel="Got it"
        onCancel={() =>
          dispatch(chargeWarningDismissed({trackerSerial, trackId}))
        }
      />
    )
  );
};
