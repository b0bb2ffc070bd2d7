import sumBy from 'lodash/sumBy';
import {
  CHANNEL_PLAN_DETAILS,
  type ChannelActivity,
  type ChannelPlan,
  type RadioChannel,
} from './channelPlans';

interface PlanScan {
  plan: ChannelPlan;
  /** Channels 1 to this number have been scanned. */
  scannedChannelCount: number;
  activities: ChannelActivity[];
}

export interface ChannelScan {
  groundStationId: string;
  status: 'running' | 'complete' | 'cancelled' | 'failed';
  /** Monotonic time. */
  startedAtMs: number;
  /** In the order in which they are scanned. */
  plans: PlanScan[];
  /** Set when `status` is `failed`. */
  failureMessage: string | null;
}

export type ChannelUse =
  {type: 'unchecked' | 'free'} | {type: 'active'; activity: ChannelActivity};

export const getPlanScan = (
  scan: ChannelScan | null,
  plan: ChannelPlan,
): PlanScan | null =>
  scan?.plans.find(planScan => planScan.plan === plan) ?? null;

export const getChannelUse = (
  scan: ChannelScan | null,
  {plan, channel}: RadioChannel,
): ChannelUse => {
  const planScan = getPlanScan(scan, plan);
  if (planScan === null || channel > planScan.scannedChannelCount) {
    return {type: 'unchecked'};
  }
  const activity = planScan.activities.find(heard => heard.channel === channel);
  return activity ? {type: 'active', activity} : {type: 'free'};
};

export const getScanTotals = ({plans}: ChannelScan) => ({
  channelCount: sumBy(
    plans,
    ({plan}) => CHANNEL_PLAN_DETAILS[plan].channelCount,
  ),
  scannedCount: sumBy(plans, 'scannedChannelCount'),
  activeCount: sumBy(plans, ({activities}) => activities.length),
});
