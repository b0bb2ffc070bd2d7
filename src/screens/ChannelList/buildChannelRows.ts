import range from 'lodash/range';
import type {Device} from '../../domain/devices/device';
import {
  CHANNEL_PLAN_DETAILS,
  type ChannelPlan,
  isSameChannel,
  type RadioChannel,
} from '../../domain/radio/channelPlans';
import {
  type ChannelScan,
  type ChannelUse,
  getChannelUse,
} from '../../domain/radio/channelScan';

/** Holds only primitives, so that a row renders again only when it changes. */
export interface ChannelRowData {
  channel: number;
  useType: ChannelUse['type'];
  title: string;
  rssiDbm: number | null;
  isOwnChannel: boolean;
}

interface ChannelListInput {
  plan: ChannelPlan;
  scan: ChannelScan | null;
  ownChannel: RadioChannel | null;
  devices: readonly Device[];
}

const getTitle = (use: ChannelUse, devices: readonly Device[]): string => {
  if (use.type !== 'active') {
    return use.type === 'free' ? 'Free' : 'Not scanned';
  }
  const {lastHeardSerial} = use.activity;
  const savedTracker = devices.find(
    ({kind, serial}) => kind === 'tracker' && serial === lastHeardSerial,
  );
  return `${savedTracker?.name ?? 'Tracker'} #${lastHeardSerial}`;
};

export const buildChannelRows = ({
  plan,
  scan,
  ownChannel,
  devices,
}: ChannelListInput): ChannelRowData[] =>
  range(1, CHANNEL_PLAN_DETAILS[plan].channelCount + 1).map(channel => {
    const use = getChannelUse(scan, {plan, channel});
    return {
      channel,
      useType: use.type,
      title: getTitle(use, devices),
      rssiDbm: use.type === 'active' ? use.activity.rssiDbm : null,
      isOwnChannel:
        ownChannel !== null && isSameChannel(ownChannel, {plan, channel}),
    };
  });
