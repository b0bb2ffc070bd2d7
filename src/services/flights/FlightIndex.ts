import noop from 'lodash/noop';
import {v4 as createUuid} from 'uuid';
import {
  selectFlight,
  selectStoredFlights,
} from '../../core/flights/flights.selectors';
import {
  type FlightChanges,
  flightRemoved,
  flightsChanged,
  flightStored,
} from '../../core/flights/flights.slice';
import {getDeviceId} from '../../domain/devices/device';
import {analyzeFlight} from '../../domain/flights/analyzeFlight';
import type {CompleteFlight, Flight} from '../../domain/flights/flight';
import {groupFlightsByLaunch} from '../../domain/flights/groupFlightsByLaunch';
import type {Recording, RecordingInfo} from '../../domain/flights/recording';
import type {RecordingFile} from '../../formats/recording/RecordingFile';
import type {ServiceContext} from '../ServiceContext';
import {runWithUserErrors} from './flightErrors';
import type {FlightFiles, StoredRecording} from './FlightFiles';

/** The part of a flight that does not come from its recording. */
type FlightIdentity = Pick<
  Flight,
  'id' | 'name' | 'source' | 'addedAt' | 'launchGroupId' | 'isLaunchGroupManual'
>;

const getRecordingDeviceId = ({kind, deviceSerial}: RecordingInfo) =>
  deviceSerial === null
    ? null
    : getDeviceId({
        kind: kind === 'tracker' ? 'tracker' : 'flightComputer',
        serial: deviceSerial,
      });

/**
 * Keeps the `flights` slice and the flight files consistent. A file is written
 * before its metadata and deleted after it, so that an app kill leaves at most
 * a file without metadata, which the next start-up resolves.
 */
export class FlightIndex {
  private queueEnd: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: ServiceContext,
    readonly files: FlightFiles,
  ) {}

  get flights(): Flight[] {
    return selectStoredFlights(this.context.store.getState());
  }

  /** Runs the tasks one at a time. Rejects with UserFacingError. */
  runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueEnd.then(() => runWithUserErrors(task));
    this.queueEnd = result.catch(noop);
    return result;
  }

  createIdentity(name: string, source: Flight['source']): FlightIdentity {
    return {
      id: createUuid(),
      name,
      source,
      addedAt: this.context.clock.getWallTimeMs(),
      launchGroupId: null,
      isLaunchGroupManual: false,
    };
  }

  /** Analyzes a stored recording and writes its overview. The state is unchanged. */
  async buildFlight(
    identity: FlightIdentity,
    {samplesFile, byteCount, crc32}: StoredRecording,
    file: RecordingFile,
  ): Promise<CompleteFlight> {
    const recording = await file.readRecording();
    const summary = await analyzeFlight(recording);
    await this.files.storeOverview(samplesFile, recording);
    const {id, name, source, addedAt, launchGroupId, isLaunchGroupManual} =
      identity;
    return {
      id,
      name,
      source,
      addedAt,
      launchGroupId,
      isLaunchGroupManual,
      samplesFile,
      byteCount,
      crc32,
      ...summary,
      kind: recording.kind,
      deviceId: getRecordingDeviceId(recording),
      deviceName: recording.deviceName,
      startedAt: recording.startedAt,
      deploymentConfigSnapshot: recording.deploymentConfig,
      downloadState: 'complete',
    };
  }

  async buildFlightFromFile(
    identity: FlightIdentity,
    samplesFile: string,
  ): Promise<CompleteFlight> {
    const file = await this.files.openRecording(samplesFile);
    return this.buildFlight(
      identity,
      await this.files.measureRecording(samplesFile),
      file,
    );
  }

  /** Writes the recording to `samplesFile` and analyzes it. A failure leaves no file behind. */
  async writeFlight(
    identity: FlightIdentity,
    recording: Recording,
    samplesFile: string,
  ): Promise<CompleteFlight> {
    try {
      await this.files.writeRecording(samplesFile, recording);
      // Analyzing the stored values gives the same figures as an export of them.
      return await this.buildFlightFromFile(identity, samplesFile);
    } catch (error) {
      await this.files.deleteFiles(samplesFile).catch(noop);
      throw error;
    }
  }

  /**
   * Adds the flight, and removes the one with its id and the one with
   * `replacedId` in the same save. A failed save does not reject: the
   * recording is in storage, and storageHealth tells the user.
   */
  async storeFlight(flight: Flight, replacedId = flight.id): Promise<void> {
    const {store} = this.context;
    const replacedFile = selectFlight(
      store.getState(),
      replacedId,
    )?.samplesFile;
    store.dispatch(flightStored(flight));
    if (replacedId !== flight.id) {
      store.dispatch(flightRemoved(replacedId));
    }
    this.regroupFlights();
    const isSaved = await this.trySaveState();
    if (isSaved && replacedFile && replacedFile !== flight.samplesFile) {
      await this.files.deleteFiles(replacedFile);
    }
  }

  /**
   * Deletes the files also when the storage is too full to save, which frees
   * the space to do so. The marker lets the next start-up finish after a kill.
   */
  async removeFlight(samplesFile: string): Promise<void> {
    await this.files.writeDeletionMarker(samplesFile);
    const flight = this.flights.find(
      other => other.samplesFile === samplesFile,
    );
    if (flight) {
      this.context.store.dispatch(flightRemoved(flight.id));
    }
    const isSaved = await this.trySaveState();
    await this.files.deleteFiles(samplesFile);
    if (isSaved || (await this.trySaveState())) {
      await this.files.removeDeletionMarker(samplesFile);
    }
  }

  private regroupFlights(): void {
    const {flights} = this;
    const groupIds = groupFlightsByLaunch(flights, createUuid);
    const changes: Record<string, FlightChanges> = {};
    for (const {id, launchGroupId} of flights) {
      if (groupIds.get(id) !== launchGroupId) {
        changes[id] = {launchGroupId: groupIds.get(id)};
      }
    }
    this.context.store.dispatch(flightsChanged(changes));
  }

  private trySaveState(): Promise<boolean> {
    return this.context.saveState().then(
      () => true,
      () => false,
    );
  }
}
