import {useEffect, useRef} from 'react';
import {AppText, Card, PillButton, ProgressBar} from '../../components';
import {selectDisplayTimeMs} from '../../core/clock.selectors';
import {
  selectChannelScan,
  selectIsRocketAirborne,
  selectMonitoring,
} from '../../core/radio/radio.selectors';
import type {RootState} from '../../core/rootReducer';
import type {Device} from '../../domain/devices/device';
import {formatCount} from '../../domain/format';
import type {ChannelPlan} from '../../domain/radio/channelPlans';
import {getScanTotals} from '../../domain/radio/channelScan';
import {useAppSelector} from '../../hooks/storeHooks';
import {useChannelScan, useScanAgeText} from '../shared/radio/useChannelScan';

const MAX_SCAN_AGE_MS = 5 * 60_000;

interface Props {
  groundStation: Device;
  plan: ChannelPlan;
  canScanOnOpen: boolean;
}

const selectShouldScanOnOpen = (state: RootState): boolean => {
  const scanAgeMs =
    selectDisplayTimeMs(state) -
    (selectChannelScan(state)?.startedAtMs ?? -Infinity);
  return (
    scanAgeMs > MAX_SCAN_AGE_MS &&
    selectMonitoring(state) === null &&
    !selectIsRocketAirborne(state)
  );
};

/** Scans when it appears, unless a recent scan exists or the ground station is needed for tracking. */
export const ScanStatusCard = ({groundStation, plan, canScanOnOpen}: Props) => {
  const scan = useAppSelector(selectChannelScan);
  const ageText = useScanAgeText();
  const {isRunning, startScan, cancelScan, dialog} = useChannelScan(
    groundStation.id,
    plan,
  );
  const isScanDue = useRef(
    useAppSelector(selectShouldScanOnOpen) && canScanOnOpen,
  );
  useEffect(() => {
    if (isScanDue.current) {
      isScanDue.current = false;
      startScan();
    }
  });

  const totals = scan && getScanTotals(scan);
  const describeScan = (): string => {
    if (totals === null) {
      return `Scan with ${groundStation.name} to see which channels are in use.`;
    }
    const heardText = `${formatCount(totals.activeCount, 'tracker')} heard on ${formatCount(totals.scannedCount, 'scanned channel')}`;
    return isRunning
      ? `${heardText}.`
      : (scan?.failureMessage ?? `${heardText}, ${ageText}.`);
  };

  return (
    <Card title={isRunning ? 'Looking for free channels' : 'Channel scan'}>
      {isRunning && totals && (
        <ProgressBar
          label="Scan progress"
          progress={totals.scannedCount / totals.channelCount}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {describeScan()}
      </AppText>
      {isRunning ? (
        <PillButton
          variant="outline"
          icon="close"
          label="Cancel scan"
          onPress={cancelScan}
        />
      ) : (
        <PillButton
          variant="outline"
          icon="radar"
          label={scan ? 'Scan again' : 'Scan channels'}
          onPress={startScan}
        />
      )}
      {dialog}
    </Card>
  );
};
