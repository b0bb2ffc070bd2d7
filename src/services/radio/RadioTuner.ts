import noop from 'lodash/noop';
import {
  ownChannelLearned,
  ownChannelLeft,
  ownChannelRestored,
} from '../../core/radio/ownChannels.slice';
import {
  selectMonitoring,
  selectNeedsRestore,
  selectOwnChannel,
  selectTunedChannel,
} from '../../core/radio/radio.selectors';
import {deviceRadioChanged} from '../../core/radio/radio.slice';
import {
  isSameChannel,
  type RadioChannel,
  type RadioState,
} from '../../domain/radio/channelPlans';
import type {Unsubscribe} from '../../utils/Emitter';
import {UserFacingError} from '../../utils/errors';
import {DisconnectedError} from '../bluetooth/commandErrors';
import type {DeviceConnection} from '../bluetooth/ConnectionManager';
import type {ServiceContext} from '../ServiceContext';

const RESYNC_DELAY_MS = 3000;

const STORAGE_FULL_MESSAGE =
  'Your own channel could not be saved. Free some storage on this phone and try again.';

const hasRadio = ({identity}: DeviceConnection): boolean =>
  identity.kind !== 'flightComputer' && !identity.isInRecoveryMode;

/**
 * Reads and writes each device's channel, one task at a time, and returns a
 * ground station to the user's own channel after a scan or monitoring.
 */
export class RadioTuner {
  private readonly lastTasks = new WeakMap<DeviceConnection, Promise<void>>();
  private readonly resyncTimeouts = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();
  /** Ground stations whose packets from other channels belong to other flyers. */
  private readonly detunedIds = new Set<string>();
  /** Ground stations that storage may still mark as needing a restore. */
  private readonly storedRestoreIds = new Set<string>();
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly context: ServiceContext) {}

  start(): void {
    const {connections, store} = this.context;
    for (const id of Object.keys(
      store.getState().ownChannels.needsRestoreByDeviceId,
    )) {
      this.detunedIds.add(id);
      this.storedRestoreIds.add(id);
    }
    this.subscriptions = [
      connections.connected.subscribe(connection => {
        if (hasRadio(connection)) {
          this.synchronizeChannel(connection).catch(noop);
        }
      }),
      connections.disconnected.subscribe(({deviceId}) => {
        clearTimeout(this.resyncTimeouts.get(deviceId));
        if (!selectNeedsRestore(store.getState(), deviceId)) {
          this.detunedIds.delete(deviceId);
        }
      }),
    ];
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.resyncTimeouts.forEach(timeout => clearTimeout(timeout));
  }

  /** Whether a packet that the ground station heard on `channel` comes from a scan or monitoring. */
  isForeignChannel(groundStationId: string, channel: RadioChannel): boolean {
    const state = this.context.store.getState();
    const ownChannel = selectOwnChannel(state, groundStationId);
    return (
      this.detunedIds.has(groundStationId) &&
      ownChannel !== null &&
      !isSameChannel(channel, ownChannel)
    );
  }

  /** Restores the own channel when that is due; otherwise takes the device's channel as the own one. */
  synchronizeChannel(connection: DeviceConnection): Promise<void> {
    return this.runTask(connection, async () => {
      if (!this.isMonitoring(connection)) {
        await this.returnToOwnChannel(connection);
      }
    });
  }

  /** Makes `channel` the device's own channel, and returns what it reads back. */
  changeOwnChannel(
    connection: DeviceConnection,
    channel: RadioChannel,
  ): Promise<RadioState> {
    const {deviceId} = connection;
    return this.runTask(connection, async () => {
      await this.returnToOwnChannel(connection);
      // A restore that stayed in storage would undo this change after the next launch.
      if (this.storedRestoreIds.has(deviceId)) {
        await this.requireSavedState();
        this.storedRestoreIds.delete(deviceId);
      }
      this.detunedIds.delete(deviceId);
      const tuned = await this.writeChannel(connection, channel);
      await this.storeOwnChannel(deviceId, tuned);
      return tuned;
    });
  }

  /** Stores the own channel, then runs `task`, which may tune the ground station elsewhere. */
  leaveOwnChannel(
    connection: DeviceConnection,
    task: () => Promise<void>,
  ): Promise<void> {
    const {store} = this.context;
    const {deviceId} = connection;
    return this.runTask(connection, async () => {
      if (!selectNeedsRestore(store.getState(), deviceId)) {
        await this.returnToOwnChannel(connection);
      }
      store.dispatch(ownChannelLeft({deviceId}));
      this.storedRestoreIds.add(deviceId);
      await this.requireSavedState();
      this.detunedIds.add(deviceId);
      this.publishTunedChannel(connection, null);
      await task();
    });
  }

  /** Only for use inside a task. Returns what the device reads back. */
  async writeChannel(
    connection: DeviceConnection,
    channel: RadioChannel,
  ): Promise<RadioState> {
    this.publishTunedChannel(connection, null);
    await connection.channel.writeSection({
      section: 'radioChannel',
      value: channel,
    });
    return this.readChannel(connection);
  }

  private async readChannel(connection: DeviceConnection): Promise<RadioState> {
    const tuned = await connection.channel.readSection({
      section: 'radioChannel',
    });
    this.publishTunedChannel(connection, tuned);
    return tuned;
  }

  private async returnToOwnChannel(
    connection: DeviceConnection,
  ): Promise<void> {
    const {store, saveState} = this.context;
    const {deviceId} = connection;
    const ownChannel = selectOwnChannel(store.getState(), deviceId);
    if (!ownChannel || !selectNeedsRestore(store.getState(), deviceId)) {
      await this.storeOwnChannel(deviceId, await this.readChannel(connection));
      return;
    }
    const tuned = await this.writeChannel(connection, ownChannel);
    if (!isSameChannel(tuned, ownChannel)) {
      throw new UserFacingError(
        `${connection.identity.name} did not return to your channel.`,
      );
    }
    store.dispatch(ownChannelRestored({deviceId}));
    await saveState().then(() => this.storedRestoreIds.delete(deviceId), noop);
  }

  /** A failed save is tolerated, because the device itself holds the channel. */
  private async storeOwnChannel(
    deviceId: string,
    ownChannel: RadioChannel,
  ): Promise<void> {
    const {store, saveState} = this.context;
    const previousChannels = store.getState().ownChannels;
    store.dispatch(ownChannelLearned({deviceId, ownChannel}));
    if (store.getState().ownChannels !== previousChannels) {
      await saveState().catch(noop);
    }
  }

  private async requireSavedState(): Promise<void> {
    await this.context.saveState().catch(() => {
      throw new UserFacingError(STORAGE_FULL_MESSAGE);
    });
  }

  private runTask<Result>(
    connection: DeviceConnection,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const result = (this.lastTasks.get(connection) ?? Promise.resolve()).then(
      () => {
        if (!connection.channel.isOpen) {
          throw new DisconnectedError();
        }
        return task();
      },
    );
    this.lastTasks.set(
      connection,
      result.then(noop, noop).then(() => this.scheduleResync(connection)),
    );
    return result;
  }

  /** Tries again while the channel is unknown, a restore is due, or a tracker waits for an open channel. */
  private scheduleResync(connection: DeviceConnection): void {
    const {deviceId, channel} = connection;
    if (!channel.isOpen) {
      return;
    }
    const state = this.context.store.getState();
    const tuned = selectTunedChannel(state, deviceId);
    const isSettled =
      tuned?.isWaitingForOpenChannel === false &&
      !selectNeedsRestore(state, deviceId);
    clearTimeout(this.resyncTimeouts.get(deviceId));
    if (!isSettled && !this.isMonitoring(connection)) {
      this.resyncTimeouts.set(
        deviceId,
        setTimeout(() => {
          this.synchronizeChannel(connection).catch(noop);
        }, RESYNC_DELAY_MS),
      );
    }
  }

  private isMonitoring({deviceId}: DeviceConnection): boolean {
    const monitoring = selectMonitoring(this.context.store.getState());
    return monitoring?.groundStationId === deviceId;
  }

  private publishTunedChannel(
    {deviceId, channel}: DeviceConnection,
    tuned: RadioState | null,
  ): void {
    if (channel.isOpen) {
      this.context.store.dispatch(
        deviceRadioChanged({deviceId, changes: {tuned}}),
      );
    }
  }
}
