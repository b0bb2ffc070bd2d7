import assert from 'node:assert/strict';
import pickBy from 'lodash/pickBy';
import uniqBy from 'lodash/uniqBy';
import type {AppHarness} from '../../dev/harness/AppHarness';
import {generateBundledImage} from '../../dev/simulator/transfers/standInFirmware';
import {
  selectFlightOfDeviceEntry,
  selectStoredFlights,
} from '../../src/core/flights/flights.selectors';
import {selectOwnChannel} from '../../src/core/radio/radio.selectors';
import {selectFlownTracks} from '../../src/core/tracking/tracking.selectors';
import {
  selectFirmwareNotice,
  selectIsTransferActive,
} from '../../src/core/transfers/transfers.selectors';
import {isCompleteFlight} from '../../src/domain/flights/flight';
import {isSameChannel} from '../../src/domain/radio/channelPlans';
import {getBundledFirmware} from '../../src/domain/transfers/bundledFirmware';
import {
  isAwaitingReconnect,
  isDownloadActive,
} from '../../src/domain/transfers/downloadRules';
import {OVERVIEW_EXTENSION} from '../../src/services/flights/FlightFiles';
import {
  getCheckpointPath,
  getTrackPath,
} from '../../src/services/tracking/trackPaths';
import {type LaunchDay, OWN_CHANNEL} from './LaunchDay';

/** Fails with the names of the truthy values. */
const assertNoneSet = (problem: string, values: Record<string, unknown>) => {
  const names = Object.keys(pickBy(values));
  assert.ok(names.length === 0, `${problem}: ${names.join(', ')}`);
};

const areBytesEqual = (first: Uint8Array | null, second?: Uint8Array) =>
  first !== null && second !== undefined && Buffer.compare(first, second) === 0;

const getCompleteFlights = (harness: AppHarness) =>
  selectStoredFlights(harness.getState()).filter(isCompleteFlight);

export const assertDownloadsIdentical = (harness: AppHarness): void => {
  for (const flight of getCompleteFlights(harness)) {
    const {source, deviceId, samplesFile} = flight;
    if (source.type === 'download') {
      const recording = harness.simulation.devices
        .find(device => device.deviceId === deviceId)
        ?.transfers.flights.recordings.find(
          ({flightId}) => flightId === source.deviceFlightId,
        );
      assert.ok(
        areBytesEqual(
          harness.phone.storage.getFile(samplesFile),
          recording?.bytes,
        ),
        `Download differs from the device's recording: ${deviceId} ${flight.name}`,
      );
    }
  }
};

export const assertNoDuplicateFlights = (harness: AppHarness): void => {
  const flights = getCompleteFlights(harness);
  assert.ok(
    uniqBy(flights, 'fingerprint').length === flights.length,
    `Duplicate among the flights: ${flights.map(({name}) => name)}`,
  );
};

export const assertFlightsOpen = async (harness: AppHarness): Promise<void> => {
  const {reader} = harness.services.flights;
  for (const {id, name, sampleCount} of getCompleteFlights(harness)) {
    const [overview, recording] = await harness
      .waitForResult(
        Promise.all([reader.loadOverview(id), reader.loadRecording(id)]),
      )
      .catch(error => assert.fail(`Flight does not open: ${name}: ${error}`));
    assert.ok(overview.endMs > overview.startMs, `Empty overview: ${name}`);
    assert.equal(recording.samples.timeMs.length, sampleCount);
  }
};

/** Holds after a start-up, which deletes what a kill left behind. */
export const assertNoOrphanedFiles = (harness: AppHarness): void => {
  const state = harness.getState();
  const referencedPaths = [
    ...selectStoredFlights(state).flatMap(({samplesFile}) => [
      samplesFile,
      samplesFile + OVERVIEW_EXTENSION,
    ]),
    ...Object.values(state.trackers.summariesByTrackId).flatMap(
      ({trackId, isOpen, isDeleted, flight}) => [
        ...(isOpen || (flight && !isDeleted) ? [getTrackPath(trackId)] : []),
        ...(isOpen ? [getCheckpointPath(trackId)] : []),
      ],
    ),
  ];
  const orphanedPaths = harness.phone.storage
    .listFilePaths()
    .filter(path => !referencedPaths.includes(path));
  assert.ok(orphanedPaths.length === 0, `Orphaned files: ${orphanedPaths}`);
};

/** Holds once every device is connected and the user is idle. */
export const assertNothingInProgress = (harness: AppHarness): void => {
  const state = harness.getState();
  const {devices, deviceLink} = harness.simulation;
  const flights = selectStoredFlights(state);
  assertNoneSet('Stuck in progress', {
    arm: Object.values(state.arming.armRequestByDeviceId).some(
      ({status}) => status === 'pending',
    ),
    disarm: Object.keys(state.armingHistory.disarmByDeviceId).length,
    deploymentRead: Object.values(state.deployment.byDeviceId).some(
      ({isCurrent}) => !isCurrent,
    ),
    connection: Object.values(state.connections.stateByDeviceId).some(
      connectionState => connectionState !== 'connected',
    ),
    bluetoothScan: deviceLink.isScanning,
    highThroughput: devices.some(({isHighThroughput}) => isHighThroughput),
    channelScan: state.radio.scan?.status === 'running',
    monitoring: state.radio.monitoring ?? state.tracks.monitoredChannel,
    channelRestore: Object.keys(state.ownChannels.needsRestoreByDeviceId)
      .length,
    transfer: selectIsTransferActive(state),
    download: flights.some(
      flight => isDownloadActive(flight) || isAwaitingReconnect(flight),
    ),
    import: state.imports.progress,
    unsavedPackets: state.tracks.hasUnsavedPackets,
    unsavedState: state.storageHealth.hasUnsavedChanges,
    airborneTrack: selectFlownTracks(state).some(
      ({isOpen, phase}) => isOpen && phase !== 'landed',
    ),
    liveTrackSave: selectFlownTracks(state).some(
      ({trackId}) =>
        !flights.some(
          ({source}) =>
            source.type === 'liveTrack' &&
            source.trackId === trackId &&
            source.isFinal,
        ),
    ),
  });
};

export const assertOnOwnChannel = ({harness, station}: LaunchDay): void => {
  const stored = selectOwnChannel(harness.getState(), station.deviceId);
  assert.ok(
    [station.channel, stored].every(
      channel => channel !== null && isSameChannel(channel, OWN_CHANNEL),
    ),
    `Not on the own channel: tuned ${station.channel.channel}, stored ${stored?.channel}`,
  );
};

export const assertAllDownloaded = (harness: AppHarness): void => {
  for (const {deviceId, transfers} of harness.simulation.devices) {
    for (const recording of transfers.flights.recordings) {
      const flight = selectFlightOfDeviceEntry(
        harness.getState(),
        deviceId,
        recording,
      );
      assert.ok(
        flight?.downloadState === 'complete' &&
          areBytesEqual(
            harness.phone.storage.getFile(flight.samplesFile),
            recording.bytes,
          ),
        `Not downloaded: ${deviceId} flight ${recording.flightId} is ${flight?.downloadState}`,
      );
    }
  }
};

export const assertUpdated = ({harness, deviceToUpdate}: LaunchDay): void => {
  const {deviceId, identity, transfers} = deviceToUpdate;
  const {fileName, build} = getBundledFirmware(identity);
  assertNoneSet('Update incomplete', {
    image: !areBytesEqual(
      transfers.firmware.installedImage,
      generateBundledImage(fileName),
    ),
    build: identity.firmwareBuild !== build,
    notice: selectFirmwareNotice(harness.getState(), deviceId),
  });
};

/** Holds after the services have stopped. */
export const assertNoSubscriptions = (harness: AppHarness): void => {
  const {phone, simulation, services} = harness;
  assertNoneSet('Leaked subscriptions', {
    bluetooth: simulation.deviceLink.subscriptionCount,
    foreground: phone.isForeground.watcherCount,
    network: phone.isOnline.watcherCount,
    location: phone.position.watcherCount,
    heading: phone.magneticHeadingDeg.watcherCount,
    connected: services.connections.connected.listenerCount,
    disconnected: services.connections.disconnected.listenerCount,
    messages: services.connections.messages.listenerCount,
  });
};
