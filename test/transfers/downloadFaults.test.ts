import range from 'lodash/range';
import type {AppHarness} from '../../dev/harness/AppHarness';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {generateFlight} from '../../dev/simulator/flight/generateFlight';
import type {FlightStorage} from '../../dev/simulator/transfers/FlightStorage';
import {
  downloadAll,
  expectExactCopies,
  FAULT_OFFSET,
  FLIGHT,
  getDownloadStates,
  getFlights,
  getStoredByteCount,
  LAUNCH_TIME_MS,
  setUpDownload,
  startDownload,
  waitUntilComplete,
} from './downloadSupport';

const countRequestsFor = (storage: FlightStorage, byteOffset: number) =>
  storage.receivedRequests.filter(
    ({offset, byteCount}) =>
      offset <= byteOffset && byteOffset < offset + byteCount,
  ).length;

const getFirstRequestedOffset = (storage: FlightStorage) =>
  storage.receivedRequests.find(({byteCount}) => byteCount > 0)?.offset;

const resumeAll = async (harness: AppHarness) => {
  harness.services.transfers.downloader.resumeDownloads(
    getFlights(harness).map(({id}) => id),
  );
  await waitUntilComplete(harness);
};

const expectFailure = (harness: AppHarness, message: string) =>
  expect(getFlights(harness)).toMatchObject([
    {downloadState: 'failed', failureMessage: expect.stringContaining(message)},
  ]);

describe('a missing chunk', () => {
  it('completes when its third repeat arrives', async () => {
    const {harness, computer, storage} = await setUpDownload();
    storage.fault = {type: 'omitChunk', offset: FAULT_OFFSET, count: 3};

    await downloadAll(harness);

    expectExactCopies(harness, computer);
  });

  it.each(['first', 'last'])(
    'fails the download after three repeats when it is the %s',
    async position => {
      const {harness, storage} = await setUpDownload();
      const offset =
        position === 'first' ? 0 : storage.recordings[0].byteCount - 1;
      storage.fault = {type: 'omitChunk', offset, count: Infinity};

      await downloadAll(harness);

      expectFailure(harness, 'did not arrive');
      expect(countRequestsFor(storage, offset)).toBe(4);
    },
  );

  it('is fetched by Resume without starting over', async () => {
    const {harness, computer, storage} = await setUpDownload();
    storage.fault = {type: 'omitChunk', offset: FAULT_OFFSET, count: 4};
    await downloadAll(harness);

    await resumeAll(harness);

    expectExactCopies(harness, computer);
    expect(countRequestsFor(storage, 0)).toBe(1);
  });
});

describe('a CRC-32 mismatch', () => {
  it('restarts the download from 0', async () => {
    const {harness, computer, storage} = await setUpDownload();
    storage.fault = {type: 'corruptByte', offset: FAULT_OFFSET, count: 1};

    await downloadAll(harness);

    expect(countRequestsFor(storage, 0)).toBe(2);
    expectExactCopies(harness, computer);
  });

  it('never completes when it persists', async () => {
    const {harness, storage} = await setUpDownload();
    storage.fault = {type: 'corruptByte', offset: 9, count: Infinity};

    await downloadAll(harness);

    expectFailure(harness, 'damaged');
  });
});

describe('a disconnect during a download', () => {
  const setUpPausedDownload = async () => {
    const download = await setUpDownload();
    await startDownload(download.harness);
    download.computer.setInRange(false);
    await download.harness.advanceTime(5000);
    download.storage.receivedRequests.length = 0;
    return download;
  };

  it('pauses it', async () => {
    const {harness} = await setUpPausedDownload();

    expect(getDownloadStates(harness)).toEqual(['paused']);
  });

  it('resumes from the stored offset on reconnect', async () => {
    const {harness, computer, storage} = await setUpPausedDownload();
    const storedByteCount = getStoredByteCount(harness);

    computer.setInRange(true);
    await waitUntilComplete(harness);

    expect(getFirstRequestedOffset(storage)).toBe(storedByteCount);
    expectExactCopies(harness, computer);
  });

  it('restarts from 0 when the recording has changed meanwhile', async () => {
    const {harness, computer, storage} = await setUpPausedDownload();
    storage.recordings = [];
    computer.storeFlight(generateFlight(SHORT_FLIGHT_OPTIONS), LAUNCH_TIME_MS);

    computer.setInRange(true);
    await harness.waitUntil(() => getDownloadStates(harness)[0] === 'complete');

    expect(getFirstRequestedOffset(storage)).toBe(0);
    expectExactCopies(harness, computer);
  });

  it('fails when the device has erased the flight meanwhile', async () => {
    const {harness, computer, storage} = await setUpPausedDownload();
    storage.recordings = [];

    computer.setInRange(true);
    await harness.waitUntil(() => getDownloadStates(harness)[0] === 'failed');

    expectFailure(harness, 'no longer holds');
  });

  it('does not hold up the other devices in the queue', async () => {
    const {harness, computer} = await setUpDownload();
    computer.storeFlight(FLIGHT, null);
    const backup = harness.simulation.addFlightComputer({serial: 1043});
    backup.storeFlight(FLIGHT, LAUNCH_TIME_MS);
    await harness.connectDevice(backup);
    await startDownload(harness);

    computer.setInRange(false);
    await harness.advanceTime(10_000);

    expect(getDownloadStates(harness)).toEqual([
      'paused',
      'paused',
      'complete',
    ]);
    expectExactCopies(harness, backup);
  });
});

describe('an app kill during a download', () => {
  it('pauses it, and resumes after a half-written append', async () => {
    const {harness, computer, storage} = await setUpDownload();
    await startDownload(harness);
    harness.process.killAfterStorageOperations(0);
    await harness.waitUntil(() => !harness.isAppRunning);
    storage.receivedRequests.length = 0;

    await harness.launchApp();
    const storedByteCount = getStoredByteCount(harness);
    expect(getDownloadStates(harness)).toEqual(['paused']);
    await waitUntilComplete(harness);

    expect(getFirstRequestedOffset(storage)).toBe(storedByteCount);
    expectExactCopies(harness, computer);
  });

  it.each(range(30))(
    'ends in one exact copy when it falls in storage operation %i',
    async operationCount => {
      const {harness, computer} = await setUpDownload();
      await harness.advanceTime(500);
      harness.process.killAfterStorageOperations(operationCount);
      void harness.services.transfers.downloader.downloadAll();
      await harness.advanceTime(5000);

      await harness.launchApp();
      await harness.connectDevice(computer);
      await downloadAll(harness);

      expectExactCopies(harness, computer);
    },
  );
});

describe('other faults', () => {
  it('fails with the cause on a full disk, and resumes once there is room', async () => {
    const {harness, computer} = await setUpDownload();
    await startDownload(harness);

    harness.phone.storage.isFull = true;
    await harness.advanceTime(3000);
    expectFailure(harness, 'storage is full');
    harness.phone.storage.isFull = false;
    await resumeAll(harness);

    expectExactCopies(harness, computer);
  });

  it('fails with the cause when the disk is full from the start', async () => {
    const {harness} = await setUpDownload();
    harness.phone.storage.isFull = true;

    await downloadAll(harness);

    expectFailure(harness, 'storage is full');
  });

  it('fails a recording that cannot be read, and downloads the next', async () => {
    const {harness, computer} = await setUpDownload();
    computer.transfers.storeRecording({
      startedAt: null,
      bytes: new Uint8Array(100),
    });
    computer.storeFlight(FLIGHT, null);

    await downloadAll(harness);

    expect(getDownloadStates(harness)).toEqual([
      'complete',
      'failed',
      'complete',
    ]);
  });

  it('outlasts a 5 s stall of the phone’s Bluetooth stack', async () => {
    const {harness, computer} = await setUpDownload();
    await startDownload(harness);

    computer.stallNotifications(5000);
    await waitUntilComplete(harness);

    expectExactCopies(harness, computer);
  });

  it.each(range(1, 6))(
    'stores an exact copy over a link that drops, repeats and corrupts (seed %i)',
    async seed => {
      const {harness, computer} = await setUpDownload({seed});
      harness.simulation.setLinkOptions({
        dropProbability: 0.01,
        duplicateProbability: 0.01,
        corruptProbability: 0.01,
        writeDropProbability: 0.02,
      });

      await downloadAll(harness);

      expectExactCopies(harness, computer);
    },
  );
});
