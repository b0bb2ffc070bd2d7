import noop from 'lodash/noop';
import type {AppHarness} from '../../dev/harness/AppHarness';
import {
  formatBlueRavenHighRate,
  formatBlueRavenLowRate,
} from '../../dev/sampleLogs/formatVendorLogs';
import {
  receiveRecording,
  storeRecording,
} from '../../dev/sampleLogs/storeRecording';
import {
  selectFlight,
  selectStoredFlights,
} from '../../src/core/flights/flights.selectors';
import {encodeRecording} from '../../src/formats/recording/recordingCodec';
import {
  FLIGHTS_DIRECTORY,
  OVERVIEW_EXTENSION,
} from '../../src/services/flights/FlightFiles';
import {encodeUtf8} from '../../src/utils/utf8';
import {launchTestApp} from '../support/createTestHarness';
import {
  exportAndDeleteFlight,
  generateRecording,
  getCompleteFlights,
  getOnlyFlight,
  importContents,
  listFlightFiles,
} from './flightSupport';

const source = generateRecording({sampleRateHz: 5, sampleCount: 100});
const lowRateLog = formatBlueRavenLowRate(source);
const highRateLog = formatBlueRavenHighRate(
  generateRecording({sampleRateHz: 50, sampleCount: 250}),
);

const restartApp = async (harness: AppHarness): Promise<void> => {
  await harness.launchApp();
  await harness.advanceTime(1000);
};

const expectConsistentStorage = async (harness: AppHarness): Promise<void> => {
  const knownPaths = selectStoredFlights(harness.getState()).flatMap(
    ({samplesFile}) => [samplesFile, samplesFile + OVERVIEW_EXTENSION],
  );
  expect(knownPaths).toEqual(expect.arrayContaining(listFlightFiles(harness)));
  for (const {id} of getCompleteFlights(harness)) {
    await harness.waitForResult(
      harness.services.flights.reader.loadRecording(id),
    );
    await harness.waitForResult(
      harness.services.flights.reader.loadOverview(id),
    );
  }
};

const startImport = (harness: AppHarness, ...logs: string[]) => {
  harness.phone.chooseFiles = () =>
    Promise.resolve(
      logs.map(log => ({name: 'log.csv', bytes: encodeUtf8(log)})),
    );
  return harness.services.flights.importer.pickAndImportFiles();
};

interface KillCase {
  name: string;
  /** Prepares the phone, and returns the operation to interrupt. */
  prepare: (harness: AppHarness) => Promise<() => Promise<unknown>>;
  expectedFlightCounts: number[];
}

const KILL_CASES: KillCase[] = [
  {
    name: 'an import',
    prepare: harness => Promise.resolve(() => startImport(harness, lowRateLog)),
    expectedFlightCounts: [0, 1],
  },
  {
    name: 'an import that replaces a flight',
    prepare: async harness => {
      await importContents(harness, lowRateLog);
      return () => startImport(harness, lowRateLog, highRateLog);
    },
    expectedFlightCounts: [1],
  },
  {
    name: 'the end of a download',
    prepare: async harness => {
      const {id} = await receiveRecording(harness, source);
      return () => harness.services.flights.library.finalizeDownload(id);
    },
    expectedFlightCounts: [1],
  },
  {
    name: 'the end of a download that replaces an import',
    prepare: async harness => {
      await storeRecording(harness, source);
      await importContents(
        harness,
        (await exportAndDeleteFlight(harness)).bytes,
      );
      const {id} = await receiveRecording(harness, source);
      return () => harness.services.flights.library.finalizeDownload(id);
    },
    expectedFlightCounts: [1],
  },
  {
    name: 'a deletion',
    prepare: async harness => {
      const {id} = await storeRecording(harness, source);
      return () => harness.services.flights.library.deleteFlight(id);
    },
    expectedFlightCounts: [0, 1],
  },
  {
    name: 'an export',
    prepare: async harness => {
      const {id} = await storeRecording(harness, source);
      return () => harness.services.flights.exporter.createExportZip(id);
    },
    expectedFlightCounts: [1],
  },
];

describe('flight storage', () => {
  it.each(KILL_CASES)(
    'survives a kill at every storage operation of $name',
    async ({prepare, expectedFlightCounts}) => {
      for (
        let operationCount = 0, isKilled = true;
        isKilled;
        operationCount++
      ) {
        const harness = await launchTestApp();
        const runOperation = await prepare(harness);
        harness.process.killAfterStorageOperations(operationCount);
        runOperation().catch(noop);
        await harness.advanceTime(1000);
        isKilled = !harness.isAppRunning;
        await restartApp(harness);

        await expectConsistentStorage(harness);
        expect(expectedFlightCounts).toContain(
          selectStoredFlights(harness.getState()).length,
        );
        harness.stop();
      }
    },
    60_000,
  );

  it('finishes a deletion that a full disk and a kill left unsaved', async () => {
    const harness = await launchTestApp();
    const {id} = await storeRecording(harness, source);
    harness.phone.storage.isFull = true;
    await harness.waitForResult(
      harness.services.flights.library.deleteFlight(id),
    );
    harness.killApp();
    harness.phone.storage.isFull = false;
    await restartApp(harness);
    expect([
      selectStoredFlights(harness.getState()),
      listFlightFiles(harness),
    ]).toEqual([[], []]);
  });

  it('does not recover a flight whose deletion a kill interrupted', async () => {
    const harness = await launchTestApp();
    const {id} = await storeRecording(harness, source);
    harness.services.adapters.fileStore.deletePath = () => new Promise(noop);
    harness.services.flights.library.deleteFlight(id).catch(noop);
    await harness.advanceTime(1000);
    await restartApp(harness);
    expect([
      selectStoredFlights(harness.getState()),
      listFlightFiles(harness),
    ]).toEqual([[], []]);
  });

  it('pauses an unfinished download at start-up and keeps its bytes', async () => {
    const harness = await launchTestApp();
    const {id, samplesFile} = await receiveRecording(harness, source);
    harness.phone.storage.setFile(
      samplesFile,
      encodeRecording(source).slice(0, 500),
    );
    await restartApp(harness);
    expect(selectFlight(harness.getState(), id)?.downloadState).toBe('paused');
    expect(listFlightFiles(harness)).toEqual([samplesFile]);
  });

  it('lists a flight again after its metadata is lost, and does not download it twice', async () => {
    const harness = await launchTestApp();
    const {apogeeM, deviceId, deploymentConfigSnapshot} = await storeRecording(
      harness,
      source,
    );
    harness.phone.storage.keyValues.set('downrange:flights', '{unreadable');
    await restartApp(harness);

    const recovered = getOnlyFlight(harness);
    expect(recovered).toMatchObject({
      apogeeM,
      deviceId,
      deploymentConfigSnapshot,
    });
    expect((await receiveRecording(harness, source)).id).toBe(recovered.id);
  });

  it('keeps a recording of a later format version that it cannot list', async () => {
    const harness = await launchTestApp();
    const path = `${FLIGHTS_DIRECTORY}/later.recording`;
    harness.phone.storage.setFile(path, encodeRecording(source).fill(2, 4, 5));
    await restartApp(harness);
    expect(listFlightFiles(harness)).toEqual([path]);
  });
});
