import {Emitter} from '../../src/utils/Emitter';

/** One run of the app. After it is killed, its storage operations never take effect or settle. */
export class AppProcess {
  readonly killed = new Emitter<void>();
  storageOperationCount = 0;
  isAlive = true;
  /** Virtual time that each storage operation takes, during which other events can occur. */
  storageLatencyMs = 0;

  private fatalOperationNumber = Infinity;

  kill(): void {
    if (this.isAlive) {
      this.isAlive = false;
      this.killed.emit();
    }
  }

  /** Lets `operationCount` more storage operations finish, and kills the process inside the next. */
  killAfterStorageOperations(operationCount: number): void {
    this.fatalOperationNumber = this.storageOperationCount + operationCount + 1;
  }

  /** `runPartially` is the effect of an operation during which the process is killed. */
  async runStorageOperation<Result>(
    run: () => Result,
    runPartially?: () => void,
  ): Promise<Result> {
    // A native call never completes within the caller's stack frame.
    await (this.storageLatencyMs === 0
      ? Promise.resolve()
      : new Promise(resolve => setTimeout(resolve, this.storageLatencyMs)));
    this.storageOperationCount += 1;
    if (
      this.isAlive &&
      this.storageOperationCount === this.fatalOperationNumber
    ) {
      try {
        runPartially?.();
      } catch {
        // A killed process cannot observe the failure.
      }
      this.kill();
    }
    return this.isAlive ? run() : new Promise<never>(() => undefined);
  }
}
