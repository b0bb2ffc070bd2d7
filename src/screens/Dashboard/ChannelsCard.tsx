import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components';
import type {ChannelStatus} from '../../domain/flightComputer/channelStatus';
import type {DeploymentConfig} from '../../domain/flightComputer/deploymentConfig';
import type {UnitSystem} from '../../domain/settings';
import {SPACING} from '../../theme';
import {ChannelRow} from './ChannelRow';

interface ChannelsCardProps {
  statuses: ChannelStatus[];
  config: DeploymentConfig | null;
  units: UnitSystem;
  /** Shown above the rows. */
  children?: ReactNode;
}

export const ChannelsCard = ({
  statuses,
  config,
  units,
  children,
}: ChannelsCardProps) => (
  <Card style={styles.card}>
    {children}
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

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-around',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
