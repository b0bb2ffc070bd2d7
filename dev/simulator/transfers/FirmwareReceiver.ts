import {isSameHardware} from '../../../src/domain/transfers/bundledFirmware';
import {MIN_UPDATE_BATTERY_V} from '../../../src/domain/transfers/firmwareJob';
import {readFirmwareDescription} from '../../../src/formats/firmware/firmwareImage';
import type {AckStatus, PhoneMessage} from '../../../src/protocol/messages';
import {computeCrc32} from '../../../src/utils/binary/computeCrc32';
import type {TransferPort} from '../devices/TransferPort';

const MAX_IMAGE_BYTE_COUNT = 4 * 1024 * 1024;
const VERIFICATION_DURATION_MS = 800;
const RESTART_DELAY_MS = 1000;

export type FirmwareMessage = Extract<
  PhoneMessage,
  {type: 'beginFirmware' | 'firmwareBlock' | 'verifyFirmware'}
>;

/** `installed` is after a successful verification and before its ack. */
type UpdateStage = 'start' | 'transfer' | 'verification' | 'installed';

/** Happens once. At the `transfer` stage, it happens when half of the image has arrived. */
interface UpdateInterruption {
  stage: UpdateStage;
  effect: 'dropConnection' | 'powerOff' | 'reboot';
}

/** Applies to the block that holds the byte at `offset`, the next `count` times that it is due. */
interface BlockFault {
  type: 'omitBlock' | 'corruptByte';
  offset: number;
  count: number;
}

interface StagedImage {
  bytes: Uint8Array;
  crc32: number;
  receivedByteCount: number;
  /** Set by a successful verification. */
  verifiedBuild: number | null;
}

/** A simulated device's bootloader: its side of the 0x08 frames. */
export class FirmwareReceiver {
  installedImage: Uint8Array | null = null;
  /** Data bytes of every block that arrived, repeats included. */
  blockByteCount = 0;
  interruption: UpdateInterruption | null = null;
  fault: BlockFault | null = null;
  /** When true, the device keeps running the old build until it is switched off and on. */
  needsPowerCycle = false;

  /** Kept in flash, so it outlasts a disconnect and a power loss. */
  private staged: StagedImage | null = null;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly port: TransferPort) {
    port.powerChanges.subscribe(isOn => {
      clearTimeout(this.timeout);
      if (isOn) {
        this.bootImage();
      }
    });
  }

  handleMessage(message: FirmwareMessage): void {
    if (this.port.isArmed) {
      this.port.sendAck(message, 'armed');
    } else if (message.type === 'beginFirmware') {
      this.beginUpdate(message);
    } else if (this.staged === null) {
      this.port.sendAck(message, 'invalidValue');
    } else if (message.type === 'firmwareBlock') {
      this.storeBlock(this.staged, message);
    } else if (!this.interruptAt('verification')) {
      this.scheduleVerification(this.staged, message);
    }
  }

  private beginUpdate(
    message: FirmwareMessage & {type: 'beginFirmware'},
  ): void {
    const {byteCount, crc32} = message;
    if ((this.port.batteryV ?? 0) < MIN_UPDATE_BATTERY_V) {
      this.port.sendAck(message, 'lowBattery');
      return;
    }
    if (byteCount === 0 || byteCount > MAX_IMAGE_BYTE_COUNT) {
      this.port.sendAck(message, 'invalidValue');
      return;
    }
    if (
      this.staged?.crc32 !== crc32 ||
      this.staged.bytes.length !== byteCount
    ) {
      const bytes = new Uint8Array(byteCount);
      this.staged = {bytes, crc32, receivedByteCount: 0, verifiedBuild: null};
    }
    if (!this.interruptAt('start')) {
      this.reportProgress(this.staged, message);
    }
  }

  private storeBlock(
    staged: StagedImage,
    message: FirmwareMessage & {type: 'firmwareBlock'},
  ): void {
    const {offset, bytes} = message;
    const endOffset = offset + bytes.length;
    this.blockByteCount += bytes.length;
    if (endOffset > staged.bytes.length) {
      this.port.sendAck(message, 'invalidValue');
      return;
    }
    if (offset === staged.receivedByteCount) {
      const {fault} = this;
      staged.bytes.set(bytes, offset);
      if (fault?.count && fault.offset >= offset && fault.offset < endOffset) {
        fault.count -= 1;
        if (fault.type === 'omitBlock') {
          return;
        }
        staged.bytes[fault.offset] = ~(staged.bytes[fault.offset] ?? 0);
      }
      staged.receivedByteCount = endOffset;
    }
    const isHalfReceived = staged.receivedByteCount >= staged.bytes.length / 2;
    if (!(isHalfReceived && this.interruptAt('transfer'))) {
      this.reportProgress(staged, message);
    }
  }

  private reportProgress(
    {receivedByteCount}: StagedImage,
    {sequence}: FirmwareMessage,
  ): void {
    this.port.sendMessage({
      type: 'firmwareProgress',
      sequence,
      receivedByteCount,
    });
  }

  private scheduleVerification(
    staged: StagedImage,
    command: FirmwareMessage,
  ): void {
    this.scheduleTask(VERIFICATION_DURATION_MS, () => {
      const status = this.port.isArmed ? 'armed' : this.installImage(staged);
      if (status === 'ok' && !this.needsPowerCycle) {
        this.scheduleTask(RESTART_DELAY_MS, () => this.restartIfDisarmed());
      }
      if (!(status === 'ok' && this.interruptAt('installed'))) {
        this.port.sendAck(command, status);
      }
    });
  }

  private installImage(staged: StagedImage): AckStatus {
    const description =
      computeCrc32(staged.bytes) === staged.crc32
        ? readFirmwareDescription(staged.bytes)
        : null;
    if (description && isSameHardware(description, this.port.identity)) {
      staged.verifiedBuild = description.build;
      this.installedImage = staged.bytes;
      return 'ok';
    }
    staged.receivedByteCount = 0;
    return description ? 'wrongImage' : 'verificationFailed';
  }

  private restartIfDisarmed(): void {
    if (!this.port.isArmed) {
      this.port.reboot();
    }
  }

  private bootImage(): void {
    if (this.staged === null) {
      return;
    }
    const {identity} = this.port;
    const {verifiedBuild} = this.staged;
    identity.isInRecoveryMode = verifiedBuild === null;
    if (verifiedBuild !== null) {
      identity.firmwareBuild = verifiedBuild;
      this.staged = null;
    }
  }

  private scheduleTask(delayMs: number, task: () => void): void {
    clearTimeout(this.timeout);
    this.timeout = setTimeout(task, delayMs);
  }

  /** Returns true when the configured interruption happened. */
  private interruptAt(stage: UpdateStage): boolean {
    if (this.interruption?.stage !== stage) {
      return false;
    }
    const {effect} = this.interruption;
    this.interruption = null;
    this.port[effect]();
    return true;
  }
}
