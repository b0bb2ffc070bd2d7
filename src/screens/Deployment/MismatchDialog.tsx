import {ConfirmDialog} from '../../components';
import {diffDeploymentConfigs} from '../../domain/flightComputer/diffDeploymentConfigs';
import type {UnitSystem} from '../../domain/settings';
import type {ConfigWriteResult} from '../../services/flightComputer/DeploymentService';
import {ConfigDifferenceList} from '../shared/flightComputer/ConfigDifferenceList';

interface MismatchDialogProps {
  result: ConfigWriteResult;
  units: UnitSystem;
  onClose: () => void;
}

export const MismatchDialog = ({
  result: {sentConfig, deviceConfig},
  units,
  onClose,
}: MismatchDialogProps) => (
  <ConfirmDialog
    isVisible
    isDestructive
    icon="alert-octagon"
    title="Settings do not match"
    message="The device read back different values than were sent. The form now shows what it holds. Do not fly until they are right."
    cancelLabel="Review settings"
    onCancel={onClose}>
    <ConfigDifferenceList
      differences={diffDeploymentConfigs(sentConfig, deviceConfig, units)}
      beforeLabel="Sent"
      afterLabel="On the device"
    />
  </ConfirmDialog>
);
