import {AppText, Card, PillButton, StatusPill} from '../../../components';
import {
  selectConfigBeforeUpdate,
  selectDeploymentConfig,
} from '../../../core/flightComputer/deployment.selectors';
import {diffDeploymentConfigs} from '../../../domain/flightComputer/diffDeploymentConfigs';
import {useAppSelector, useUnits} from '../../../hooks/storeHooks';
import {useServices} from '../../../hooks/useServices';
import {ConfigDifferenceList} from './ConfigDifferenceList';

/** Lists the deployment settings that a firmware update changed, until the user has reviewed them. */
export const UpdateChangesCard = ({deviceId}: {deviceId: string}) => {
  const {deployment} = useServices().flightComputer;
  const units = useUnits();
  const before = useAppSelector(state =>
    selectConfigBeforeUpdate(state, deviceId),
  );
  const after = useAppSelector(state =>
    selectDeploymentConfig(state, deviceId),
  );
  if (before === null || after === null) {
    return null;
  }
  return (
    <Card
      title="Changed by the update"
      titleRight={
        <StatusPill tone="danger" icon="alert-circle" label="No go" />
      }>
      <AppText color="textSecondary">
        The firmware update changed these deployment settings. Check them before
        you fly.
      </AppText>
      <ConfigDifferenceList
        differences={diffDeploymentConfigs(before, after, units)}
        beforeLabel="Before"
        afterLabel="Now"
      />
      <PillButton
        label="I have reviewed them"
        icon="check"
        variant="outline"
        onPress={() => deployment.markChangesReviewed(deviceId)}
      />
    </Card>
  );
};
