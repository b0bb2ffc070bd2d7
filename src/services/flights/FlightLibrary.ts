import {v4 as createUuid} from 'uuid';
import {
  selectCompleteFlight,
  selectFlight,
  selectFlightOfDeviceEntry,
  selectLaunch,
} from '../../core/flights/flights.selectors';
import {
  type FlightChanges,
  flightsChanged,
} from '../../core/flights/flights.slice';
import {type DeviceIdentity, getDeviceId} from '../../domain/devices/device';
import {supersedesLiveFlight} from '../../domain/flights/duplicateFlights';
import {
  type CompleteFlight,
  type Flight,
  type IncompleteFlight,
  isCompleteFlight,
  normalizeFlightName,
} from '../../domain/flights/flight';
import type {FlightListEntry} from '../../protocol/messages';
import {UserFacingError} from '../../utils/errors';
import type {ServiceContext} from '../ServiceContext';
import type {TrackingServices} from '../tracking/createTrackingServices';
import {requireFlight} from './flightErrors';
import {createSamplesPath} from './FlightFiles';
import type {FlightIndex} from './FlightIndex';
import {storeDownloadedFlight} from './storeUniqueFlight';

/** What downloads and the user can do to the stored flights. Every rejection is a UserFacingError. */
export class FlightLibrary {
  constructor(
    private readonly context: ServiceContext,
    private readonly index: FlightIndex,
    private readonly tracking: Pick<TrackingServices, 'deleteTrack'>,
  ) {}

  /** Returns the phone's copy of the entry, complete or not, or a new queued flight. */
  registerDownload(
    device: DeviceIdentity,
    entry: FlightListEntry,
  ): Promise<Flight> {
    return this.index.runExclusively(async () => {
      const deviceId = getDeviceId(device);
      const stored = selectFlightOfDeviceEntry(
        this.getState(),
        deviceId,
        entry,
      );
      if (stored) {
        return stored;
      }
      const identity = this.index.createIdentity(`Flight ${entry.flightId}`, {
        type: 'download',
        deviceFlightId: entry.flightId,
      });
      await this.index.storeFlight({
        ...identity,
        kind: device.kind === 'tracker' ? 'tracker' : 'altimeter',
        deviceId,
        deviceName: device.name,
        startedAt: entry.startedAt,
        samplesFile: createSamplesPath(),
        byteCount: entry.byteCount,
        crc32: entry.crc32,
        downloadState: 'queued',
        failureMessage: null,
      });
      return this.getFlight(identity.id);
    });
  }

  /** Has no effect on a complete or deleted flight. */
  setDownloadState(
    flightId: string,
    downloadState: IncompleteFlight['downloadState'],
    failureMessage: string | null = null,
  ): void {
    const flight = selectFlight(this.getState(), flightId);
    if (flight && !isCompleteFlight(flight)) {
      this.context.store.dispatch(
        flightsChanged({[flightId]: {downloadState, failureMessage}}),
      );
    }
  }

  /** Rejects with ChecksumMismatchError when the file's size or CRC-32 differs from the device's. */
  finalizeDownload(flightId: string): Promise<CompleteFlight> {
    return this.index.runExclusively(async () => {
      const flight = this.getFlight(flightId);
      if (!isCompleteFlight(flight)) {
        const file = await this.index.files.openVerifiedRecording(flight);
        await storeDownloadedFlight(this.index, {
          ...(await this.index.buildFlight(flight, flight, file)),
          deviceId: flight.deviceId,
          deviceName: flight.deviceName,
          startedAt: flight.startedAt,
        });
      }
      return requireFlight(selectCompleteFlight(this.getState(), flightId));
    });
  }

  renameFlight(flightId: string, typedName: string): Promise<void> {
    return this.index.runExclusively(() => {
      const name = normalizeFlightName(typedName);
      if (name === '') {
        throw new UserFacingError('Enter a name for this flight.');
      }
      return this.saveChanges({[this.getFlight(flightId).id]: {name}});
    });
  }

  /** With a null `launchId`, the flight becomes a launch of its own. */
  moveFlightToLaunch(flightId: string, launchId: string | null): Promise<void> {
    return this.index.runExclusively(() => {
      const members =
        launchId === null
          ? []
          : requireFlight(selectLaunch(this.getState(), launchId)).flights;
      const launchGroupId = members[0]?.launchGroupId ?? createUuid();
      const movedFlights = [
        this.getFlight(flightId),
        ...members.filter(member => member.launchGroupId === null),
      ];
      return this.saveChanges(
        Object.fromEntries(
          movedFlights.map(({id}) => [
            id,
            {launchGroupId, isLaunchGroupManual: true},
          ]),
        ),
      );
    });
  }

  /** Also deletes the live track that a downloaded tracker flight hides. */
  deleteFlight(flightId: string): Promise<void> {
    return this.index.runExclusively(async () => {
      const flight = selectFlight(this.getState(), flightId);
      if (flight === null) {
        return;
      }
      const hiddenFlights = this.index.flights.filter(other =>
        supersedesLiveFlight(flight, other),
      );
      for (const deleted of [...hiddenFlights, flight]) {
        if (deleted.source.type === 'liveTrack') {
          await this.tracking.deleteTrack(deleted.source.trackId);
        }
        await this.index.removeFlight(deleted.samplesFile);
      }
    });
  }

  private getState() {
    return this.context.store.getState();
  }

  private getFlight(flightId: string): Flight {
    return requireFlight(selectFlight(this.getState(), flightId));
  }

  private saveChanges(changes: Record<string, FlightChanges>): Promise<void> {
    this.context.store.dispatch(flightsChanged(changes));
    return this.context.saveState();
  }
}
