import {transferProgressed} from '../../core/transfers/downloads.slice';
import {selectFirmwareNotice} from '../../core/transfers/transfers.selectors';
import type {Flight} from '../../domain/flights/flight';
import type {FlightListEntry} from '../../protocol/messages';
import {UserFacingError} from '../../utils/errors';
import {CommandRefusedError} from '../bluetooth/commandErrors';
import type {DeviceConnection} from '../bluetooth/ConnectionManager';
import type {FlightServices} from '../flights/createFlightServices';
import {ChecksumMismatchError} from '../flights/flightErrors';
import type {ServiceContext} from '../ServiceContext';
import {createProgressReporter} from './createProgressReporter';
import type {FlightLister} from './FlightLister';
import {receiveFlightBytes} from './receiveFlightBytes';
import {TransferAbortedError, TransferSession} from './TransferSession';

const MAX_ATTEMPT_COUNT = 2;

/** The device now holds other data under the flight's id, so the stored part cannot be continued. */
export class RecordingChangedError extends Error {
  constructor(
    readonly connection: DeviceConnection,
    readonly entry: FlightListEntry,
  ) {
    super(`Byte count or CRC-32 of device flight ${entry.flightId} changed`);
  }
}

/** One run of one flight's download. The size of the flight's file is its resume offset. */
export class FlightDownload {
  isAborted = false;

  private session: TransferSession | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly library: FlightServices['library'],
    private readonly lister: FlightLister,
    readonly flight: Flight,
  ) {}

  /** Resolves once the flight is complete. A CRC-32 mismatch restarts it from offset 0, once. */
  async run(): Promise<void> {
    const {id, samplesFile} = this.flight;
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
      await this.receiveMissingBytes();
      try {
        await this.library.finalizeDownload(id);
        return;
      } catch (error) {
        if (!(error instanceof ChecksumMismatchError)) {
          throw error;
        }
        await this.context.adapters.fileStore.deletePath(samplesFile);
      }
    }
    throw new UserFacingError(
      'The flight arrived damaged twice. Restart the device and resume.',
    );
  }

  abort(): void {
    this.isAborted = true;
    this.session?.abort();
  }

  private async receiveMissingBytes(): Promise<void> {
    const {store, clock, connections, adapters} = this.context;
    const {id, deviceId, samplesFile, byteCount} = this.flight;
    const startOffset =
      (await adapters.fileStore.getFileSize(samplesFile)) ?? 0;
    if (startOffset >= byteCount) {
      return;
    }
    const connection = connections.requireConnection(deviceId ?? '');
    const entry = await this.findDeviceEntry(connection);
    if (this.isAborted) {
      throw new TransferAbortedError('The download was aborted');
    }
    const session = new TransferSession(connection.channel);
    this.session = session;
    try {
      await receiveFlightBytes(session, {
        entry,
        startOffset,
        appendBytes: bytes =>
          adapters.fileStore.appendBytes(samplesFile, bytes),
        onProgress: createProgressReporter(clock, startOffset, progress =>
          store.dispatch(transferProgressed({id, progress})),
        ),
      });
    } finally {
      session.close();
    }
  }

  private async findDeviceEntry(
    connection: DeviceConnection,
  ): Promise<FlightListEntry> {
    const state = this.context.store.getState();
    if (selectFirmwareNotice(state, connection.deviceId) === 'updating') {
      throw new UserFacingError(
        'The device is being updated. Resume when the update is done.',
      );
    }
    const {source, byteCount, crc32} = this.flight;
    const entry = (await this.lister.getList(connection)).find(
      ({flightId}) =>
        source.type === 'download' && flightId === source.deviceFlightId,
    );
    if (entry === undefined) {
      throw new CommandRefusedError('notFound');
    }
    if (entry.byteCount !== byteCount || entry.crc32 !== crc32) {
      throw new RecordingChangedError(connection, entry);
    }
    return entry;
  }
}
