import type {AppStore} from '../../core/createAppStore';
import {
  type ConnectionState,
  connectionStateChanged,
  statusReceived,
} from '../../core/devices/connections.slice';
import {
  deviceChanged,
  deviceForgotten,
  deviceIdentified,
} from '../../core/devices/devices.slice';
import {type DeviceIdentity, getDeviceId} from '../../domain/devices/device';
import type {DeviceLink} from '../../platform/DeviceLink';
import type {DeviceMessage} from '../../protocol/messages';
import {Emitter} from '../../utils/Emitter';
import type {MonotonicClock} from '../time/MonotonicClock';
import {DisconnectedError} from './commandErrors';
import {DeliveryDelayEstimator} from './DeliveryDelayEstimator';
import {DeviceChannel} from './DeviceChannel';
import {readIdentity} from './readIdentity';

/** An identified device. A reconnect creates a new one. */
export interface DeviceConnection {
  deviceId: string;
  identity: DeviceIdentity;
  channel: DeviceChannel;
  delivery: DeliveryDelayEstimator;
}

export interface ReceivedMessage {
  connection: DeviceConnection;
  message: DeviceMessage;
  /** Monotonic time. */
  receivedAtMs: number;
}

export interface ConnectionTarget {
  bluetoothId: string;
  rssiDbm: number;
  /** The saved device that the advertisement matches, if any. */
  savedDeviceId: string | null;
}

interface Attempt {
  target: ConnectionTarget;
  channel: DeviceChannel;
  result: Promise<DeviceConnection>;
}

/** Holds the connections to all devices, and routes their messages to the other services. */
export class ConnectionManager {
  readonly connected = new Emitter<DeviceConnection>();
  readonly disconnected = new Emitter<DeviceConnection>();
  readonly messages = new Emitter<ReceivedMessage>();

  private readonly connectionsByDeviceId = new Map<string, DeviceConnection>();
  /** An entry lasts from the start of an attempt until its channel closes. */
  private readonly attemptsByBluetoothId = new Map<string, Attempt>();

  constructor(
    private readonly deviceLink: DeviceLink,
    private readonly store: AppStore,
    private readonly clock: MonotonicClock,
  ) {}

  getConnections(): DeviceConnection[] {
    return [...this.connectionsByDeviceId.values()];
  }

  getConnection(deviceId: string): DeviceConnection | null {
    return this.connectionsByDeviceId.get(deviceId) ?? null;
  }

  /** Throws DisconnectedError when the device is not connected. */
  requireConnection(deviceId: string): DeviceConnection {
    const connection = this.getConnection(deviceId);
    if (connection === null) {
      throw new DisconnectedError();
    }
    return connection;
  }

  /** Connects, reads the identity and saves the device. Repeated calls share one attempt. */
  connectDevice(target: ConnectionTarget): Promise<DeviceConnection> {
    const {bluetoothId} = target;
    const runningAttempt = this.attemptsByBluetoothId.get(bluetoothId);
    if (runningAttempt) {
      return runningAttempt.result;
    }
    const channel = new DeviceChannel(this.clock.getMonotonicMs());
    channel.closed.subscribe(() =>
      this.attemptsByBluetoothId.delete(bluetoothId),
    );
    const result = this.openConnection(channel, target);
    this.attemptsByBluetoothId.set(bluetoothId, {target, channel, result});
    return result;
  }

  /** Disconnects, and stops reconnecting until the user connects again. */
  async disconnectDevice(deviceId: string): Promise<void> {
    this.store.dispatch(
      deviceChanged({deviceId, changes: {shouldAutoConnect: false}}),
    );
    const attempts = [...this.attemptsByBluetoothId.values()].filter(
      ({target}) => target.savedDeviceId === deviceId,
    );
    await Promise.all([
      this.getConnection(deviceId)?.channel.close(),
      ...attempts.map(({channel}) => channel.close()),
    ]);
  }

  async forgetDevice(deviceId: string): Promise<void> {
    const disconnection = this.disconnectDevice(deviceId);
    this.store.dispatch(deviceForgotten({deviceId}));
    await disconnection;
  }

  closeAllConnections(): void {
    [...this.attemptsByBluetoothId.values()].forEach(
      ({channel}) => void channel.close(),
    );
  }

  private async openConnection(
    channel: DeviceChannel,
    target: ConnectionTarget,
  ): Promise<DeviceConnection> {
    // Messages that arrive before the identity are held, so that no position is lost.
    const earlyMessages: Omit<ReceivedMessage, 'connection'>[] = [];
    const stopHoldingMessages = channel.messages.subscribe(message =>
      earlyMessages.push({message, receivedAtMs: this.clock.getMonotonicMs()}),
    );
    const {totalJumpMs} = this.clock;
    this.setUnconnectedState(target.savedDeviceId, 'connecting');
    try {
      await channel.open(this.deviceLink, target.bluetoothId);
      const identity = await readIdentity(channel);
      if (!channel.isOpen) {
        throw new DisconnectedError();
      }
      const connection = {
        deviceId: getDeviceId(identity),
        identity,
        channel,
        delivery: new DeliveryDelayEstimator(this.clock),
      };
      this.registerConnection(connection, target);
      // A sample or status from before a clock jump would set the delay baseline, and date all later ones as late.
      const hasClockJumped = this.clock.totalJumpMs !== totalJumpMs;
      earlyMessages
        .filter(
          ({message}) => !hasClockJumped || message.type === 'trackerPacket',
        )
        .forEach(early => this.routeMessage({connection, ...early}));
      return connection;
    } catch (error) {
      await channel.close();
      throw error;
    } finally {
      stopHoldingMessages();
      this.setUnconnectedState(target.savedDeviceId, 'disconnected');
    }
  }

  private setUnconnectedState(
    deviceId: string | null,
    state: ConnectionState,
  ): void {
    if (deviceId !== null && !this.connectionsByDeviceId.has(deviceId)) {
      this.store.dispatch(connectionStateChanged({deviceId, state}));
    }
  }

  private registerConnection(
    connection: DeviceConnection,
    {bluetoothId, rssiDbm}: ConnectionTarget,
  ): void {
    const {deviceId, identity, channel} = connection;
    void this.getConnection(deviceId)?.channel.close();
    this.connectionsByDeviceId.set(deviceId, connection);
    channel.closed.subscribe(() => this.unregisterConnection(connection));
    channel.messages.subscribe(message =>
      this.routeMessage({
        connection,
        message,
        receivedAtMs: this.clock.getMonotonicMs(),
      }),
    );
    this.store.dispatch(
      deviceIdentified({
        ...identity,
        bluetoothId,
        lastRssi: rssiDbm,
        lastSeenAt: this.clock.getWallTimeMs(),
      }),
    );
    this.store.dispatch(connectionStateChanged({deviceId, state: 'connected'}));
    this.connected.emit(connection);
  }

  private unregisterConnection(connection: DeviceConnection): void {
    const {deviceId} = connection;
    this.connectionsByDeviceId.delete(deviceId);
    this.store.dispatch(
      deviceChanged({
        deviceId,
        changes: {lastSeenAt: this.clock.getWallTimeMs()},
      }),
    );
    this.setUnconnectedState(deviceId, 'disconnected');
    this.disconnected.emit(connection);
  }

  private routeMessage(received: ReceivedMessage): void {
    const {connection, message, receivedAtMs} = received;
    const {deviceId, identity} = connection;
    // Skipping forward after an error can hit a false frame with a matching CRC-16.
    if (
      message.type === 'liveSample' &&
      message.sample.serial !== identity.serial
    ) {
      return;
    }
    if (message.type === 'config' && message.section === 'status') {
      connection.delivery.addStatus(message.value.gpsTimeMs, receivedAtMs);
      const sentAtMs = receivedAtMs - connection.delivery.delayMs;
      const status = {...message.value, sentAtMs};
      this.store.dispatch(statusReceived({deviceId, status}));
    }
    this.messages.emit(received);
  }
}
