import noop from 'lodash/noop';
import type {KeyValueStore} from '../../platform/PlatformAdapters';
import {Emitter} from '../../utils/Emitter';

const WRITE_RETRY_DELAY_MS = 5000;

/**
 * The storage behind redux-persist. On its own, redux-persist overwrites a
 * value that it could not read and forgets a write that failed. This class
 * backs such a value up first, and writes a failed value again.
 */
export class GuardedStorage {
  readonly writeResults = new Emitter<{isSaved: boolean}>();

  private readonly loadedValues = new Map<string, string | null>();
  private readonly unsavedValues = new Map<string, string>();
  private readonly pendingBackupKeys = new Map<string, string>();
  private lastWrite: Promise<void> = Promise.resolve();
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(private readonly store: KeyValueStore) {}

  async getItem(key: string): Promise<string | null> {
    const value = await this.store.getItem(key);
    this.loadedValues.set(key, value);
    return value;
  }

  /** Never rejects; `writeResults` reports the outcome. */
  async setItem(key: string, value: string): Promise<void> {
    // A key whose read failed stays untouched, so that the next launch can read it.
    if (this.loadedValues.has(key)) {
      this.unsavedValues.set(key, value);
      await this.writeUnsavedValues().catch(noop);
    }
  }

  removeItem(key: string): Promise<void> {
    return this.store.removeItem(key);
  }

  /** Makes the next write of `key` copy its loaded value to `backupKey` first. */
  requireBackup(key: string, backupKey: string): void {
    this.pendingBackupKeys.set(key, backupKey);
  }

  /** Rejects when a value could not be written. It is written again on the next call, or after a delay. */
  writeUnsavedValues(): Promise<void> {
    this.lastWrite = this.lastWrite.catch(noop).then(async () => {
      clearTimeout(this.retryTimeout);
      try {
        for (const key of [...this.unsavedValues.keys()]) {
          await this.writeBackup(key);
          await this.writeLatestValue(key);
        }
      } catch (error) {
        this.scheduleRetry();
        this.writeResults.emit({isSaved: false});
        throw error;
      }
      this.writeResults.emit({isSaved: true});
    });
    return this.lastWrite;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimeout);
  }

  private scheduleRetry(): void {
    if (!this.isClosed) {
      this.retryTimeout = setTimeout(() => {
        this.writeUnsavedValues().catch(noop);
      }, WRITE_RETRY_DELAY_MS);
    }
  }

  private async writeBackup(key: string): Promise<void> {
    const backupKey = this.pendingBackupKeys.get(key);
    const loadedValue = this.loadedValues.get(key);
    if (backupKey !== undefined && loadedValue) {
      await this.store.setItem(backupKey, loadedValue);
      this.pendingBackupKeys.delete(key);
    }
  }

  private async writeLatestValue(key: string): Promise<void> {
    const value = this.unsavedValues.get(key);
    if (value !== undefined) {
      await this.store.setItem(key, value);
    }
    if (this.unsavedValues.get(key) === value) {
      this.unsavedValues.delete(key);
    }
  }
}
