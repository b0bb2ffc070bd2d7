import {Card, TileRow, ValueTile} from '../../components';
import {getDeviceId} from '../../domain/devices/device';
import {createQuantity, formatQuantity} from '../../domain/format';
import {isPacketFresh} from '../../domain/tracking/trackerState';
import type {TrackerView} from '../../hooks/recovery/useTrackerView';
import {BatteryTile} from './BatteryTile';

const FIX_LABELS = {none: 'None', '2d': '2D', '3d': '3D'};

export const TrackerHealthCard = ({
  view: {tracker, nowMs},
}: {
  view: TrackerView;
}) => {
  const {fix, satelliteCount, batteryV} = tracker.lastPacket;
  const ageMs = isPacketFresh(tracker, nowMs)
    ? null
    : nowMs - tracker.lastPacketAtMs;
  return (
    <Card>
      <TileRow>
        <ValueTile
          label="GPS fix"
          quantity={createQuantity(FIX_LABELS[fix])}
          tone={fix === '3d' ? undefined : 'caution'}
          ageMs={ageMs}
        />
        <ValueTile
          label="Satellites"
          quantity={formatQuantity(satelliteCount)}
          ageMs={ageMs}
        />
        <BatteryTile
          deviceId={getDeviceId({kind: 'tracker', serial: tracker.serial})}
          batteryV={batteryV}
          ageMs={ageMs}
        />
      </TileRow>
    </Card>
  );
};
