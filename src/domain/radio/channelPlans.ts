import type {Generation} from '../devices/device';

export const CHANNEL_PLANS = ['original', 'planB', 'hop240'] as const;
export type ChannelPlan = (typeof CHANNEL_PLANS)[number];
const ORIGINAL_PLANS: readonly ChannelPlan[] = ['original'];

export const CHANNEL_PLAN_DETAILS: Record<
  ChannelPlan,
  {label: string; channelCount: number}
> = {
  original: {label: 'Original', channelCount: 56},
  planB: {label: 'Plan B', channelCount: 56},
  hop240: {label: 'Hop', channelCount: 240},
};

export interface RadioChannel {
  plan: ChannelPlan;
  /** 1 to the plan's channelCount. */
  channel: number;
}

export interface RadioState extends RadioChannel {
  /** True while a new-generation tracker finds its channel busy and does not transmit. */
  isWaitingForOpenChannel: boolean;
}

/** A channel on which a ground station heard a tracker during a scan. */
export interface ChannelActivity {
  channel: number;
  rssiDbm: number;
  lastHeardSerial: number;
}

export const isSameChannel = (a: RadioChannel, b: RadioChannel): boolean =>
  a.plan === b.plan && a.channel === b.channel;

export const formatRadioChannel = ({plan, channel}: RadioChannel): string =>
  `${CHANNEL_PLAN_DETAILS[plan].label} ${channel}`;

/** The plans that devices of all of these generations share. */
export const getSharedPlans = (
  generations: readonly Generation[],
): readonly ChannelPlan[] =>
  generations.includes('original') ? ORIGINAL_PLANS : CHANNEL_PLANS;

/** Returns null unless `text` is the number of one of the plan's channels. */
export const parseChannel = (
  plan: ChannelPlan,
  text: string,
): RadioChannel | null => {
  const channel = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  return channel >= 1 && channel <= CHANNEL_PLAN_DETAILS[plan].channelCount
    ? {plan, channel}
    : null;
};
