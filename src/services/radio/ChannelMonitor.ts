import noop from 'lodash/noop';
import {
  selectMonitoring,
  selectIsOnChannel,
} from '../../core/radio/radio.selectors';
import {type Monitoring, monitoringChanged} from '../../core/radio/radio.slice';
import {
  formatRadioChannel,
  isSameChannel,
  type RadioChannel,
} from '../../domain/radio/channelPlans';
import type {Unsubscribe} from '../../utils/Emitter';
import {UserFacingError} from '../../utils/errors';
import type {ServiceContext} from '../ServiceContext';
import type {TrackingServices} from '../tracking/createTrackingServices';
import type {RadioTuner} from './RadioTuner';

/** Tunes a ground station to another flyer's channel, read-only, until it is stopped or disconnects. */
export class ChannelMonitor {
  private unsubscribe: Unsubscribe | undefined;
  private lastStart: Promise<void> = Promise.resolve();

  constructor(
    private readonly context: ServiceContext,
    private readonly tuner: RadioTuner,
    private readonly tracking: TrackingServices,
  ) {}

  start(): void {
    this.unsubscribe = this.context.connections.disconnected.subscribe(
      ({deviceId}) => {
        if (this.getMonitoring()?.groundStationId === deviceId) {
          this.setMonitoring(null);
        }
      },
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  startMonitoring(
    groundStationId: string,
    channel: RadioChannel,
  ): Promise<void> {
    const result = this.stopMonitoring().then(() =>
      this.tuneToChannel(groundStationId, channel),
    );
    this.lastStart = result.catch(noop);
    return result;
  }

  /** Also ends a start that is under way. Never rejects: a restore that fails is repeated until it succeeds. */
  async stopMonitoring(): Promise<void> {
    await this.lastStart;
    const monitoring = this.getMonitoring();
    if (monitoring === null) {
      return;
    }
    this.setMonitoring(null);
    const connection = this.context.connections.getConnection(
      monitoring.groundStationId,
    );
    if (connection !== null) {
      await this.tuner.synchronizeChannel(connection).catch(noop);
    }
  }

  private async tuneToChannel(
    groundStationId: string,
    channel: RadioChannel,
  ): Promise<void> {
    const {connections, store} = this.context;
    const connection = connections.requireConnection(groundStationId);
    if (selectIsOnChannel(store.getState(), groundStationId, channel)) {
      throw new UserFacingError('This is your own channel.');
    }
    try {
      await this.tuner.leaveOwnChannel(connection, async () => {
        const tuned = await this.tuner.writeChannel(connection, channel);
        if (!isSameChannel(tuned, channel) || !connection.channel.isOpen) {
          throw new UserFacingError(
            `${connection.identity.name} did not tune to ${formatRadioChannel(channel)}.`,
          );
        }
        this.setMonitoring({groundStationId, channel});
      });
    } catch (error) {
      this.tuner.synchronizeChannel(connection).catch(noop);
      throw error;
    }
  }

  private getMonitoring(): Monitoring | null {
    return selectMonitoring(this.context.store.getState());
  }

  private setMonitoring(monitoring: Monitoring | null): void {
    this.context.store.dispatch(monitoringChanged(monitoring));
    this.tracking.setMonitoredChannel(monitoring?.channel ?? null);
  }
}
