import {Banner, Card, ChecklistRow} from '../../../components';
import {selectDevice} from '../../../core/devices/devices.selectors';
import {selectClockSync} from '../../../core/radio/radio.selectors';
import {formatElapsedTime, formatTimeOfDay} from '../../../domain/format';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useServices} from '../../../hooks/useServices';

const BASIS_TEXTS = {
  automatic: 'which sets its time automatically',
  gps: 'which agrees with GPS time',
};

const describeDistrust = (clockErrorMs: number | null): string =>
  clockErrorMs === null
    ? 'This phone’s clock could not be checked against network or GPS time.'
    : `This phone’s clock is ${formatElapsedTime(Math.abs(clockErrorMs))} ${clockErrorMs > 0 ? 'ahead of' : 'behind'} GPS time.`;

/** The result of setting a connected ground station's clock. Renders nothing for other devices. */
export const ClockSyncNotice = ({deviceId}: {deviceId: string}) => {
  const {radio} = useServices();
  const sync = useAppSelector(state =>
    selectDevice(state, deviceId)?.kind === 'groundStation'
      ? selectClockSync(state, deviceId)
      : null,
  );

  switch (sync?.status) {
    case undefined:
      return null;
    case 'sending':
      return (
        <Card>
          <ChecklistRow
            tone="unknown"
            icon="clock-outline"
            label="Setting the clock"
          />
        </Card>
      );
    case 'synced':
      return (
        <Card>
          <ChecklistRow
            tone="good"
            icon="clock-check-outline"
            label="Clock synced"
            detail={`At ${formatTimeOfDay(sync.syncedAt)} from this phone, ${BASIS_TEXTS[sync.basis]}.`}
          />
        </Card>
      );
    case 'untrusted':
      return (
        <Banner
          tone="caution"
          icon="clock-alert-outline"
          title="Clock not synced"
          message={`${describeDistrust(sync.clockErrorMs)} Keep the ground station near the phone, and turn on automatic date and time in the phone’s settings.`}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="caution"
          icon="clock-alert-outline"
          title="Clock not synced"
          message={sync.failureMessage}
          action={{
            label: 'Try again',
            icon: 'refresh',
            onPress: () => radio.clockSynchronizer.retrySync(deviceId),
          }}
        />
      );
  }
};
