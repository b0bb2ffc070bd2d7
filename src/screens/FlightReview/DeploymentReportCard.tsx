import {Fragment} from 'react';
import {
  Card,
  Divider,
  ListRow,
  StatusPill,
  TileRow,
  ValueTile,
} from '../../components';
import {
  describeAbort,
  describeChannel,
} from '../../domain/flightComputer/describeDeployment';
import {
  type ChargeFiring,
  getDeploymentReport,
} from '../../domain/flights/deploymentReport';
import type {CompleteFlight} from '../../domain/flights/flight';
import {formatHeight, formatSeconds, formatSpeed} from '../../domain/format';
import type {UnitSystem} from '../../domain/settings';
import {FootNote} from '../shared/review/FootNote';

interface DeploymentReportCardProps {
  flight: CompleteFlight;
  units: UnitSystem;
}

const FiringTiles = ({
  firing,
  units,
}: {
  firing: ChargeFiring;
  units: UnitSystem;
}) => {
  const renderRate = (rateMps: number | null, moment: string) => (
    <ValueTile
      label={`${rateMps !== null && rateMps < 0 ? 'Climb' : 'Descent'} ${moment}`}
      quantity={formatSpeed(rateMps === null ? null : Math.abs(rateMps), units)}
    />
  );
  return (
    <TileRow>
      <ValueTile
        label="Above pad"
        quantity={formatHeight(firing.heightM, units)}
      />
      {renderRate(firing.descentRateBeforeMps, 'before')}
      {renderRate(firing.descentRateAfterMps, 'after')}
    </TileRow>
  );
};

/** The settings that flew, and what each charge did. */
export const DeploymentReportCard = ({
  flight,
  units,
}: DeploymentReportCardProps) => {
  const config = flight.deploymentConfigSnapshot;
  const hasAborted = flight.eventList.some(({name}) => name === 'abort');
  return (
    <Card title="Deployment report">
      {getDeploymentReport(flight).map(({channelIndex, setting, firing}) => (
        <Fragment key={channelIndex}>
          <ListRow
            title={`Channel ${channelIndex}`}
            subtitle={setting ? describeChannel(setting, units) : undefined}>
            {firing ? (
              <StatusPill
                tone="info"
                icon="flash"
                label={`Fired at ${formatSeconds(firing.timeMs).text}`}
              />
            ) : (
              <StatusPill
                tone="caution"
                icon="flash-off"
                label="Did not fire"
              />
            )}
          </ListRow>
          {firing && <FiringTiles firing={firing} units={units} />}
          <Divider />
        </Fragment>
      ))}
      {config && (
        <ListRow title="Abort on tilt" subtitle={describeAbort(config)}>
          {hasAborted && (
            <StatusPill tone="danger" icon="alert-octagon" label="Triggered" />
          )}
        </ListRow>
      )}
      <FootNote
        text={
          config
            ? 'These are the settings that flew. Channels that are not listed were off.'
            : 'This recording does not hold the deployment settings that flew.'
        }
      />
    </Card>
  );
};
