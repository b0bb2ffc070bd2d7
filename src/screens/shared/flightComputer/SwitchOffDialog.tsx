import {ConfirmDialog, useDoubleTapGuard} from '../../../components';

interface SwitchOffDialogProps {
  deviceName: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export const SwitchOffDialog = ({
  deviceName,
  ...handlers
}: SwitchOffDialogProps) => (
  <ConfirmDialog
    {...handlers}
    isVisible
    icon="power"
    title={`Is ${deviceName} switched off?`}
    message="Its charges stay live for as long as it has power. The alert returns if the device is heard again and is still armed."
    confirmLabel="It is off"
    isConfirmDisabled={useDoubleTapGuard()}
  />
);
