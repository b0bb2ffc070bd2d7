import noop from 'lodash/noop';
import {transferProgressed} from '../../core/transfers/downloads.slice';
import {selectFirmwareChecks} from '../../core/transfers/firmwareChecks.selectors';
import {
  firmwareJobChanged,
  firmwareJobDismissed,
  firmwareJobStarted,
} from '../../core/transfers/firmwareJobs.slice';
import {
  selectFirmwareJob,
  selectFirmwareJobs,
} from '../../core/transfers/transfers.selectors';
import {hasFirmwareUpdate} from '../../domain/transfers/bundledFirmware';
import {
  type FirmwareJob,
  isJobConfirmed,
  isJobRunning,
} from '../../domain/transfers/firmwareJob';
import type {Unsubscribe} from '../../utils/Emitter';
import {getUserMessage, UserFacingError} from '../../utils/errors';
import {CommandRefusedError} from '../bluetooth/commandErrors';
import type {DeviceConnection} from '../bluetooth/ConnectionManager';
import type {FlightComputerServices} from '../flightComputer/createFlightComputerServices';
import {toUserFacingError} from '../flights/flightErrors';
import type {ServiceContext, Startable} from '../ServiceContext';
import {createProgressReporter} from './createProgressReporter';
import {
  installFirmwareImage,
  isVerificationFailure,
} from './installFirmwareImage';
import {type FirmwareImage, loadFirmwareImage} from './loadFirmwareImage';

/** How often the progress is stored during one update, for display after an app kill. */
const CHECKPOINT_COUNT = 10;

/** Updates devices to the bundled firmware, and keeps each update's state across app kills. */
export class FirmwareUpdater implements Startable {
  private readonly busyDeviceIds = new Set<string>();
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    private readonly context: ServiceContext,
    private readonly flightComputer: FlightComputerServices,
  ) {}

  start(): void {
    const {store, connections} = this.context;
    for (const job of selectFirmwareJobs(store.getState())) {
      if (isJobRunning(job)) {
        this.changeJob(job.deviceId, {status: {state: 'interrupted'}});
      } else if (isJobConfirmed(job)) {
        store.dispatch(firmwareJobDismissed(job));
      }
    }
    this.unsubscribe = connections.connected.subscribe(connection =>
      this.confirmBuild(connection),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  /**
   * Starts or resumes an update. Rejects with the reason when it is refused
   * before the first block; any later outcome is the job's status.
   */
  async updateFirmware(deviceId: string): Promise<void> {
    if (this.busyDeviceIds.has(deviceId)) {
      throw new UserFacingError('This device is already being updated.');
    }
    this.busyDeviceIds.add(deviceId);
    try {
      const connection = this.context.connections.requireConnection(deviceId);
      await this.runJob(connection, await this.prepareUpdate(connection));
    } catch (error) {
      throw toUserFacingError(error);
    } finally {
      this.busyDeviceIds.delete(deviceId);
    }
  }

  /** Forgets an update's result once the device is known to run normally, and keeps it until then. */
  closeJob(deviceId: string): void {
    const {store, connections} = this.context;
    const job = this.getJob(deviceId);
    if (job === null || this.busyDeviceIds.has(deviceId)) {
      return;
    }
    const identity = connections.getConnection(deviceId)?.identity;
    const isSettled =
      job.status.state === 'done'
        ? job.status.reportedBuild !== null
        : identity?.isInRecoveryMode === false;
    store.dispatch(
      isSettled
        ? firmwareJobDismissed({deviceId})
        : firmwareJobChanged({deviceId, isPostponed: true}),
    );
  }

  private async prepareUpdate({
    deviceId,
    identity,
  }: DeviceConnection): Promise<FirmwareImage> {
    if (!hasFirmwareUpdate(identity)) {
      throw new UserFacingError('This device’s firmware is up to date.');
    }
    this.assertChecksPass(deviceId);
    const {firmwareAssets} = this.context.adapters;
    const image = await loadFirmwareImage(firmwareAssets, identity);
    await this.flightComputer.deployment.saveConfigBeforeUpdate(deviceId);
    return image;
  }

  private async runJob(
    connection: DeviceConnection,
    image: FirmwareImage,
  ): Promise<void> {
    const {deviceId, identity, channel} = connection;
    const {store, saveState} = this.context;
    const earlierJob = this.getJob(deviceId);
    const totalBytes = image.bytes.length;
    let stage: 'preparing' | 'offered' | 'accepted' = 'preparing';
    let confirmedByteCount = earlierJob?.bytesSent ?? 0;

    store.dispatch(
      firmwareJobStarted({
        deviceId,
        fromBuild: identity.firmwareBuild,
        toBuild: image.build,
        bytesSent: confirmedByteCount,
        totalBytes,
        status: {state: 'transferring'},
        isPostponed: false,
      }),
    );
    this.createReporter(deviceId, confirmedByteCount);
    try {
      await saveState();
      this.assertChecksPass(deviceId);
      stage = 'offered';
      await installFirmwareImage(channel, image, {
        onTransferStart: startOffset => {
          stage = 'accepted';
          confirmedByteCount = startOffset;
          this.changeJob(deviceId, {
            bytesSent: startOffset,
            status: {state: 'transferring'},
          });
          const reportProgress = this.createReporter(deviceId, startOffset);
          return byteCount => {
            confirmedByteCount = byteCount;
            reportProgress(byteCount);
          };
        },
        onVerificationStart: () => {
          this.flightComputer.arming.assertSafeToConfigure(deviceId);
          this.changeJob(deviceId, {
            bytesSent: totalBytes,
            status: {state: 'verifying'},
          });
        },
      });
      this.changeJob(deviceId, {status: {state: 'done', reportedBuild: null}});
    } catch (error) {
      const isRefused =
        stage === 'preparing' ||
        (stage === 'offered' && error instanceof CommandRefusedError);
      if (isRefused) {
        store.dispatch(
          earlierJob
            ? firmwareJobStarted(earlierJob)
            : firmwareJobDismissed({deviceId}),
        );
        throw error;
      }
      const errorMessage = getUserMessage(error, 'The update stopped.');
      this.changeJob(deviceId, {
        bytesSent: isVerificationFailure(error) ? 0 : confirmedByteCount,
        status: channel.isOpen
          ? {state: 'failed', errorMessage}
          : {state: 'interrupted'},
      });
    } finally {
      // If this write fails, the stored job reopens as interrupted, and the next connect corrects it.
      saveState().catch(noop);
    }
  }

  private createReporter(
    deviceId: string,
    startOffset: number,
  ): (byteCount: number) => void {
    const {store, clock} = this.context;
    return createProgressReporter(clock, startOffset, progress => {
      store.dispatch(transferProgressed({id: deviceId, progress}));
      const job = this.getJob(deviceId);
      if (
        job !== null &&
        progress.byteCount - job.bytesSent >= job.totalBytes / CHECKPOINT_COUNT
      ) {
        this.changeJob(deviceId, {bytesSent: progress.byteCount});
      }
    });
  }

  /** A device runs only a verified image, so the new build also settles an update whose last ack was lost. */
  private confirmBuild({deviceId, identity}: DeviceConnection): void {
    const job = this.getJob(deviceId);
    if (job === null || isJobRunning(job)) {
      return;
    }
    const {firmwareBuild, isInRecoveryMode} = identity;
    if (isInRecoveryMode) {
      if (job.status.state === 'done') {
        this.changeJob(deviceId, {
          bytesSent: 0,
          status: {state: 'interrupted'},
        });
      }
    } else if (job.status.state === 'done' || firmwareBuild === job.toBuild) {
      this.changeJob(deviceId, {
        bytesSent: job.totalBytes,
        status: {state: 'done', reportedBuild: firmwareBuild},
      });
    }
  }

  private assertChecksPass(deviceId: string): void {
    const {store, clock} = this.context;
    const blockingCheck = selectFirmwareChecks(
      store.getState(),
      deviceId,
      clock.getMonotonicMs(),
    ).find(({result}) => result !== 'passed');
    if (blockingCheck) {
      throw new UserFacingError(blockingCheck.detail);
    }
  }

  private getJob(deviceId: string): FirmwareJob | null {
    return selectFirmwareJob(this.context.store.getState(), deviceId);
  }

  private changeJob(deviceId: string, changes: Partial<FirmwareJob>): void {
    this.context.store.dispatch(firmwareJobChanged({...changes, deviceId}));
  }
}
