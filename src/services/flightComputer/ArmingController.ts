import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import {selectDevice} from '../../core/devices/devices.selectors';
import {
  selectArmableIndexes,
  selectArmBlockReason,
  selectArmRequest,
  selectConfigurationBlockReason,
  selectUnconfirmedDisarm,
} from '../../core/flightComputer/arming.selectors';
import {
  armAlertDismissed,
  armConfirmed,
  armFailed,
  armRequested,
  disarmConfirmed,
  disarmFailed,
  disarmRequested,
} from '../../core/flightComputer/arming.slice';
import {switchOffAcknowledged} from '../../core/flightComputer/armingHistory.slice';
import {getArmedIndexes} from '../../domain/flightComputer/liveSample';
import type {Unsubscribe} from '../../utils/Emitter';
import {getUserMessage, UserFacingError} from '../../utils/errors';
import {DisconnectedError} from '../bluetooth/commandErrors';
import type {DeviceConnection} from '../bluetooth/ConnectionManager';
import type {ServiceContext, Startable} from '../ServiceContext';
import {CommandDeadlines} from './CommandDeadlines';
import type {LiveSampleMonitor, SampleEvent} from './LiveSampleMonitor';

/** Counted from an Arm's ack, and from the user's confirmation of a Disarm. */
const CONFIRMATION_TIMEOUT_MS = 3000;

const getFailureMessage = (error: unknown): string =>
  getUserMessage(error, 'The command could not be sent.');

/** Sends Arm and Disarm, and keeps them pending until a live sample confirms them. */
export class ArmingController implements Startable {
  private readonly latestSequences = new WeakMap<DeviceConnection, number>();
  private readonly armDeadlines = new CommandDeadlines();
  private readonly disarmDeadlines = new CommandDeadlines();
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: ServiceContext,
    private readonly monitor: LiveSampleMonitor,
  ) {}

  start(): void {
    this.subscriptions = [
      this.monitor.samples.subscribe(event => this.confirmCommands(event)),
      this.context.connections.disconnected.subscribe(({deviceId}) => {
        this.armDeadlines.expireCommand(deviceId);
        this.disarmDeadlines.expireCommand(deviceId);
      }),
    ];
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.armDeadlines.cancelCommands();
    this.disarmDeadlines.cancelCommands();
  }

  /** Throws a UserFacingError unless settings, calibration or firmware may be written now. */
  assertSafeToConfigure(deviceId: string): void {
    const {store, clock} = this.context;
    const reason = selectConfigurationBlockReason(
      store.getState(),
      deviceId,
      clock.getMonotonicMs(),
    );
    if (reason !== null) {
      throw new UserFacingError(reason);
    }
  }

  /**
   * Arms those of `requestedIndexes` that have a trigger. Throws a
   * UserFacingError when nothing was sent; the store reports every later outcome.
   */
  armChannels(deviceId: string, requestedIndexes: number[]): void {
    const {store, clock, connections} = this.context;
    const state = store.getState();
    const nowMs = clock.getMonotonicMs();
    const blockReason = selectArmBlockReason(state, deviceId, nowMs);
    const channelIndexes = intersection(
      selectArmableIndexes(state, deviceId),
      requestedIndexes,
    );
    if (blockReason !== null || channelIndexes.length === 0) {
      throw new UserFacingError(
        blockReason ?? 'Pick a channel that has a trigger.',
      );
    }
    const connection = connections.requireConnection(deviceId);
    const deadline = this.armDeadlines.beginCommand(deviceId, failureMessage =>
      store.dispatch(armFailed({deviceId, failureMessage})),
    );
    this.sendCommand(connection, true, channelIndexes).then(
      () => deadline.expireAfter(CONFIRMATION_TIMEOUT_MS),
      error => deadline.fail(getFailureMessage(error)),
    );
    store.dispatch(armRequested({deviceId, channelIndexes}));
    this.saveState();
  }

  /** Never throws: a Disarm that cannot be sent raises the same alert as one that is lost. */
  disarmChannels(deviceId: string, requestedIndexes: number[]): void {
    const {store, connections} = this.context;
    const state = store.getState();
    // This command interrupts an earlier Disarm, so it covers that one's channels too.
    const earlierDisarm = selectUnconfirmedDisarm(state, deviceId);
    const channelIndexes = sortBy(
      union(requestedIndexes, earlierDisarm?.channelIndexes),
    );
    if (channelIndexes.length === 0) {
      return;
    }
    const connection = connections.getConnection(deviceId);
    if (connection?.identity.isInRecoveryMode) {
      // The outputs are already off, and no sample would confirm the command.
      this.sendCommand(connection, false, channelIndexes).catch(noop);
      return;
    }
    const deadline = this.disarmDeadlines.beginCommand(
      deviceId,
      failureMessage =>
        store.dispatch(disarmFailed({deviceId, failureMessage})),
    );
    deadline.expireAfter(CONFIRMATION_TIMEOUT_MS);
    this.sendCommand(connection, false, channelIndexes).catch(error =>
      deadline.fail(getFailureMessage(error)),
    );
    const deviceName = selectDevice(state, deviceId)?.name ?? deviceId;
    store.dispatch(disarmRequested({deviceId, deviceName, channelIndexes}));
    this.saveState();
  }

  dismissArmAlert(deviceId: string): void {
    this.context.store.dispatch(armAlertDismissed({deviceId}));
  }

  /** Hides "Treat as armed" until the device is heard again. Ignored while it sends samples. */
  acknowledgeSwitchOff(deviceId: string): void {
    const {store} = this.context;
    if (!(deviceId in store.getState().arming.reportByDeviceId)) {
      store.dispatch(switchOffAcknowledged({deviceId}));
    }
  }

  private async sendCommand(
    connection: DeviceConnection | null,
    isArmed: boolean,
    channelIndexes: number[],
  ): Promise<void> {
    if (connection === null) {
      throw new DisconnectedError();
    }
    const {channel, identity} = connection;
    const sequence = channel.allocateSequence();
    this.latestSequences.set(connection, sequence);
    await channel.sendCommand(
      {type: 'setArmed', serial: identity.serial, isArmed, channelIndexes},
      sequence,
    );
  }

  private confirmCommands({connection, sample, isFresh}: SampleEvent): void {
    const {store} = this.context;
    const {deviceId} = connection;
    const armRequest = selectArmRequest(store.getState(), deviceId);
    const disarm = selectUnconfirmedDisarm(store.getState(), deviceId);
    if (!isFresh || (armRequest === null && disarm === null)) {
      return;
    }
    // A command of an earlier connection can no longer be executed, so it needs no echo.
    const latestSequence = this.latestSequences.get(connection);
    const isAfterLatestCommand =
      latestSequence === undefined ||
      latestSequence === sample.lastArmingSequence;
    const armedIndexes = getArmedIndexes(sample.channels);

    if (isAfterLatestCommand || armRequest?.status === 'unconfirmed') {
      const channelIndexes = intersection(
        armRequest?.channelIndexes,
        armedIndexes,
      );
      if (channelIndexes.length > 0) {
        store.dispatch(armConfirmed({deviceId, channelIndexes}));
      }
    }
    if (isAfterLatestCommand) {
      const channelIndexes = difference(disarm?.channelIndexes, armedIndexes);
      if (channelIndexes.length > 0) {
        store.dispatch(disarmConfirmed({deviceId, channelIndexes}));
      }
    }
  }

  /** A command is never delayed by storage. storageHealth reports a failed write. */
  private saveState(): void {
    this.context.saveState().catch(noop);
  }
}
