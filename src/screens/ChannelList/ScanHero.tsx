import sumBy from 'lodash/sumBy';
import type {ReactNode} from 'react';
import {
  AppText,
  Banner,
  Hero,
  RingGauge,
  useChangeAnnouncement,
} from '../../components';
import {formatCount, formatList, formatQuantity} from '../../domain/format';
import {
  CHANNEL_PLAN_DETAILS,
  type ChannelPlan,
} from '../../domain/radio/channelPlans';
import {type ChannelScan, getScanTotals} from '../../domain/radio/channelScan';
import {useScanAgeText} from '../shared/radio/useChannelScan';

interface Props {
  scan: ChannelScan | null;
  plans: readonly ChannelPlan[];
  children: ReactNode;
}

const STATUS_LABELS = {
  running: 'Scanning',
  complete: 'Scanned',
  cancelled: 'Cancelled',
  failed: 'Stopped',
};

const describeScan = (scan: ChannelScan): string => {
  if (scan.status === 'running') {
    return 'Your own tracker is not heard until the scan ends.';
  }
  const counts = scan.plans
    .filter(({activities}) => activities.length > 0)
    .map(
      ({plan, activities}) =>
        `${activities.length} on ${CHANNEL_PLAN_DETAILS[plan].label}`,
    );
  return counts.length === 0
    ? 'No trackers heard.'
    : `Heard ${formatList(counts)}.`;
};

const ScanResultHero = ({
  scan,
  children,
}: {
  scan: ChannelScan;
  children: ReactNode;
}) => {
  const {channelCount, scannedCount, activeCount} = getScanTotals(scan);
  const ageText = useScanAgeText();
  const isRunning = scan.status === 'running';
  const progress = scannedCount / channelCount;
  useChangeAnnouncement(
    isRunning
      ? 'Scanning'
      : `${STATUS_LABELS[scan.status]}, ${formatCount(activeCount, 'active channel')}`,
    {announceOnMount: isRunning},
  );
  return (
    <Hero
      left={{label: 'Active', quantity: formatQuantity(activeCount)}}
      right={{
        label: 'Free',
        quantity: formatQuantity(scannedCount - activeCount),
      }}
      gauge={
        <RingGauge
          progress={progress}
          tone={isRunning || scan.status === 'complete' ? 'info' : 'caution'}
          label={STATUS_LABELS[scan.status]}
          value={formatQuantity(Math.floor(progress * 100), '%')}
          caption={isRunning ? `${scannedCount} of ${channelCount}` : ageText}
        />
      }>
      {scan.failureMessage === null ? (
        <AppText variant="caption" color="textSecondary" align="center">
          {describeScan(scan)}
        </AppText>
      ) : (
        <Banner
          tone="danger"
          title="The scan stopped"
          message={scan.failureMessage}
        />
      )}
      {children}
    </Hero>
  );
};

export const ScanHero = ({scan, plans, children}: Props) => {
  if (scan !== null) {
    return <ScanResultHero scan={scan}>{children}</ScanResultHero>;
  }
  const channelCount = sumBy(
    plans,
    plan => CHANNEL_PLAN_DETAILS[plan].channelCount,
  );
  return (
    <Hero
      left={{label: 'Active', quantity: formatQuantity(null)}}
      right={{label: 'Free', quantity: formatQuantity(null)}}
      gauge={
        <RingGauge
          progress={0}
          label="Not scanned"
          value={formatQuantity(channelCount)}
          caption="channels"
        />
      }>
      <AppText variant="caption" color="textSecondary" align="center">
        {plans.length > 1
          ? 'Scan all three plans to see who is on the air.'
          : 'Scan to see who is on the air. An original ground station hears the Original plan only.'}
      </AppText>
      {children}
    </Hero>
  );
};
