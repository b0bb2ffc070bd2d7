import {Banner, ConfirmDialog} from '../../components';
import {selectLastSeenArming} from '../../core/flightComputer/arming.selectors';
import type {RootState} from '../../core/rootReducer';
import {selectOwnTrackers} from '../../core/tracking/tracking.selectors';
import type {Device} from '../../domain/devices/device';
import {isAirborne} from '../../domain/flightPhase';
import {useAppSelector} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';

export type RemovalAction = 'disconnect' | 'forget';

interface Props {
  device: Device;
  action: RemovalAction;
  onClose: () => void;
}

const ACTION_TEXTS = {
  disconnect: {
    verb: 'Disconnect',
    message:
      'It stays in My devices, and does not reconnect until you tap Connect.',
  },
  forget: {
    verb: 'Forget',
    message: 'Downloaded flights and last known positions stay on this phone.',
  },
};

const selectRemovalWarning = (
  state: RootState,
  device: Device,
): string | null => {
  if (
    selectLastSeenArming(state, device.id)?.channels.some(({armed}) => armed)
  ) {
    return 'It was armed when last seen. This does not disarm it.';
  }
  const isRocketAirborne = selectOwnTrackers(state).some(({track}) =>
    isAirborne(track.phase),
  );
  return device.kind === 'groundStation' && isRocketAirborne
    ? 'Your rocket was last heard in the air. No more positions will arrive through this ground station.'
    : null;
};

export const RemoveDeviceDialog = ({device, action, onClose}: Props) => {
  const {connections} = useServices();
  const warning = useAppSelector(state => selectRemovalWarning(state, device));
  const {verb, message} = ACTION_TEXTS[action];

  const removeDevice = () => {
    onClose();
    void (action === 'forget'
      ? connections.forgetDevice(device.id)
      : connections.disconnectDevice(device.id));
  };

  return (
    <ConfirmDialog
      isVisible
      isDestructive={action === 'forget'}
      title={`${verb} ${device.name}?`}
      message={message}
      confirmLabel={verb}
      onConfirm={removeDevice}
      onCancel={onClose}>
      {warning !== null && <Banner tone="danger" title={warning} />}
    </ConfirmDialog>
  );
};
