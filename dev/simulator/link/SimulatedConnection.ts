import type {
  ConnectionListener,
  LinkConnection,
  WriteMode,
} from '../../../src/platform/DeviceLink';
import {getPacketByteCount} from '../../../src/protocol/gatt';
import type {SeededRandom} from '../SeededRandom';
import {getDelayToNextPeriodMs, TimerGroup} from '../TimerGroup';
import type {LinkOptions} from './LinkOptions';
import {NotificationQueue} from './NotificationQueue';

/** The packets that the phone's stack buffers before a write without response has to wait. */
const WRITE_BUFFER_PACKET_COUNT = 8;

interface DeviceEndpoint {
  onWrite: (bytes: Uint8Array) => void;
  onClose: () => void;
}

interface PendingWrite {
  bytes: Uint8Array;
  mode: WriteMode;
  resolve: () => void;
  reject: (error: Error) => void;
}

/** One Bluetooth connection. Packets move only at connection events, which are scheduled on demand. */
export class SimulatedConnection implements LinkConnection {
  readonly mtu: number;
  isHighThroughput = false;

  private readonly openedAtMs = Date.now();
  private readonly notifications = new NotificationQueue();
  private readonly timers = new TimerGroup();
  private readonly queuedWrites: PendingWrite[] = [];
  private readonly writesAwaitingResponse: PendingWrite[] = [];
  private stalledNotifications: Uint8Array[] | null = null;
  private isEventScheduled = false;
  private isOpen = true;

  constructor(
    private readonly options: LinkOptions,
    private readonly random: SeededRandom,
    private readonly phone: ConnectionListener,
    private readonly device: DeviceEndpoint,
  ) {
    this.mtu = options.mtu;
  }

  write(bytes: Uint8Array, mode: WriteMode): Promise<void> {
    return new Promise((resolve, reject) => {
      if (!this.isOpen) {
        throw new Error('Write on a closed connection');
      }
      if (bytes.length > getPacketByteCount(this.mtu)) {
        throw new Error(`Write of ${bytes.length} bytes at MTU ${this.mtu}`);
      }
      this.queuedWrites.push({bytes, mode, resolve, reject});
      this.resolveBufferedWrites();
      this.scheduleEvent();
    });
  }

  setHighThroughput(isEnabled: boolean): Promise<void> {
    this.isHighThroughput = isEnabled;
    return Promise.resolve();
  }

  disconnect(): Promise<void> {
    this.close();
    return Promise.resolve();
  }

  /** Ends the connection from the device's side, and tells the phone. */
  drop(): void {
    if (this.isOpen) {
      this.close();
      this.phone.onDisconnect();
    }
  }

  sendFrame(frame: Uint8Array): void {
    this.notifications.addFrame(frame);
    this.scheduleEvent();
  }

  startStream(pullFrame: () => Uint8Array | null): void {
    this.notifications.addStream(pullFrame);
    this.scheduleEvent();
  }

  /** Holds notifications in the phone's stack, then delivers them in one burst. */
  stallNotifications(durationMs: number): void {
    this.stalledNotifications ??= [];
    this.timers.startTimeout(() => {
      const packets = this.stalledNotifications ?? [];
      this.stalledNotifications = null;
      packets.forEach(packet => this.deliverNotification(packet));
    }, durationMs);
  }

  private close(): void {
    if (!this.isOpen) {
      return;
    }
    this.isOpen = false;
    this.timers.clearTimers();
    [...this.writesAwaitingResponse, ...this.queuedWrites].forEach(write =>
      write.reject(new Error('Connection closed during a write')),
    );
    this.device.onClose();
  }

  private scheduleEvent(): void {
    const hasWork =
      !this.notifications.isEmpty ||
      this.queuedWrites.length + this.writesAwaitingResponse.length > 0;
    if (this.isOpen && hasWork && !this.isEventScheduled) {
      this.isEventScheduled = true;
      this.timers.startTimeout(
        () => this.runEvent(),
        getDelayToNextPeriodMs(
          this.openedAtMs,
          this.options.connectionIntervalMs,
        ),
      );
    }
  }

  /** Both sides' packets are fixed before either is delivered, so no reply arrives in the same event. */
  private runEvent(): void {
    this.writesAwaitingResponse.splice(0).forEach(write => write.resolve());
    const writes = this.queuedWrites.splice(0, this.options.packetsPerEvent);
    this.writesAwaitingResponse.push(
      ...writes.filter(({mode}) => mode === 'withResponse'),
    );
    writes
      .filter(({mode}) => mode === 'withoutResponse')
      .forEach(write => write.resolve());
    this.resolveBufferedWrites();
    this.takeNotifications().forEach(packet => this.transmitPacket(packet));
    writes.forEach(write => this.deliverWrite(write));
    this.isEventScheduled = false;
    this.scheduleEvent();
  }

  private resolveBufferedWrites(): void {
    this.queuedWrites
      .slice(0, WRITE_BUFFER_PACKET_COUNT)
      .filter(({mode}) => mode === 'withoutResponse')
      .forEach(write => write.resolve());
  }

  private takeNotifications(): Uint8Array[] {
    const packets: Uint8Array[] = [];
    while (
      packets.length < this.options.packetsPerEvent &&
      !this.notifications.isEmpty
    ) {
      packets.push(this.notifications.takePacket(getPacketByteCount(this.mtu)));
    }
    return packets.filter(packet => packet.length > 0);
  }

  private transmitPacket(packet: Uint8Array): void {
    const {random, options} = this;
    if (random.getBoolean(options.dropProbability)) {
      return;
    }
    if (random.getBoolean(options.corruptProbability)) {
      const index = random.getIndex(packet.length);
      packet[index] = (packet[index] ?? 0) ^ (1 << random.getIndex(8));
    }
    this.deliverNotification(packet);
    if (random.getBoolean(options.duplicateProbability)) {
      this.deliverNotification(packet.slice());
    }
  }

  private deliverNotification(packet: Uint8Array): void {
    if (this.stalledNotifications !== null) {
      this.stalledNotifications.push(packet);
    } else if (this.isOpen) {
      this.phone.onNotification(packet);
    }
  }

  private deliverWrite({bytes, mode}: PendingWrite): void {
    const isDropped =
      mode === 'withoutResponse' &&
      this.random.getBoolean(this.options.writeDropProbability);
    if (this.isOpen && !isDropped) {
      this.device.onWrite(bytes);
    }
  }
}
