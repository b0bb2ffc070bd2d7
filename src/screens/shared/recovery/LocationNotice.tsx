import {Banner, type ButtonAction, StateMessage} from '../../../components';
import {selectLocationStatus} from '../../../core/recovery/origin.selectors';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../hooks/useServices';

const NOTICES = {
  notAsked: {
    tone: 'info',
    icon: 'map-marker-question-outline',
    title: 'Where are you?',
    message: 'Allow location to see the distance and direction from you.',
  },
  denied: {
    tone: 'caution',
    icon: 'map-marker-off-outline',
    title: 'Location is not allowed',
    message: 'Allow it in Settings to see the distance and direction.',
  },
  unavailable: {
    tone: 'caution',
    icon: 'crosshairs-off',
    title: 'Your phone has no position',
    message: 'Check that location is on, and stand under open sky.',
  },
  searching: {
    tone: 'info',
    icon: 'crosshairs-question',
    title: 'Finding your position',
    message: 'This is quickest under open sky.',
  },
} as const;

/** Says why the phone's position is unknown and offers the fix. Renders nothing once it is known. */
export const LocationNotice = ({variant}: {variant: 'banner' | 'page'}) => {
  const status = useAppSelector(selectLocationStatus);
  const {adapters, recovery} = useServices();
  const resolve = useAsyncAction(
    () =>
      status === 'notAsked'
        ? recovery.phoneLocator.requestPermission()
        : adapters.permissions.openSettings(
            status === 'denied' ? 'app' : 'location',
          ),
    'Settings could not be opened.',
  );
  if (status === 'located') {
    return null;
  }
  const isSearching = status === 'searching';
  const action: ButtonAction | undefined = isSearching
    ? undefined
    : {
        label: status === 'notAsked' ? 'Allow location' : 'Open Settings',
        onPress: resolve.run,
      };
  return variant === 'banner' ? (
    <Banner {...NOTICES[status]} action={action} />
  ) : (
    <StateMessage
      {...NOTICES[status]}
      action={action}
      isLoading={isSearching}
    />
  );
};
