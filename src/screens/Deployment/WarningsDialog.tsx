import {ChecklistRow, ConfirmDialog} from '../../components';
import type {DeploymentConfig} from '../../domain/flightComputer/deploymentConfig';
import {getDeploymentWarnings} from '../../domain/flightComputer/getDeploymentWarnings';
import type {UnitSystem} from '../../domain/settings';

interface WarningsDialogProps {
  config: DeploymentConfig;
  units: UnitSystem;
  onConfirm: () => void;
  onCancel: () => void;
}

export const WarningsDialog = ({
  config,
  units,
  ...handlers
}: WarningsDialogProps) => (
  <ConfirmDialog
    {...handlers}
    isVisible
    title="Save these unusual settings?"
    cancelLabel="Keep editing"
    confirmLabel="Save anyway">
    {getDeploymentWarnings(config, units).map(({title, reason}) => (
      <ChecklistRow key={title} tone="caution" label={title} detail={reason} />
    ))}
  </ConfirmDialog>
);
