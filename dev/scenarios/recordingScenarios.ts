import range from 'lodash/range';
import {encodeUtf8} from '../../src/utils/utf8';
import type {AppHarness} from '../harness/AppHarness';
import {SHORT_FLIGHT_OPTIONS} from '../simulator/flight/FlightOptions';
import {generateFlight} from '../simulator/flight/generateFlight';
import {addRecordingTracker} from './reviewFlights';
import type {Route, Scenario} from './Scenario';

const RECORDINGS: Route = {name: 'Recordings'};
const HOUR_MS = 3_600_000;

/** A primary and a backup altimeter that share a launch. The primary also holds last week's flight. */
const connectRecorders = async (harness: AppHarness) => {
  const {simulation} = harness;
  const primary = simulation.addFlightComputer();
  const backup = simulation.addFlightComputer({serial: 1043, name: 'Backup'});
  const launchTimeMs = Date.now() - HOUR_MS;
  primary.storeFlight(
    generateFlight(SHORT_FLIGHT_OPTIONS),
    launchTimeMs - 170.4 * HOUR_MS,
  );
  primary.storeFlight(generateFlight(), launchTimeMs);
  backup.storeFlight(
    generateFlight({seed: 2, thrustMps2: 100.3}),
    launchTimeMs + 2000,
  );
  await harness.connectDevice(primary, backup);
  return {primary, backup};
};

const downloadAll = (harness: AppHarness) =>
  harness.waitForResult(harness.services.transfers.downloader.downloadAll());

const downloadPartly = async (harness: AppHarness) => {
  const recorders = await connectRecorders(harness);
  void harness.services.transfers.downloader.downloadAll();
  await harness.advanceTime(3500);
  return recorders;
};

const createAltusMetrumLog = (): Uint8Array => {
  const rows = generateFlight().samples.map(({timeMs, altitudeM}) =>
    [2718, 3, timeMs / 1000, timeMs < 0 ? 'pad' : 'boost', altitudeM].join(),
  );
  return encodeUtf8(
    ['serial,flight,time,state_name,height', ...rows].join('\n'),
  );
};

export const recordingScenarios: Scenario[] = [
  {
    name: 'recordings-empty',
    description: 'No flights on the phone and no device connected.',
    setUp: () => RECORDINGS,
  },
  {
    name: 'recordings-on-devices',
    description: 'Two altimeters hold flights of the same launch.',
    isMainScreen: true,
    setUp: async harness => {
      await connectRecorders(harness);
      return RECORDINGS;
    },
  },
  {
    name: 'recordings-tracker-and-altimeters',
    description:
      'Download all collects one launch from a tracker and two altimeters.',
    setUp: async harness => {
      await connectRecorders(harness);
      await harness.connectDevice(addRecordingTracker(harness));
      return RECORDINGS;
    },
    interactions: {
      downloaded: async app => {
        await app.press('Download all');
        await app.waitForText('Nothing left to download');
        await app.scrollTo('Launch · 3 recordings');
      },
    },
  },
  {
    name: 'recordings-downloading',
    description: 'Download all works through the devices in sequence.',
    isMainScreen: true,
    setUp: async harness => {
      await downloadPartly(harness);
      return RECORDINGS;
    },
    interactions: {cancelled: app => app.press('Cancel')},
  },
  {
    name: 'recordings-paused',
    description: 'One device left Bluetooth range; the other has finished.',
    setUp: async harness => {
      const {primary} = await downloadPartly(harness);
      primary.setInRange(false);
      await harness.advanceTime(8000);
      return RECORDINGS;
    },
  },
  {
    name: 'recordings-failed',
    description: 'A chunk was lost four times. Resume fetches it.',
    setUp: async harness => {
      const {primary} = await connectRecorders(harness);
      const {flights} = primary.transfers;
      flights.fault = {type: 'omitChunk', offset: 60_000, count: 4};
      await downloadAll(harness);
      return RECORDINGS;
    },
    interactions: {discard: app => app.press(/^Discard Flight/)},
  },
  {
    name: 'recordings-list-failed',
    description: 'One device refuses to list its flights; another has none.',
    setUp: async harness => {
      const {primary, backup} = await connectRecorders(harness);
      primary.faults.nackStatuses.listFlights = 'busy';
      backup.transfers.flights.recordings = [];
      return RECORDINGS;
    },
  },
  {
    name: 'recordings-stored',
    description: 'Downloaded flights by launch, with no device connected.',
    isMainScreen: true,
    setUp: async harness => {
      const {primary, backup} = await connectRecorders(harness);
      await downloadAll(harness);
      primary.powerOff();
      backup.powerOff();
      return RECORDINGS;
    },
  },
  {
    name: 'recordings-long-names',
    description: 'A long device name, an unset clock and many flights.',
    isMainScreen: true,
    setUp: async harness => {
      const computer = harness.simulation.addFlightComputer({
        name: 'Sustainer avionics bay, left',
      });
      range(20).forEach(seed =>
        computer.storeFlight(
          generateFlight({seed, sampleRateHz: 5, burnTimeS: 1 + (seed % 5)}),
          seed === 0 ? null : Date.now() - seed * 50 * HOUR_MS,
        ),
      );
      await harness.connectDevice(computer);
      await downloadAll(harness);
      return RECORDINGS;
    },
  },
  {
    name: 'recordings-import',
    description: 'Import picks one valid log and two unusable files.',
    setUp: harness => {
      harness.phone.chooseFiles = () =>
        Promise.resolve([
          {name: 'telemetrum-flight-3.csv', bytes: createAltusMetrumLog()},
          {name: 'motors.csv', bytes: encodeUtf8('motor,price\nH128,24\n')},
          {name: 'blank.csv', bytes: new Uint8Array(0)},
        ]);
      return RECORDINGS;
    },
    interactions: {
      progress: app =>
        // An import takes no virtual time, so its progress is dispatched for the screenshot.
        app.control(({services}) =>
          services.store.dispatch({
            type: 'imports/importProgressed',
            payload: {
              fileName: 'telemetrum-flight-3.csv',
              fileIndex: 0,
              fileCount: 3,
              completedRatio: 0.28,
            },
          }),
        ),
      results: async app => {
        await app.press('Import');
        await app.waitForText('Import results');
      },
      review: async app => {
        await app.press('Import');
        await app.waitForText('Import results');
        await app.press(/^telemetrum-flight-3\.csv/);
      },
    },
  },
];
