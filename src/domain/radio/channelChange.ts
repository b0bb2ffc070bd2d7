import {
  isSameChannel,
  type RadioChannel,
  type RadioState,
} from './channelPlans';

export type ChannelReadBack = {deviceId: string; name: string} & (
  {state: RadioState} | {state: null; failureMessage: string}
);

export interface ChannelChange {
  requested: RadioChannel;
  /** The changed device, then the ground station when it was retuned too. */
  readBacks: ChannelReadBack[];
}

/**
 * `split`: the devices read back different channels.
 * `otherChannel`: they agree, but not on the requested one.
 */
type ChannelChangeOutcome =
  'changed' | 'otherChannel' | 'split' | 'unconfirmed';

export const getChangeOutcome = ({
  requested,
  readBacks,
}: ChannelChange): ChannelChangeOutcome => {
  const [first, ...others] = readBacks.flatMap(({state}) => state ?? []);
  if (first === undefined || others.length + 1 < readBacks.length) {
    return 'unconfirmed';
  }
  if (!others.every(state => isSameChannel(state, first))) {
    return 'split';
  }
  return isSameChannel(first, requested) ? 'changed' : 'otherChannel';
};
