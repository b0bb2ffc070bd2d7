import {StyleSheet} from 'react-native';
import {Card, useChangeAnnouncement} from '../../components';
import {selectChannelStatuses} from '../../core/flightComputer/arming.selectors';
import {selectDeploymentConfig} from '../../core/flightComputer/deployment.selectors';
import {selectFreshSample} from '../../core/flightComputer/liveSamples.selectors';
import {useAppSelector, useUnits} from '../../hooks/storeHooks';
import {SPACING} from '../../theme';
import {ArmedStatusPill} from '../shared/flightComputer/ArmedStatusPill';
import {ChannelRow} from './ChannelRow';
import {describeChannelStatuses} from './describeChannelStatuses';

export const ChannelsCard = ({deviceId}: {deviceId: string}) => {
  const units = useUnits();
  const config = useAppSelector(state =>
    selectDeploymentConfig(state, deviceId),
  );
  const statuses = useAppSelector(state =>
    selectChannelStatuses(state, deviceId),
  );
  const isLive = useAppSelector(
    state => selectFreshSample(state, deviceId) !== null,
  );
  useChangeAnnouncement(describeChannelStatuses(statuses));

  return (
    <Card style={styles.card}>
      {!isLive && <ArmedStatusPill deviceId={deviceId} />}
      {statuses.map(status => (
        <ChannelRow
          key={status.index}
          status={status}
          deployment={config?.channels[status.index - 1] ?? null}
          units={units}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-around',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
