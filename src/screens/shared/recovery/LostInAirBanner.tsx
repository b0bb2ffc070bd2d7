import {Banner, type ButtonAction} from '../../../components';
import {formatDistance, formatHeight} from '../../../domain/format';
import type {TrackerView} from '../../../hooks/recovery/useTrackerView';
import {useUnits} from '../../../hooks/storeHooks';

interface LostInAirBannerProps {
  view: TrackerView;
  action?: ButtonAction;
}

export const LostInAirBanner = ({view, action}: LostInAirBannerProps) => {
  const units = useUnits();
  const {isLostInAir, heightM, heightLabel} = view.readout;
  const {prediction} = view.tracker.track;
  return (
    isLostInAir &&
    !view.isRecovered && (
      <Banner
        tone="caution"
        icon="parachute-outline"
        title={`Last seen ${formatHeight(heightM, units).text} ${heightLabel.toLowerCase()}`}
        message={
          prediction
            ? `Walk to the predicted landing and search within ${formatDistance(prediction.radiusM, units).text}.`
            : 'Take the ground station toward that position. The signal often returns as you get closer.'
        }
        action={action}
      />
    )
  );
};
