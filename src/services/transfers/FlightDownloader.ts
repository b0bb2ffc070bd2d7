import noop from 'lodash/noop';
import {
  selectFlight,
  selectStoredFlights,
} from '../../core/flights/flights.selectors';
import {
  downloadsQueued,
  flightListCleared,
  transferProgressed,
} from '../../core/transfers/downloads.slice';
import {
  selectBatchFlights,
  selectFlightLists,
} from '../../core/transfers/transfers.selectors';
import {type Flight, isCompleteFlight} from '../../domain/flights/flight';
import {
  isAwaitingReconnect,
  isDownloadActive,
  isDownloadStopped,
} from '../../domain/transfers/downloadRules';
import type {FlightListEntry} from '../../protocol/messages';
import type {Unsubscribe} from '../../utils/Emitter';
import {yieldToEventLoop} from '../../utils/yieldToEventLoop';
import {DisconnectedError} from '../bluetooth/commandErrors';
import type {DeviceConnection} from '../bluetooth/ConnectionManager';
import type {FlightServices} from '../flights/createFlightServices';
import {toUserFacingError} from '../flights/flightErrors';
import type {ServiceContext, Startable} from '../ServiceContext';
import {FlightDownload, RecordingChangedError} from './FlightDownload';
import type {FlightLister} from './FlightLister';

const FLIGHTS_PER_EVENT_LOOP_TURN = 4;

/** The download queue: one flight at a time, in the order in which they were queued. */
export class FlightDownloader implements Startable {
  private active: {download: FlightDownload; result: Promise<void>} | null =
    null;
  private queueRun: Promise<void> | null = null;
  private subscriptions: Unsubscribe[] = [];
  private isStopped = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly library: FlightServices['library'],
    private readonly lister: FlightLister,
  ) {}

  async start(): Promise<void> {
    const {connections, store} = this.context;
    this.subscriptions = [
      connections.connected.subscribe(({deviceId}) =>
        this.queueFlights(
          this.getFlightsOfDevice(deviceId).filter(isAwaitingReconnect),
        ),
      ),
      connections.disconnected.subscribe(({deviceId}) =>
        this.getFlightsOfDevice(deviceId)
          .filter(({downloadState}) => downloadState === 'queued')
          .forEach(({id}) => this.library.setDownloadState(id, 'paused')),
      ),
    ];
    const flights = selectStoredFlights(store.getState());
    for (const flight of flights.filter(isDownloadStopped)) {
      const byteCount = await this.publishStoredByteCount(flight);
      // A flight whose bytes are all stored is finished without its device.
      if (byteCount >= flight.byteCount && isAwaitingReconnect(flight)) {
        this.queueFlights([flight]);
      }
    }
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.active?.download.abort();
  }

  /** Queues every flight on the connected devices that the phone lacks, newest first. Resolves when the queue is idle. */
  async downloadAll(): Promise<void> {
    const {connections, store} = this.context;
    await this.lister.refreshLists();
    const lists = selectFlightLists(store.getState());
    await this.queueEntries(
      connections.getConnections().flatMap(connection => {
        const list = lists[connection.deviceId];
        const entries = list?.state === 'loaded' ? list.entries : [];
        return entries.map(entry => ({connection, entry})).reverse();
      }),
    );
    await this.queueRun;
  }

  /** Resolves once the flight is queued. */
  async downloadFlight(
    deviceId: string,
    entry: FlightListEntry,
  ): Promise<void> {
    const connection = this.context.connections.requireConnection(deviceId);
    await this.queueEntries([{connection, entry}]);
  }

  /** A flight whose device is not connected resumes when the device reconnects. */
  resumeDownloads(flightIds: string[]): void {
    const {store} = this.context;
    const flights = selectStoredFlights(store.getState()).filter(
      flight => flightIds.includes(flight.id) && isDownloadStopped(flight),
    );
    // The list is read again, because the recording can have changed on the device.
    flights.forEach(({deviceId}) =>
      store.dispatch(flightListCleared({deviceId: deviceId ?? ''})),
    );
    this.queueFlights(flights);
  }

  /** Keeps the bytes that have arrived, for Resume. A flight without any leaves the phone's list. */
  async cancelDownloads(): Promise<void> {
    const flights = selectBatchFlights(this.context.store.getState()).filter(
      flight => isDownloadActive(flight) || isAwaitingReconnect(flight),
    );
    flights.forEach(({id}) =>
      this.library.setDownloadState(
        id,
        'paused',
        'Cancelled. The part that arrived is kept.',
      ),
    );
    await this.abortActiveDownload();
    for (const flight of flights) {
      const isEmpty = (await this.publishStoredByteCount(flight)) === 0;
      const current = selectFlight(this.context.store.getState(), flight.id);
      if (isEmpty && current !== null && isDownloadStopped(current)) {
        await this.library.deleteFlight(flight.id);
        await yieldToEventLoop();
      }
    }
  }

  private async abortActiveDownload(): Promise<void> {
    this.active?.download.abort();
    await this.active?.result;
  }

  private getFlightsOfDevice(deviceId: string): Flight[] {
    return selectStoredFlights(this.context.store.getState()).filter(
      flight => flight.deviceId === deviceId,
    );
  }

  private async queueEntries(
    items: {connection: DeviceConnection; entry: FlightListEntry}[],
  ): Promise<void> {
    const flightIds: string[] = [];
    try {
      for (const {connection, entry} of items) {
        const {id} = await this.library.registerDownload(
          connection.identity,
          entry,
        );
        flightIds.push(id);
        if (flightIds.length % FLIGHTS_PER_EVENT_LOOP_TURN === 0) {
          await yieldToEventLoop();
        }
      }
    } finally {
      const state = this.context.store.getState();
      this.queueFlights(flightIds.flatMap(id => selectFlight(state, id) ?? []));
    }
  }

  private queueFlights(flights: Flight[]): void {
    const flightIds = flights
      .filter(flight => !isCompleteFlight(flight))
      .filter(({downloadState}) => downloadState !== 'downloading')
      .map(({id}) => id);
    if (flightIds.length === 0 || this.isStopped) {
      return;
    }
    const isNewBatch =
      this.queueRun === null &&
      !selectBatchFlights(this.context.store.getState()).some(
        isAwaitingReconnect,
      );
    this.context.store.dispatch(downloadsQueued({flightIds, isNewBatch}));
    flights
      .filter(isDownloadStopped)
      .forEach(({id}) => this.library.setDownloadState(id, 'queued'));
    this.queueRun ??= this.runQueue();
  }

  private async runQueue(): Promise<void> {
    // Lets the caller assign `queueRun` before this function can clear it.
    await Promise.resolve();
    for (let next = this.getNextFlight(); next; next = this.getNextFlight()) {
      const {context, library, lister} = this;
      const download = new FlightDownload(context, library, lister, next);
      this.active = {download, result: this.runDownload(download)};
      await this.active.result;
    }
    this.active = null;
    this.queueRun = null;
  }

  private getNextFlight(): Flight | undefined {
    return this.isStopped
      ? undefined
      : selectBatchFlights(this.context.store.getState()).find(
          ({downloadState}) => downloadState === 'queued',
        );
  }

  private async runDownload(download: FlightDownload): Promise<void> {
    this.library.setDownloadState(download.flight.id, 'downloading');
    try {
      await download.run();
    } catch (error) {
      await this.publishStoredByteCount(download.flight);
      if (!download.isAborted) {
        await this.handleFailure(download.flight, error);
      }
    }
  }

  private async handleFailure(flight: Flight, error: unknown): Promise<void> {
    const {id, deviceId} = flight;
    if (error instanceof DisconnectedError) {
      // The device can have reconnected while the last batch was being written.
      const connection = this.context.connections.getConnection(deviceId ?? '');
      this.library.setDownloadState(id, connection ? 'queued' : 'paused');
      return;
    }
    this.library.setDownloadState(
      id,
      'failed',
      toUserFacingError(error).message,
    );
    if (error instanceof RecordingChangedError) {
      // If a step fails, the failed flight or the device's list shows it.
      await this.library.deleteFlight(id).catch(noop);
      await this.queueEntries([error]).catch(noop);
    }
  }

  private async publishStoredByteCount({
    id,
    samplesFile,
  }: Flight): Promise<number> {
    const {adapters, store} = this.context;
    const byteCount =
      (await adapters.fileStore.getFileSize(samplesFile).catch(noop)) ?? 0;
    store.dispatch(
      transferProgressed({id, progress: {byteCount, bytesPerS: null}}),
    );
    return byteCount;
  }
}
