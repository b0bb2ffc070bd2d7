import {AppText, Card, CheckboxRow} from '../../components';
import type {RocketDevice} from '../../core/readiness/readiness.selectors';
import {DEVICE_KIND_LABELS} from '../../domain/devices/device';

interface Props {
  devices: RocketDevice[];
  onChange: (deviceId: string, isInRocket: boolean) => void;
}

export const RocketDevicesCard = ({devices, onChange}: Props) => (
  <Card title="In this rocket">
    <AppText variant="caption" color="textSecondary">
      {devices.length > 0
        ? 'Only ticked devices count toward the verdict.'
        : 'Add a flight computer or tracker with Scan, or switch a tracker on near the ground station.'}
    </AppText>
    {devices.map(({id, name, kind, serial, isInRocket}) => (
      <CheckboxRow
        key={id}
        label={name}
        description={`${DEVICE_KIND_LABELS[kind]} · #${serial}`}
        value={isInRocket}
        onChange={value => onChange(id, value)}
      />
    ))}
  </Card>
);
