import range from 'lodash/range';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {generateFlight} from '../../dev/simulator/flight/generateFlight';
import {
  selectDownloadSummary,
  selectFlightLists,
  selectIsTransferActive,
} from '../../src/core/transfers/transfers.selectors';
import {launchTestApp} from '../support/createTestHarness';
import {
  downloadAll,
  expectExactCopies,
  FLIGHT,
  getDownloadStates,
  getFlights,
  getStoredByteCount,
  LAUNCH_TIME_MS,
  setUpDownload,
  startDownload,
  waitUntilComplete,
} from './downloadSupport';

describe('flight download', () => {
  it.each([23, 185, 517])('stores an exact copy at MTU %i', async mtu => {
    const {harness, computer} = await setUpDownload({link: {mtu}});

    await downloadAll(harness);

    expectExactCopies(harness, computer);
  });

  it('downloads every flight of a list that spans several pages', async () => {
    const {harness, computer} = await setUpDownload();
    const flight = generateFlight({...SHORT_FLIGHT_OPTIONS, sampleRateHz: 10});
    range(1, 9).forEach(hourCount =>
      computer.storeFlight(flight, LAUNCH_TIME_MS - hourCount * 3_600_000),
    );

    await downloadAll(harness);

    expectExactCopies(harness, computer);
  });

  it('is kept when its device is forgotten', async () => {
    const {harness, computer} = await setUpDownload();
    await downloadAll(harness);

    await harness.waitForResult(
      harness.services.connections.forgetDevice(computer.deviceId),
    );
    await harness.launchApp();

    expectExactCopies(harness, computer);
  });

  it('starts with a device’s newest flight', async () => {
    const {harness, computer, storage} = await setUpDownload();
    computer.storeFlight(FLIGHT, null);

    await startDownload(harness);

    expect(storage.receivedRequests[0].flightId).toBe(2);
  });

  it('downloads only the chosen flight', async () => {
    const {harness, computer, storage} = await setUpDownload();
    computer.storeFlight(FLIGHT, null);

    await harness.waitForResult(
      harness.services.transfers.downloader.downloadFlight(
        computer.deviceId,
        storage.recordings[1],
      ),
    );
    await waitUntilComplete(harness);

    expect(getFlights(harness)).toMatchObject([{source: {deviceFlightId: 2}}]);
  });

  it('downloads the on-board recording of an original tracker', async () => {
    const harness = await launchTestApp();
    const tracker = harness.simulation.addTracker({
      generation: 'original',
      options: {
        isRecordingEnabled: true,
      },
    });
    const rocket = harness.simulation.launchRocket(SHORT_FLIGHT_OPTIONS);
    await harness.waitUntil(() => rocket.hasLanded);
    await harness.advanceTime(5000);
    await harness.connectDevice(tracker);

    await downloadAll(harness);

    expect(getFlights(harness)).toMatchObject([
      {kind: 'tracker', downloadState: 'complete', hasTrack: true},
    ]);
  });

  it('asks neither a new tracker nor a ground station for flights', async () => {
    const harness = await launchTestApp();
    const {simulation} = harness;
    const devices = [simulation.addTracker(), simulation.addGroundStation()];
    await harness.connectDevice(...devices);

    await downloadAll(harness);

    expect(
      devices.flatMap(device => device.getReceivedMessages('listFlights')),
    ).toEqual([]);
  });

  it('requests nothing and adds nothing when Download all runs again', async () => {
    const {harness, computer, storage} = await setUpDownload();
    await downloadAll(harness);
    const requestCount = storage.receivedRequests.length;

    await downloadAll(harness);

    expect(storage.receivedRequests).toHaveLength(requestCount);
    expectExactCopies(harness, computer);
  });

  it('makes no duplicate when Download all runs twice at once', async () => {
    const {harness, computer} = await setUpDownload();

    void harness.services.transfers.downloader.downloadAll();
    await downloadAll(harness);

    expectExactCopies(harness, computer);
  });

  it('goes on when one device does not list its flights', async () => {
    const {harness, computer} = await setUpDownload();
    const silent = harness.simulation.addFlightComputer({serial: 7});
    await harness.connectDevice(silent);
    silent.faults.ignoredCommandCount = Infinity;

    await downloadAll(harness);

    expectExactCopies(harness, computer);
    expect(selectFlightLists(harness.getState())[silent.deviceId]).toEqual({
      state: 'failed',
      errorMessage: expect.stringContaining('did not answer'),
    });
  });

  it('estimates the time left', async () => {
    const {harness} = await setUpDownload({link: {mtu: 50}});
    await startDownload(harness);
    const {remainingMs} = selectDownloadSummary(harness.getState());
    const estimatedAtMs = Date.now();

    await waitUntilComplete(harness);

    expect(remainingMs / (Date.now() - estimatedAtMs)).toBeCloseTo(1, 0.7);
  });

  it('uses the fast connection interval only while it runs', async () => {
    const {harness, computer} = await setUpDownload();
    await startDownload(harness);
    expect(computer.isHighThroughput).toBe(true);

    await waitUntilComplete(harness);

    expect(computer.isHighThroughput).toBe(false);
  });
});

describe('Cancel', () => {
  const setUpCancelledDownload = async () => {
    const download = await setUpDownload();
    const {harness, computer} = download;
    computer.storeFlight(FLIGHT, null);
    await startDownload(harness);
    await harness.waitForResult(
      harness.services.transfers.downloader.cancelDownloads(),
    );
    return download;
  };

  it('keeps the started flight and drops the waiting one', async () => {
    const {harness} = await setUpCancelledDownload();

    expect(getDownloadStates(harness)).toEqual(['paused']);
    expect(getStoredByteCount(harness)).toBeGreaterThan(0);
    expect(selectIsTransferActive(harness.getState())).toBe(false);
  });

  it('is not undone by a reconnect', async () => {
    const {harness, computer} = await setUpCancelledDownload();

    computer.dropConnection();
    await harness.waitUntil(() => computer.isConnected);
    await harness.advanceTime(5000);

    expect(getDownloadStates(harness)).toEqual(['paused']);
  });

  it('can be resumed at once, while old chunks are still arriving', async () => {
    const {harness, computer} = await setUpCancelledDownload();

    await downloadAll(harness);

    expect(getDownloadStates(harness)).toEqual(['complete', 'complete']);
    expectExactCopies(harness, computer);
  });
});
