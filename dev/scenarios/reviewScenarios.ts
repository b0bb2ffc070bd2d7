import {selectFlights} from '../../src/core/flights/flights.selectors';
import type {Flight} from '../../src/domain/flights/flight';
import type {AppHarness} from '../harness/AppHarness';
import {generateFlight} from '../simulator/flight/generateFlight';
import {
  addAltimeterFlight,
  addTrackerFlight,
  corruptFlightFile,
} from './reviewFlights';
import type {Route, Scenario} from './Scenario';

const SLOW_STORAGE_LATENCY_MS = 3000;

const getReviewRoute = ({id}: Pick<Flight, 'id'>): Route => ({
  name: 'FlightReview',
  params: {flightId: id},
});

const getComparisonRoute = (flight: Flight): Route => ({
  name: 'LaunchComparison',
  params: {launchGroupId: flight.launchGroupId ?? flight.id},
});

/** Returns the flight that was downloaded last, whose launch group is final. */
const addLaunch = async (harness: AppHarness) => {
  await addTrackerFlight(harness);
  await addAltimeterFlight(harness, {
    device: {name: 'Backup', serial: 1043},
    dragPerM: 0.00066,
  });
  return addAltimeterFlight(harness);
};

/** React logs each error that a boundary catches, and any console error fails a screenshot. */
const ignoreConsoleError = (pattern: RegExp): void => {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    if (!values.some(value => pattern.test(String(value)))) {
      logError(...values);
    }
  };
};

export const reviewScenarios: Scenario[] = [
  {
    name: 'review',
    description:
      'Charts, tilt replay, deployment report and export of a dual-deployment flight',
    isMainScreen: true,
    setUp: async harness => getReviewRoute(await addLaunch(harness)),
    interactions: {
      playing: async app => {
        await app.press('Play replay');
        await app.advanceTime(11_000);
      },
      velocity: app => app.press('Velocity'),
      'acceleration-zoomed': async app => {
        await app.press('Acceleration');
        await app.press('Zoom in');
        await app.press('Zoom in');
      },
      replay: app => app.scrollTo('Events'),
      events: app => app.scrollTo('Rename'),
      report: app => app.scrollTo('Abort on tilt'),
      rename: app => app.press('Rename'),
      move: app => app.press('Move to launch'),
      delete: app => app.press('Delete'),
      'export-failed': async app => {
        await app.control(({phone}) => {
          phone.storage.isFull = true;
        });
        await app.press('Export');
      },
    },
  },
  {
    name: 'review-tracker',
    description: "A tracker's flight with its ground track",
    isMainScreen: true,
    setUp: async harness => getReviewRoute(await addTrackerFlight(harness)),
    interactions: {track: app => app.scrollTo('Bearing from pad')},
  },
  {
    name: 'review-simulated',
    description: "A tracker's simulated flight",
    setUp: async harness =>
      getReviewRoute(await addTrackerFlight(harness, {isSimulated: true})),
  },
  {
    name: 'review-aborted',
    description: 'An unstable flight that aborted on tilt, without a date',
    setUp: async harness =>
      getReviewRoute(
        await addAltimeterFlight(harness, {isUnstable: true, startedAt: null}),
      ),
    interactions: {report: app => app.scrollTo('Samples')},
  },
  {
    name: 'review-extremes',
    description: 'A flight to about 30 km, with long names',
    isMainScreen: true,
    setUp: async harness => {
      const flight = await addAltimeterFlight(harness, {
        device: {name: 'Sustainer avionics bay backup', serial: 1044},
        sampleRateHz: 5,
        thrustMps2: 160,
        burnTimeS: 7,
        dragPerM: 0.00003,
        drogueDescentMps: 60,
      });
      await harness.waitForResult(
        harness.services.flights.library.renameFlight(
          flight.id,
          'Level 3 certification attempt, second stage',
        ),
      );
      return getReviewRoute(flight);
    },
  },
  {
    name: 'review-corrupt',
    description: "The flight's file is damaged",
    setUp: async harness => {
      const flight = await addAltimeterFlight(harness);
      corruptFlightFile(harness, flight);
      return getReviewRoute(flight);
    },
  },
  {
    name: 'review-missing',
    description: "A tracker flight's file is missing",
    setUp: async harness => {
      const flight = await addTrackerFlight(harness);
      harness.phone.storage.deletePath(flight.samplesFile);
      return getReviewRoute(flight);
    },
  },
  {
    name: 'review-loading',
    description: 'The flight opens from slow storage',
    setUp: async harness => {
      const flight = await addAltimeterFlight(harness);
      harness.process.storageLatencyMs = SLOW_STORAGE_LATENCY_MS;
      return getReviewRoute(flight);
    },
  },
  {
    name: 'review-not-downloaded',
    description: 'The device left Bluetooth range during the download',
    setUp: async harness => {
      const computer = harness.simulation.addFlightComputer();
      computer.storeFlight(generateFlight(), Date.now());
      await harness.connectDevice(computer);
      void harness.services.transfers.downloader.downloadAll();
      await harness.advanceTime(1000);
      computer.setInRange(false);
      const [flight] = selectFlights(harness.getState());
      return flight && getReviewRoute(flight);
    },
  },
  {
    name: 'screen-error',
    description: 'A screen throws while rendering, and the app keeps running',
    setUp: () => {
      ignoreConsoleError(/flightId/);
      // FlightReview requires a flightId.
      return {name: 'FlightReview'};
    },
  },
  {
    name: 'review-deleted',
    description: 'The flight is no longer on the phone',
    setUp: () => getReviewRoute({id: 'deleted'}),
  },
  {
    name: 'comparison',
    description: 'Two altimeters and a tracker of one launch',
    isMainScreen: true,
    setUp: async harness => getComparisonRoute(await addLaunch(harness)),
  },
  {
    name: 'comparison-corrupt',
    description: 'One flight of the launch has a damaged file',
    setUp: async harness => {
      const flight = await addLaunch(harness);
      corruptFlightFile(harness, flight);
      return getComparisonRoute(flight);
    },
  },
  {
    name: 'comparison-single',
    description: 'A launch with one flight',
    setUp: async harness =>
      getComparisonRoute(await addAltimeterFlight(harness)),
  },
];
