import type {
  DeviceIdentity,
  DeviceKind,
} from '../../../src/domain/devices/device';
import type {DeviceStatus} from '../../../src/domain/devices/deviceStatus';
import {
  getBundledFirmware,
  type Hardware,
} from '../../../src/domain/transfers/bundledFirmware';
import {
  type AckStatus,
  type DeviceMessage,
  type PhoneMessage,
  type SectionEntry,
  type SectionValues,
  UNPROMPTED_SEQUENCE,
} from '../../../src/protocol/messages';
import {phoneMessageCodec} from '../../../src/protocol/phoneMessageCodec';
import type {LinkOptions} from '../link/LinkOptions';
import type {SeededRandom} from '../SeededRandom';
import {DeviceTransfers} from '../transfers/DeviceTransfers';
import {SimulatedPeripheral} from './SimulatedPeripheral';
import type {TransferPort} from './TransferPort';

const STATUS_INTERVAL_MS = 2000;
const TRANSFER_IDLE_TIMEOUT_MS = 1000;

/** A flight computer starts with an older build than the bundled one; the other kinds are current. */
const getDefaultBuild = (hardware: Hardware): number =>
  getBundledFirmware(hardware).build -
  (hardware.kind === 'flightComputer' ? 2 : 0);

export type PhoneMessageOfType<Type extends PhoneMessage['type']> = Extract<
  PhoneMessage,
  {type: Type}
>;

export interface DeviceOptions extends Partial<Omit<DeviceIdentity, 'kind'>> {
  batteryV?: number | null;
  bluetoothId?: string;
  rssiDbm?: number;
  isInRange?: boolean;
  isPoweredOn?: boolean;
}

export interface DeviceEnvironment {
  link: LinkOptions;
  random: SeededRandom;
}

/** A count of Infinity makes its fault permanent. */
interface CommandFaults {
  /** The next identity reads that report serial 0. */
  serialZeroReadCount: number;
  /** The next messages from the phone that are neither executed nor answered. */
  ignoredCommandCount: number;
  /** The next acks and config replies that are not sent, although the command is executed. */
  lostReplyCount: number;
  /** Delays every ack and config reply. */
  replyDelayMs: number;
  /** Refuses every command of a type with the given status. */
  nackStatuses: Partial<Record<PhoneMessage['type'], AckStatus>>;
}

/** The commands that every kind of device answers. */
export abstract class SimulatedDevice
  extends SimulatedPeripheral
  implements TransferPort
{
  /** Every message from the phone, retries and ignored ones included. */
  readonly receivedMessages: PhoneMessage[] = [];
  readonly faults: CommandFaults = {
    serialZeroReadCount: 0,
    ignoredCommandCount: 0,
    lostReplyCount: 0,
    replyDelayMs: 0,
    nackStatuses: {},
  };
  readonly transfers: DeviceTransfers;
  batteryV: number | null;

  private clockOffsetMs: number | null = null;
  private lastTransferAtMs = -Infinity;

  constructor(
    kind: DeviceKind,
    options: DeviceOptions & Pick<DeviceIdentity, 'name' | 'serial'>,
    {link, random}: DeviceEnvironment,
  ) {
    const {generation = 'new'} = options;
    super(
      {
        kind,
        name: options.name,
        serial: options.serial,
        generation,
        firmwareBuild:
          options.firmwareBuild ?? getDefaultBuild({kind, generation}),
        isInRecoveryMode: options.isInRecoveryMode ?? false,
      },
      link,
      random,
    );
    this.transfers = new DeviceTransfers(this);
    this.batteryV = options.batteryV ?? null;
    this.bluetoothId = options.bluetoothId ?? this.bluetoothId;
    this.rssiDbm = options.rssiDbm ?? this.rssiDbm;
    this.isInRange = options.isInRange ?? true;
    this.isPoweredOn = options.isPoweredOn ?? true;
    this.connected.subscribe(() => {
      this.sendStatus();
      this.connectionTimers.startInterval(
        () => this.sendStatus(),
        STATUS_INTERVAL_MS,
      );
    });
    this.powerChanges.subscribe(() => {
      this.clockOffsetMs = null;
    });
  }

  get isArmed(): boolean {
    return false;
  }

  /** Unix time in milliseconds; null until the phone sets it after power-on. */
  get clockTimeMs(): number | null {
    return this.clockOffsetMs === null ? null : Date.now() + this.clockOffsetMs;
  }

  protected get isTransferring(): boolean {
    return Date.now() - this.lastTransferAtMs < TRANSFER_IDLE_TIMEOUT_MS;
  }

  getReceivedMessages<Type extends PhoneMessage['type']>(
    type: Type,
  ): PhoneMessageOfType<Type>[] {
    return this.receivedMessages.filter(
      (message): message is PhoneMessageOfType<Type> => message.type === type,
    );
  }

  sendAck(command: PhoneMessage, status: AckStatus): void {
    this.sendReply({
      type: 'ack',
      sequence: 'sequence' in command ? command.sequence : UNPROMPTED_SEQUENCE,
      frameType: phoneMessageCodec.getFrameType(command.type),
      status,
    });
  }

  override startStream(pullMessage: () => DeviceMessage | null): void {
    super.startStream(() => {
      this.lastTransferAtMs = Date.now();
      return pullMessage();
    });
  }

  protected getStatus(): DeviceStatus {
    return {batteryV: this.batteryV, gpsTimeMs: null, fix: null};
  }

  protected sendSection(
    sequence: number,
    entry: SectionEntry<SectionValues>,
  ): void {
    this.sendReply({type: 'config', sequence, ...entry});
  }

  /** Answers a read of a section other than identity and status. */
  protected readSection(command: PhoneMessageOfType<'readConfig'>): void {
    this.sendAck(command, 'unsupported');
  }

  protected writeSection(
    _command: PhoneMessageOfType<'writeConfig'>,
  ): AckStatus {
    return 'unsupported';
  }

  protected setArmed(_command: PhoneMessageOfType<'setArmed'>): AckStatus {
    return 'unsupported';
  }

  protected receiveMessage(message: PhoneMessage): void {
    this.receivedMessages.push(message);
    const nackStatus = this.faults.nackStatuses[message.type];
    if (this.consumeFault('ignoredCommandCount')) {
      return;
    }
    if (nackStatus === undefined) {
      this.executeMessage(message);
    } else {
      this.sendAck(message, nackStatus);
    }
  }

  private executeMessage(message: PhoneMessage): void {
    const {isInRecoveryMode} = this.identity;
    switch (message.type) {
      case 'readConfig':
        return this.answerRead(message);
      case 'writeConfig':
        return this.sendAck(
          message,
          isInRecoveryMode ? 'recoveryMode' : this.writeSection(message),
        );
      case 'setArmed':
        return this.sendAck(
          message,
          isInRecoveryMode ? 'recoveryMode' : this.setArmed(message),
        );
      case 'setClock':
        this.clockOffsetMs = message.unixTimeMs - Date.now();
        return this.sendAck(message, 'ok');
      default:
        if (message.type !== 'listFlights') {
          this.lastTransferAtMs = Date.now();
        }
        return this.transfers.handleMessage(message);
    }
  }

  private answerRead(command: PhoneMessageOfType<'readConfig'>): void {
    const {sequence, section} = command;
    if (section === 'identity') {
      const serial = this.consumeFault('serialZeroReadCount') ? 0 : this.serial;
      this.sendSection(sequence, {section, value: {...this.identity, serial}});
    } else if (section === 'status') {
      this.sendSection(sequence, {section, value: this.getStatus()});
    } else if (this.identity.isInRecoveryMode) {
      this.sendAck(command, 'recoveryMode');
    } else {
      this.readSection(command);
    }
  }

  private sendStatus(): void {
    this.sendMessage({
      type: 'config',
      sequence: UNPROMPTED_SEQUENCE,
      section: 'status',
      value: this.getStatus(),
    });
  }

  private sendReply(reply: DeviceMessage): void {
    const {replyDelayMs} = this.faults;
    if (!this.isConnected || this.consumeFault('lostReplyCount')) {
      return;
    }
    if (replyDelayMs > 0) {
      this.connectionTimers.startTimeout(
        () => this.sendMessage(reply),
        replyDelayMs,
      );
    } else {
      this.sendMessage(reply);
    }
  }

  private consumeFault(
    name: Extract<keyof CommandFaults, `${string}Count`>,
  ): boolean {
    const isActive = this.faults[name] > 0;
    this.faults[name] = Math.max(0, this.faults[name] - 1);
    return isActive;
  }
}
