import isEqual from 'lodash/isEqual';
import {selectClockSync} from '../../core/radio/radio.selectors';
import {deviceRadioChanged} from '../../core/radio/radio.slice';
import {
  agreesWithGps,
  type ClockBasis,
  type ClockSync,
  getClockBasis,
} from '../../domain/radio/clockSync';
import type {Unsubscribe} from '../../utils/Emitter';
import {getUserMessage} from '../../utils/errors';
import type {
  DeviceConnection,
  ReceivedMessage,
} from '../bluetooth/ConnectionManager';
import type {ServiceContext} from '../ServiceContext';

const needsClock = ({identity}: DeviceConnection): boolean =>
  identity.kind !== 'tracker' && !identity.isInRecoveryMode;

/**
 * Sends the phone's time to each ground station and flight computer once per
 * connection, as soon as the phone's clock can be trusted.
 */
export class ClockSynchronizer {
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly context: ServiceContext) {}

  start(): void {
    const {connections} = this.context;
    this.subscriptions = [
      connections.connected.subscribe(connection =>
        this.synchronizeClock(connection, null),
      ),
      connections.messages.subscribe(received => this.handleMessage(received)),
    ];
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  retrySync(deviceId: string): void {
    const connection = this.context.connections.getConnection(deviceId);
    if (connection !== null) {
      this.synchronizeClock(connection, null);
    }
  }

  /** GPS time is compared only on arrival, because the phone's clock can be changed at any moment. */
  private handleMessage({connection, message}: ReceivedMessage): void {
    const {connections} = this.context;
    if (message.type === 'config' && message.section === 'status') {
      const clockErrorMs = this.getClockErrorMs(message.value.gpsTimeMs);
      this.retryUntrusted(
        clockErrorMs === null ? [connection] : connections.getConnections(),
        clockErrorMs,
      );
    } else if (
      message.type === 'trackerPacket' &&
      !message.packet.isSimulated
    ) {
      // A fix can be old, so it can confirm the clock but not contradict it.
      const clockErrorMs = this.getClockErrorMs(message.packet.fixTimeMs);
      if (message.packet.fix !== 'none' && agreesWithGps(clockErrorMs)) {
        this.retryUntrusted(connections.getConnections(), clockErrorMs);
      }
    }
  }

  private getClockErrorMs(gpsTimeMs: number | null): number | null {
    return gpsTimeMs === null
      ? null
      : this.context.clock.getWallTimeMs() - gpsTimeMs;
  }

  private retryUntrusted(
    connections: DeviceConnection[],
    clockErrorMs: number | null,
  ): void {
    const state = this.context.store.getState();
    connections
      .filter(
        ({deviceId}) =>
          selectClockSync(state, deviceId)?.status === 'untrusted',
      )
      .forEach(connection => this.synchronizeClock(connection, clockErrorMs));
  }

  private synchronizeClock(
    connection: DeviceConnection,
    clockErrorMs: number | null,
  ): void {
    if (!needsClock(connection)) {
      return;
    }
    const clockSource = this.context.adapters.systemClock.getClockSource();
    const basis = getClockBasis(clockSource === 'automatic', clockErrorMs);
    if (basis === null) {
      this.publishSync(connection, {status: 'untrusted', clockErrorMs});
    } else {
      void this.sendTime(connection, basis);
    }
  }

  private async sendTime(
    connection: DeviceConnection,
    basis: ClockBasis,
  ): Promise<void> {
    const {clock} = this.context;
    this.publishSync(connection, {status: 'sending'});
    try {
      await connection.channel.setClock(() => clock.getWallTimeMs());
      const syncedAt = clock.getWallTimeMs();
      this.publishSync(connection, {status: 'synced', basis, syncedAt});
    } catch (error) {
      const failureMessage = getUserMessage(error, 'The time was not sent.');
      this.publishSync(connection, {status: 'failed', failureMessage});
    }
  }

  private publishSync(
    {deviceId, channel}: DeviceConnection,
    clockSync: ClockSync,
  ): void {
    const {store} = this.context;
    const publishedSync = selectClockSync(store.getState(), deviceId);
    if (channel.isOpen && !isEqual(clockSync, publishedSync)) {
      store.dispatch(deviceRadioChanged({deviceId, changes: {clockSync}}));
    }
  }
}
