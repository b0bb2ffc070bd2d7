import noop from 'lodash/noop';
import remove from 'lodash/remove';
import {
  type DeviceMessage,
  type PhoneMessage,
  UNPROMPTED_SEQUENCE,
} from '../../protocol/messages';
import {phoneMessageCodec} from '../../protocol/phoneMessageCodec';
import {deviceMessageCodec} from '../../protocol/deviceMessageCodec';
import {
  CommandInterruptedError,
  CommandRefusedError,
  CommandTimeoutError,
  DisconnectedError,
} from './commandErrors';
import type {FrameWriter} from './FrameWriter';

export const ACK_TIMEOUT_MS = 2000;
const MAX_RETRY_COUNT = 3;

interface PendingCommand {
  /** Called for each attempt, so that a retry of setClock reads the clock again. */
  getMessage: () => PhoneMessage;
  message: PhoneMessage;
  attemptCount: number;
  resolve: (reply: DeviceMessage) => void;
  reject: (error: Error) => void;
}

const isArm = (message: PhoneMessage): boolean =>
  message.type === 'setArmed' && message.isArmed;

const isDisarm = (message: PhoneMessage): boolean =>
  message.type === 'setArmed' && !message.isArmed;

const isAnswerTo = (command: PhoneMessage, reply: DeviceMessage): boolean => {
  const replyFrameType =
    reply.type === 'ack'
      ? reply.frameType
      : deviceMessageCodec.getFrameType(reply.type);
  if (replyFrameType !== phoneMessageCodec.getFrameType(command.type)) {
    return false;
  }
  return (
    command.type === 'setClock' ||
    ('sequence' in reply &&
      reply.sequence !== UNPROMPTED_SEQUENCE &&
      reply.sequence === command.sequence)
  );
};

/** Keeps one command in flight per device, with the ack timeout and retries. */
export class CommandQueue {
  private readonly waitingCommands: PendingCommand[] = [];
  private commandInFlight: PendingCommand | null = null;
  private ackTimeout: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(private readonly writer: FrameWriter) {}

  /** Resolves with the reply, or with the ack of a command that returns no data. */
  sendCommand(getMessage: () => PhoneMessage): Promise<DeviceMessage> {
    return new Promise((resolve, reject) => {
      if (this.isClosed) {
        throw new DisconnectedError();
      }
      const message = getMessage();
      // Rejects a value that the wire format cannot hold before it is queued.
      phoneMessageCodec.encodeMessage(message);
      const command = {getMessage, message, attemptCount: 0, resolve, reject};
      if (isDisarm(message)) {
        this.interruptForDisarm(command);
      } else {
        this.waitingCommands.push(command);
      }
      this.startNextCommand();
    });
  }

  handleMessage(reply: DeviceMessage): void {
    const command = this.commandInFlight;
    if (command === null || !isAnswerTo(command.message, reply)) {
      return;
    }
    if (reply.type === 'ack' && reply.status !== 'ok') {
      command.reject(new CommandRefusedError(reply.status));
    } else {
      command.resolve(reply);
    }
    this.clearCommandInFlight();
    this.startNextCommand();
  }

  /** Rejects every command, so that none is sent again after a reconnect. */
  close(): void {
    this.isClosed = true;
    this.failCommandInFlight(new DisconnectedError());
    this.waitingCommands
      .splice(0)
      .forEach(command => command.reject(new DisconnectedError()));
  }

  private interruptForDisarm(disarm: PendingCommand): void {
    this.failCommandInFlight(new CommandInterruptedError());
    remove(this.waitingCommands, ({message}) => isArm(message)).forEach(arm =>
      arm.reject(new CommandInterruptedError()),
    );
    this.waitingCommands.unshift(disarm);
  }

  private startNextCommand(): void {
    if (this.commandInFlight === null) {
      this.commandInFlight = this.waitingCommands.shift() ?? null;
      if (this.commandInFlight !== null) {
        this.sendAttempt(this.commandInFlight);
      }
    }
  }

  private sendAttempt(command: PendingCommand): void {
    command.attemptCount += 1;
    this.ackTimeout = setTimeout(
      () => this.handleAckTimeout(command),
      ACK_TIMEOUT_MS,
    );
    this.writer
      .writeFrame({
        getFrame: () =>
          this.commandInFlight === command
            ? phoneMessageCodec.encodeMessage(command.getMessage())
            : null,
        mode: 'withResponse',
        isUrgent: isDisarm(command.message),
      })
      // A failed write is treated as a lost one: the ack timeout retries it.
      .catch(noop);
  }

  private handleAckTimeout(command: PendingCommand): void {
    if (command.attemptCount <= MAX_RETRY_COUNT) {
      this.sendAttempt(command);
    } else {
      this.failCommandInFlight(new CommandTimeoutError());
      this.startNextCommand();
    }
  }

  private failCommandInFlight(error: Error): void {
    this.commandInFlight?.reject(error);
    this.clearCommandInFlight();
  }

  private clearCommandInFlight(): void {
    clearTimeout(this.ackTimeout);
    this.commandInFlight = null;
  }
}
