import type {DeviceIdentity} from '../../../src/domain/devices/device';
import type {
  AckStatus,
  DeviceMessage,
  PhoneMessage,
} from '../../../src/protocol/messages';
import type {Emitter} from '../../../src/utils/Emitter';

/** The part of a simulated device that its flight storage and bootloader use. */
export interface TransferPort {
  /** `firmwareBuild` and `isInRecoveryMode` are writable. */
  readonly identity: DeviceIdentity;
  readonly batteryV: number | null;
  readonly isArmed: boolean;
  /** Emits when the Bluetooth connection ends, for any reason. */
  readonly disconnected: Emitter<void>;
  /** Emits true after power-on and false after power-off. */
  readonly powerChanges: Emitter<boolean>;
  /** Queues a message. Does nothing without a connection. */
  sendMessage(message: DeviceMessage): void;
  sendAck(command: PhoneMessage, status: AckStatus): void;
  /** The link calls `pullMessage` whenever it has room, until that returns null or the connection ends. */
  startStream(pullMessage: () => DeviceMessage | null): void;
  dropConnection(): void;
  powerOff(): void;
  reboot(): void;
}
