import {Banner} from '../../components';
import {formatDistance} from '../../domain/format';
import {useUnits} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';

export const NoCompassNotice = ({isWalking}: {isWalking: boolean}) =>
  isWalking ? (
    <Banner
      tone="info"
      icon="walk"
      title="Steering by your walk"
      message="Hold the phone straight ahead and keep moving."
    />
  ) : (
    <Banner
      tone="info"
      icon="compass-off-outline"
      title="No compass"
      message="North is up on the dial. Start walking to get an arrow."
    />
  );

export const CoarsePositionNotice = ({errorM}: {errorM: number}) => {
  const {permissions} = useServices().adapters;
  const error = formatDistance(errorM, useUnits());
  const openSettings = useAsyncAction(
    () => permissions.openSettings('app'),
    'Settings could not be opened.',
  );
  return (
    <Banner
      tone="caution"
      icon="crosshairs-question"
      title="Your position is rough"
      message={`It may be off by ${error.text}. Allow precise location, and stand under open sky.`}
      action={{label: 'Open Settings', onPress: openSettings.run}}
    />
  );
};
