import type {DeviceLink, LinkConnection} from '../../platform/DeviceLink';
import {deviceMessageCodec} from '../../protocol/deviceMessageCodec';
import {FrameDecoder} from '../../protocol/FrameDecoder';
import type {
  Command,
  DeviceMessage,
  DeviceMessageOfType,
  PhoneMessage,
  Section,
  SectionEntry,
  SectionRequest,
  SectionValues,
  TransferMessage,
  WritableSectionValues,
} from '../../protocol/messages';
import {phoneMessageCodec} from '../../protocol/phoneMessageCodec';
import {Emitter} from '../../utils/Emitter';
import {DisconnectedError} from './commandErrors';
import {CommandQueue} from './CommandQueue';
import {FrameWriter} from './FrameWriter';

const MAX_SEQUENCE = 0xffff;

interface OpenLink {
  link: LinkConnection;
  writer: FrameWriter;
  commands: CommandQueue;
}

/** Exchanges protocol messages over one Bluetooth connection. It is not reused after it closes. */
export class DeviceChannel {
  readonly messages = new Emitter<DeviceMessage>();
  /** Emits once, when the connection drops or is closed. */
  readonly closed = new Emitter<void>();

  private openLink: OpenLink | null = null;
  private hasClosed = false;
  private lastArmingSequence: number | null = null;
  private readonly decoder = new FrameDecoder(frame => {
    const message = deviceMessageCodec.decodeMessage(frame);
    if (message !== null) {
      this.handleMessage(message);
    }
  });

  /** `lastSequence` varies per connection, so that an earlier connection's echo confirms nothing. */
  constructor(private lastSequence: number) {}

  get isOpen(): boolean {
    return this.openLink !== null;
  }

  get mtu(): number {
    return this.requireOpenLink().link.mtu;
  }

  async open(deviceLink: DeviceLink, bluetoothId: string): Promise<void> {
    const link = await deviceLink.connect(bluetoothId, {
      onNotification: bytes => {
        if (!this.hasClosed) {
          this.decoder.pushBytes(bytes);
        }
      },
      onDisconnect: () => this.handleClose(),
    });
    if (this.hasClosed) {
      await link.disconnect();
      throw new DisconnectedError();
    }
    const writer = new FrameWriter(link);
    this.openLink = {link, writer, commands: new CommandQueue(writer)};
  }

  async close(): Promise<void> {
    const link = this.openLink?.link;
    this.handleClose();
    await link?.disconnect();
  }

  /** Never returns the sequence number that the device's samples currently echo. */
  allocateSequence(): number {
    do {
      this.lastSequence = (this.lastSequence % MAX_SEQUENCE) + 1;
    } while (this.lastSequence === this.lastArmingSequence);
    return this.lastSequence;
  }

  /** Resolves once the device has acknowledged or answered the command. */
  sendCommand(
    command: Command,
    sequence = this.allocateSequence(),
  ): Promise<DeviceMessage> {
    return this.enqueueCommand(() => ({...command, sequence}));
  }

  async requestReply<Type extends DeviceMessage['type']>(
    command: Command,
    replyType: Type,
  ): Promise<DeviceMessageOfType<Type>> {
    const reply = await this.sendCommand(command);
    if (reply.type !== replyType) {
      throw new Error(
        `Command ${command.type} was answered with ${reply.type}, expected ${replyType}`,
      );
    }
    return reply as DeviceMessageOfType<Type>;
  }

  async readSection<Name extends Section>(
    request: SectionRequest & {section: Name},
  ): Promise<SectionValues[Name]> {
    const {section, value} = await this.requestReply(
      {...request, type: 'readConfig'},
      'config',
    );
    if (section !== request.section) {
      throw new Error(`Read of ${request.section} returned section ${section}`);
    }
    return value as SectionValues[Name];
  }

  async writeSection(
    entry: SectionEntry<WritableSectionValues>,
  ): Promise<void> {
    await this.sendCommand({type: 'writeConfig', ...entry});
  }

  async setClock(getUnixTimeMs: () => number): Promise<void> {
    await this.enqueueCommand(() => ({
      type: 'setClock',
      unixTimeMs: getUnixTimeMs(),
    }));
  }

  /** Resolves once the phone's Bluetooth stack has taken the frame. */
  async sendTransferMessage(message: TransferMessage): Promise<void> {
    await this.requireOpenLink().writer.writeFrame({
      getFrame: () => phoneMessageCodec.encodeMessage(message),
      mode: 'withoutResponse',
    });
  }

  async setHighThroughput(isEnabled: boolean): Promise<void> {
    await this.openLink?.link.setHighThroughput(isEnabled);
  }

  private async enqueueCommand(
    getMessage: () => PhoneMessage,
  ): Promise<DeviceMessage> {
    return this.requireOpenLink().commands.sendCommand(getMessage);
  }

  private requireOpenLink(): OpenLink {
    if (this.openLink === null) {
      throw new DisconnectedError();
    }
    return this.openLink;
  }

  private handleMessage(message: DeviceMessage): void {
    if (message.type === 'liveSample') {
      this.lastArmingSequence = message.sample.lastArmingSequence;
    }
    this.openLink?.commands.handleMessage(message);
    this.messages.emit(message);
  }

  private handleClose(): void {
    if (this.hasClosed) {
      return;
    }
    this.hasClosed = true;
    this.openLink?.commands.close();
    this.openLink = null;
    this.decoder.reset();
    this.closed.emit();
  }
}
