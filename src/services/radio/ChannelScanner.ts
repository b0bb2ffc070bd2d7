import noop from 'lodash/noop';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {selectChannelScan} from '../../core/radio/radio.selectors';
import {
  channelsScanned,
  scanEnded,
  scanStarted,
} from '../../core/radio/radio.slice';
import {
  CHANNEL_PLAN_DETAILS,
  type ChannelPlan,
  getSharedPlans,
} from '../../domain/radio/channelPlans';
import {
  type ChannelRange,
  MAX_CHANNELS_PER_ACTIVITY_READ,
} from '../../protocol/messages';
import {getUserMessage} from '../../utils/errors';
import type {DeviceConnection} from '../bluetooth/ConnectionManager';
import type {ServiceContext} from '../ServiceContext';
import type {ChannelMonitor} from './ChannelMonitor';
import type {RadioTuner} from './RadioTuner';

const splitIntoRanges = (plan: ChannelPlan): ChannelRange[] => {
  const endChannel = CHANNEL_PLAN_DETAILS[plan].channelCount + 1;
  return range(1, endChannel, MAX_CHANNELS_PER_ACTIVITY_READ).map(
    firstChannel => ({
      plan,
      firstChannel,
      channelCount: Math.min(
        MAX_CHANNELS_PER_ACTIVITY_READ,
        endChannel - firstChannel,
      ),
    }),
  );
};

/** Sweeps every plan that a ground station supports, then restores its own channel. */
export class ChannelScanner {
  private isCancelled = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly tuner: RadioTuner,
    private readonly monitor: ChannelMonitor,
  ) {}

  /**
   * Starts with `firstPlan`, and does nothing while a scan is running. Rejects
   * only when the ground station is not connected; the store holds any other failure.
   */
  async scanChannels(
    groundStationId: string,
    firstPlan?: ChannelPlan,
  ): Promise<void> {
    const {connections, store, clock} = this.context;
    if (selectChannelScan(store.getState())?.status === 'running') {
      return;
    }
    const connection = connections.requireConnection(groundStationId);
    const plans = sortBy(
      getSharedPlans([connection.identity.generation]),
      plan => plan !== firstPlan,
    );
    this.isCancelled = false;
    store.dispatch(
      scanStarted({
        groundStationId,
        plans,
        startedAtMs: clock.getMonotonicMs(),
      }),
    );
    let ending: Parameters<typeof scanEnded>[0];
    try {
      await this.monitor.stopMonitoring();
      await this.tuner.leaveOwnChannel(connection, () =>
        this.sweepRanges(connection, plans.flatMap(splitIntoRanges)),
      );
      const status = this.isCancelled ? 'cancelled' : 'complete';
      ending = {status, failureMessage: null};
    } catch (error) {
      const failureMessage = getUserMessage(error, 'The scan failed.');
      ending = {status: 'failed', failureMessage};
    }
    await this.tuner.synchronizeChannel(connection).catch(noop);
    store.dispatch(scanEnded(ending));
  }

  /** Takes effect after the range that the ground station is listening to. */
  cancelScan(): void {
    this.isCancelled = true;
  }

  private async sweepRanges(
    {channel}: DeviceConnection,
    ranges: ChannelRange[],
  ): Promise<void> {
    for (const channelRange of ranges) {
      if (this.isCancelled) {
        return;
      }
      const activities = await channel.readSection({
        section: 'channelActivity',
        range: channelRange,
      });
      const {plan, channelCount} = channelRange;
      this.context.store.dispatch(
        channelsScanned({plan, channelCount, activities}),
      );
    }
  }
}
