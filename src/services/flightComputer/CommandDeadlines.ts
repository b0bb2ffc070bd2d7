/** Both methods do nothing once a later command has replaced this one. */
interface CommandDeadline {
  expireAfter(timeoutMs: number): void;
  fail(failureMessage: string): void;
}

interface TrackedCommand {
  onFailure: (failureMessage: string | null) => void;
  timeout?: ReturnType<typeof setTimeout>;
}

/** Tracks the deadline of each device's latest command, and ignores the outcomes of earlier ones. */
export class CommandDeadlines {
  private readonly commandsByDeviceId = new Map<string, TrackedCommand>();

  /** `onFailure` receives null for a missed deadline, and can be called again with a message. */
  beginCommand(
    deviceId: string,
    onFailure: TrackedCommand['onFailure'],
  ): CommandDeadline {
    const command: TrackedCommand = {onFailure};
    const isLatest = () => this.commandsByDeviceId.get(deviceId) === command;
    clearTimeout(this.commandsByDeviceId.get(deviceId)?.timeout);
    this.commandsByDeviceId.set(deviceId, command);
    return {
      expireAfter: timeoutMs => {
        if (isLatest()) {
          command.timeout = setTimeout(() => onFailure(null), timeoutMs);
        }
      },
      fail: failureMessage => {
        if (isLatest()) {
          clearTimeout(command.timeout);
          onFailure(failureMessage);
        }
      },
    };
  }

  /** Ends the device's latest command now, as if its deadline had passed. */
  expireCommand(deviceId: string): void {
    const command = this.commandsByDeviceId.get(deviceId);
    this.commandsByDeviceId.delete(deviceId);
    clearTimeout(command?.timeout);
    command?.onFailure(null);
  }

  cancelCommands(): void {
    this.commandsByDeviceId.forEach(({timeout}) => clearTimeout(timeout));
    this.commandsByDeviceId.clear();
  }
}
