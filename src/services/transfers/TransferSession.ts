import type {DeviceMessage, TransferMessage} from '../../protocol/messages';
import type {Unsubscribe} from '../../utils/Emitter';
import {
  CommandRefusedError,
  DisconnectedError,
} from '../bluetooth/commandErrors';
import {ACK_TIMEOUT_MS} from '../bluetooth/CommandQueue';
import type {DeviceChannel} from '../bluetooth/DeviceChannel';

export class TransferAbortedError extends Error {}

type WithoutSequence<Message> = Message extends unknown
  ? Omit<Message, 'sequence'>
  : never;

const REPLY_TYPES: DeviceMessage['type'][] = [
  'flightChunk',
  'firmwareProgress',
];

/** Sends the windowed frames of one transfer, and lets it read the replies one at a time. */
export class TransferSession {
  private readonly replies: DeviceMessage[] = [];
  private readonly sentSequences = new Set<number>();
  private readonly subscriptions: Unsubscribe[];
  private error: Error | null = null;
  private resumeReader: (() => void) | null = null;

  constructor(readonly channel: DeviceChannel) {
    this.subscriptions = [
      channel.messages.subscribe(message => this.handleMessage(message)),
      channel.closed.subscribe(() => this.fail(new DisconnectedError())),
    ];
    if (!channel.isOpen) {
      this.fail(new DisconnectedError());
    }
    void channel.setHighThroughput(true);
  }

  get hasUnreadReply(): boolean {
    return this.replies.length > 0;
  }

  /** Throws after `abort`, a disconnect or a nack of a sent frame. */
  assertActive(): void {
    if (this.error !== null) {
      throw this.error;
    }
  }

  /** Returns the frame's sequence number. A failed write counts as a lost frame, which the window repeats. */
  async sendMessage(
    message: WithoutSequence<TransferMessage>,
  ): Promise<number> {
    this.assertActive();
    const sequence = this.channel.allocateSequence();
    this.sentSequences.add(sequence);
    await Promise.allSettled([
      this.channel.sendTransferMessage({...message, sequence}),
    ]);
    return sequence;
  }

  /** Resolves null when no reply arrives within the ack timeout. */
  async readReply(): Promise<DeviceMessage | null> {
    if (!this.hasUnreadReply && this.error === null) {
      await new Promise<void>(resolve => {
        const timeout = setTimeout(resolve, ACK_TIMEOUT_MS);
        this.resumeReader = () => {
          clearTimeout(timeout);
          resolve();
        };
      });
      this.resumeReader = null;
    }
    this.assertActive();
    return this.replies.shift() ?? null;
  }

  /** Makes the transfer's next step throw TransferAbortedError. */
  abort(): void {
    this.error = new TransferAbortedError('The transfer was aborted');
    this.resumeReader?.();
  }

  close(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    void this.channel.setHighThroughput(false);
  }

  private handleMessage(message: DeviceMessage): void {
    if (REPLY_TYPES.includes(message.type)) {
      this.replies.push(message);
      this.resumeReader?.();
    } else if (
      message.type === 'ack' &&
      message.status !== 'ok' &&
      this.sentSequences.has(message.sequence)
    ) {
      this.fail(new CommandRefusedError(message.status));
    }
  }

  private fail(error: Error): void {
    this.error ??= error;
    this.resumeReader?.();
  }
}
