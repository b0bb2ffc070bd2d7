import range from 'lodash/range';
import {
  CHANNEL_PLAN_DETAILS,
  type ChannelPlan,
  type RadioChannel,
} from './channelPlans';
import {type ChannelScan, getPlanScan} from './channelScan';

interface SuggestionInput {
  plan: ChannelPlan;
  scan: ChannelScan | null;
  /** Channels that are known to be taken, whatever the scan heard. */
  takenChannels: readonly RadioChannel[];
  /** Picks where the search starts, so that flyers at one launch get different suggestions. */
  serial: number;
}

/**
 * Returns a channel on which nothing is known to transmit, or null when there
 * is none. It prefers a scanned channel, and one whose neighbors are free too.
 */
export const suggestChannel = ({
  plan,
  scan,
  takenChannels,
  serial,
}: SuggestionInput): RadioChannel | null => {
  const {channelCount} = CHANNEL_PLAN_DETAILS[plan];
  const {activities = [], scannedChannelCount = 0} =
    getPlanScan(scan, plan) ?? {};
  const takenNumbers = new Set(
    [...activities, ...takenChannels.filter(taken => taken.plan === plan)].map(
      ({channel}) => channel,
    ),
  );
  const candidates = range(channelCount)
    .map(offset => ((serial + offset) % channelCount) + 1)
    .filter(candidate => !takenNumbers.has(candidate));
  const scanned = candidates.filter(
    candidate => candidate <= scannedChannelCount,
  );
  const preferred = scanned.length > 0 ? scanned : candidates;
  const channel =
    preferred.find(
      candidate =>
        !takenNumbers.has(candidate - 1) && !takenNumbers.has(candidate + 1),
    ) ?? preferred[0];
  return channel === undefined ? null : {plan, channel};
};
