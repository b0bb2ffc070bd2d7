import type {AppHarness} from '../../dev/harness/AppHarness';
import {storeRecording} from '../../dev/sampleLogs/storeRecording';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {
  selectLaunches,
  selectStoredFlights,
} from '../../src/core/flights/flights.selectors';
import {launchTestApp} from '../support/createTestHarness';
import {
  generateRecording,
  getCompleteFlights,
  getOnlyFlight,
  listFlightFiles,
} from './flightSupport';

const launchOnPad = async (
  trackerOptions?: Parameters<AppHarness['simulation']['addTracker']>[0],
) => {
  const harness = await launchTestApp();
  const tracker = harness.simulation.addTracker(trackerOptions);
  await harness.connectDevice(harness.simulation.addGroundStation());
  await harness.advanceTime(10_000);
  return {harness, tracker};
};

const flyRocket = async (harness: AppHarness) => {
  const rocket = harness.simulation.launchRocket(SHORT_FLIGHT_OPTIONS);
  await harness.advanceTime(70_000);
  return rocket;
};

describe('live tracks', () => {
  it('lists no flight before a liftoff', async () => {
    expect(getCompleteFlights((await launchOnPad()).harness)).toEqual([]);
  });

  it('become one flight, also after a restart', async () => {
    const {harness, tracker} = await launchOnPad();
    await flyRocket(harness);
    const {id} = getOnlyFlight(harness);
    await harness.launchApp();
    await harness.advanceTime(5000);

    expect(getOnlyFlight(harness)).toMatchObject({
      id,
      kind: 'tracker',
      deviceId: tracker.deviceId,
      hasTrack: true,
      hasLanded: true,
      apogeeM: expect.closeTo(300, -2),
    });
    expect(listFlightFiles(harness)).toHaveLength(2);
  });

  it("join the launch of the flight computer's recording", async () => {
    const {harness} = await launchOnPad();
    const rocket = await flyRocket(harness);
    await storeRecording(
      harness,
      generateRecording({startedAt: rocket.liftoffAtMs}),
    );
    expect(selectLaunches(harness.getState())).toMatchObject([
      {flights: [{kind: 'altimeter'}, {kind: 'tracker'}]},
    ]);
  });

  it('hold the descent up to a link loss, without a landing', async () => {
    const {harness} = await launchOnPad({radioLossHeightM: 60});
    await flyRocket(harness);
    const {hasLanded, durationS, apogeeTimeMs} = getOnlyFlight(harness);
    expect(hasLanded).toBe(false);
    expect(durationS).toBeGreaterThan(apogeeTimeMs / 1000 + 10);
  });

  it('are saved once a full disk has space again', async () => {
    const {harness} = await launchOnPad();
    harness.phone.storage.isFull = true;
    await flyRocket(harness);
    harness.phone.storage.isFull = false;
    await harness.advanceTime(15_000);
    expect(getOnlyFlight(harness).hasLanded).toBe(true);
  });

  it('stay deleted', async () => {
    const {harness} = await launchOnPad();
    await flyRocket(harness);
    await harness.waitForResult(
      harness.services.flights.library.deleteFlight(getOnlyFlight(harness).id),
    );
    await harness.launchApp();
    await harness.advanceTime(5000);
    expect(selectStoredFlights(harness.getState())).toEqual([]);
  });

  describe('of a tracker that records on board', () => {
    const flyAndDownload = async () => {
      const {harness, tracker} = await launchOnPad({
        generation: 'original',
        options: {
          isRecordingEnabled: true,
          isRelayEnabled: false,
          isSimulatingFlight: false,
        },
      });
      await flyRocket(harness);
      await harness.connectDevice(tracker);
      await harness.waitForResult(
        harness.services.transfers.downloader.downloadAll(),
      );
      return harness;
    };

    it('are hidden behind the downloaded recording', async () => {
      const harness = await flyAndDownload();
      expect(selectStoredFlights(harness.getState())).toHaveLength(2);
      expect(getOnlyFlight(harness).source.type).toBe('download');
    });

    it('are deleted with the downloaded recording', async () => {
      const harness = await flyAndDownload();
      await harness.waitForResult(
        harness.services.flights.library.deleteFlight(
          getOnlyFlight(harness).id,
        ),
      );
      expect(selectStoredFlights(harness.getState())).toEqual([]);
    });
  });
});
