import {AppText, Card, TileRow, ValueTile} from '../../components';
import {selectDisplayTimeMs} from '../../core/clock.selectors';
import {selectDeviceStatus} from '../../core/devices/devices.selectors';
import {selectTunedChannel} from '../../core/radio/radio.selectors';
import {STATUS_STALE_AFTER_MS} from '../../domain/devices/deviceStatus';
import {
  createQuantity,
  formatCoordinates,
  formatQuantity,
  MISSING_QUANTITY,
} from '../../domain/format';
import {CHANNEL_PLAN_DETAILS} from '../../domain/radio/channelPlans';
import {getCurrentStationFix} from '../../domain/recovery/origin';
import {useAppSelector} from '../../hooks/storeHooks';
import {ConnectionPill} from '../shared/devices/ConnectionPill';
import {BatteryTile} from './BatteryTile';

export const GroundStationCard = ({deviceId}: {deviceId: string}) => {
  const nowMs = useAppSelector(selectDisplayTimeMs);
  const status = useAppSelector(state => selectDeviceStatus(state, deviceId));
  const channel = useAppSelector(state => selectTunedChannel(state, deviceId));
  const statusAgeMs = status ? nowMs - status.sentAtMs : 0;
  const ageMs = statusAgeMs > STATUS_STALE_AFTER_MS ? statusAgeMs : null;
  // The fix as the station last reported it; `ageMs` marks an old report.
  const fix = status && getCurrentStationFix(status, 0);

  return (
    <Card
      title="Ground station"
      titleRight={<ConnectionPill deviceId={deviceId} />}>
      <TileRow>
        <ValueTile
          label={
            channel
              ? `${CHANNEL_PLAN_DETAILS[channel.plan].label} channel`
              : 'Channel'
          }
          quantity={formatQuantity(channel?.channel ?? null)}
        />
        <ValueTile
          label="GPS fix"
          quantity={
            status ? createQuantity(fix ? 'Yes' : 'None') : MISSING_QUANTITY
          }
          tone={status && !fix ? 'caution' : undefined}
          ageMs={ageMs}
        />
        <BatteryTile
          deviceId={deviceId}
          batteryV={status?.batteryV ?? null}
          ageMs={ageMs}
        />
      </TileRow>
      {status && ageMs === null && (
        <AppText variant="caption" color="textSecondary" align="center">
          {fix
            ? `At ${formatCoordinates(fix)}`
            : 'Without a current fix it is left off the map.'}
        </AppText>
      )}
    </Card>
  );
};
