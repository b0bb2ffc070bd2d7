import {
  type DeviceIdentity,
  getDeviceId,
} from '../../../src/domain/devices/device';
import type {
  Advertisement,
  ConnectionListener,
  LinkConnection,
} from '../../../src/platform/DeviceLink';
import {encodeAdvertisedIdentity} from '../../../src/protocol/advertisedIdentity';
import {deviceMessageCodec} from '../../../src/protocol/deviceMessageCodec';
import {FrameDecoder} from '../../../src/protocol/FrameDecoder';
import type {DeviceMessage, PhoneMessage} from '../../../src/protocol/messages';
import {phoneMessageCodec} from '../../../src/protocol/phoneMessageCodec';
import {Emitter} from '../../../src/utils/Emitter';
import type {LinkOptions} from '../link/LinkOptions';
import {SimulatedConnection} from '../link/SimulatedConnection';
import type {Peripheral} from '../link/SimulatedDeviceLink';
import type {SeededRandom} from '../SeededRandom';
import {TimerGroup} from '../TimerGroup';

const REBOOT_DURATION_MS = 1000;

/** A device's power and Bluetooth side. */
export abstract class SimulatedPeripheral implements Peripheral {
  readonly connected = new Emitter<void>();
  readonly disconnected = new Emitter<void>();
  readonly powerChanges = new Emitter<boolean>();
  bluetoothId: string;
  rssiDbm = -58;
  isPoweredOn = true;
  isInRange = true;
  connectionCount = 0;

  /** Cleared when the connection ends. */
  protected readonly connectionTimers = new TimerGroup();
  protected poweredOnAtMs = Date.now();
  private readonly rebootTimers = new TimerGroup();
  private connection: SimulatedConnection | null = null;

  constructor(
    readonly identity: DeviceIdentity,
    readonly link: LinkOptions,
    protected readonly random: SeededRandom,
  ) {
    this.bluetoothId = `bluetooth-${getDeviceId(identity)}`;
  }

  get deviceId(): string {
    return getDeviceId(this.identity);
  }

  get name(): string {
    return this.identity.name;
  }

  get serial(): number {
    return this.identity.serial;
  }

  get isConnected(): boolean {
    return this.connection !== null;
  }

  get isConnectable(): boolean {
    return this.isPoweredOn && this.isInRange;
  }

  get isHighThroughput(): boolean {
    return this.connection?.isHighThroughput ?? false;
  }

  get uptimeMs(): number {
    return Date.now() - this.poweredOnAtMs;
  }

  getAdvertisement(): Advertisement | null {
    return this.isConnectable && !this.isConnected
      ? {
          bluetoothId: this.bluetoothId,
          name: this.name,
          rssiDbm: this.rssiDbm,
          manufacturerData: encodeAdvertisedIdentity(this.identity),
        }
      : null;
  }

  acceptConnection(listener: ConnectionListener): LinkConnection {
    this.dropConnection();
    const decoder = new FrameDecoder(frame => {
      const message = phoneMessageCodec.decodeMessage(frame);
      if (message !== null && this.isConnected) {
        this.receiveMessage(message);
      }
    });
    const connection = new SimulatedConnection(
      this.link,
      this.random.createChild(),
      listener,
      {
        onWrite: bytes => decoder.pushBytes(bytes),
        onClose: () => {
          this.connection = null;
          decoder.reset();
          this.connectionTimers.clearTimers();
          this.disconnected.emit();
        },
      },
    );
    this.connection = connection;
    this.connectionCount += 1;
    this.connected.emit();
    return connection;
  }

  sendMessage(message: DeviceMessage): void {
    this.connection?.sendFrame(deviceMessageCodec.encodeMessage(message));
  }

  startStream(pullMessage: () => DeviceMessage | null): void {
    this.connection?.startStream(() => {
      const message = pullMessage();
      return message && deviceMessageCodec.encodeMessage(message);
    });
  }

  /** Holds notifications for `durationMs`, then delivers them in one burst. */
  stallNotifications(durationMs: number): void {
    this.connection?.stallNotifications(durationMs);
  }

  dropConnection(): void {
    this.connection?.drop();
  }

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    if (!isInRange) {
      this.dropConnection();
    }
  }

  changeBluetoothId(bluetoothId = `${this.bluetoothId}-changed`): void {
    this.bluetoothId = bluetoothId;
    this.dropConnection();
  }

  powerOff(): void {
    this.rebootTimers.clearTimers();
    if (this.isPoweredOn) {
      this.isPoweredOn = false;
      this.dropConnection();
      this.powerChanges.emit(false);
    }
  }

  powerOn(): void {
    if (!this.isPoweredOn) {
      this.isPoweredOn = true;
      this.poweredOnAtMs = Date.now();
      this.powerChanges.emit(true);
    }
  }

  reboot(): void {
    this.powerOff();
    this.rebootTimers.startTimeout(() => this.powerOn(), REBOOT_DURATION_MS);
  }

  protected abstract receiveMessage(message: PhoneMessage): void;
}
