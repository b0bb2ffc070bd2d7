import {formatAltusMetrum} from '../../dev/sampleLogs/formatVendorLogs';
import {generateIdealFlight} from '../../dev/sampleLogs/generateIdealFlight';
import type {NamedFile} from '../../dev/fakes/SimulatedPhone';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {selectFlights} from '../../src/core/flights/flights.selectors';
import {DEFAULT_DEPLOYMENT_CONFIG} from '../../src/domain/flightComputer/deploymentConfig';
import {isCompleteFlight} from '../../src/domain/flights/flight';
import {isSameChannel} from '../../src/domain/radio/channelPlans';
import {encodeUtf8} from '../../src/utils/utf8';
import {chooseItem} from './chooseItem';
import type {StepExtent} from './createFaultPlan';
import {type LaunchDay, OTHER_FLYER_CHANNEL, OWN_CHANNEL} from './LaunchDay';

interface Step extends StepExtent {
  run: (day: LaunchDay) => Promise<unknown>;
}

const CHANNEL_INDEXES = [1, 2];
const FLIGHT_TIMEOUT_MS = 120_000;
const VENDOR_LOG: NamedFile = {
  name: 'Borrowed altimeter.csv',
  bytes: encodeUtf8(
    formatAltusMetrum(generateIdealFlight({sampleRateHz: 5}).recording),
  ),
};

const configureDevices = async ({
  driver,
  computer,
  station,
  tracker,
}: LaunchDay) => {
  await driver.waitForDevices();
  await driver.runAction(({flightComputer}) =>
    flightComputer.deployment.writeConfig(computer.deviceId, {
      ...DEFAULT_DEPLOYMENT_CONFIG,
      abortTiltDeg: 60,
    }),
  );
  await driver.retryAction(async ({radio}) => {
    await radio.changer.changeChannel(tracker.deviceId, OWN_CHANNEL);
    return [tracker, station].every(({channel}) =>
      isSameChannel(channel, OWN_CHANNEL),
    );
  });
};

const scanChannels = async ({driver, station}: LaunchDay) => {
  await driver.waitForDevices();
  await driver.runAction(({radio}) =>
    radio.scanner.scanChannels(station.deviceId),
  );
};

const monitorChannel = async ({driver, station}: LaunchDay) => {
  await driver.waitForDevices();
  await driver.runAction(({radio}) =>
    radio.monitor.startMonitoring(station.deviceId, OTHER_FLYER_CHANNEL),
  );
  await driver.waitForDuration(2000);
  await driver.runAction(({radio}) => radio.monitor.stopMonitoring());
};

const armChannels = async ({driver, computer}: LaunchDay) => {
  await driver.waitForDevices();
  await driver.runAction(({flightComputer}) =>
    flightComputer.arming.armChannels(computer.deviceId, CHANNEL_INDEXES),
  );
  await driver.waitForDuration(1000);
};

const flyRocket = async ({driver, harness, computer, tracker}: LaunchDay) => {
  const rocket = harness.simulation.launchRocket({
    ...SHORT_FLIGHT_OPTIONS,
    bluetoothRangeM: 50,
  });
  await driver.waitUntil(() => rocket.hasLanded, FLIGHT_TIMEOUT_MS);
  await driver.waitForDuration(8000);
  computer.setInRange(true);
  tracker.setInRange(true);
};

const recoverRocket = async (day: LaunchDay) => {
  const {driver, computer, tracker} = day;
  await driver.retryAction(async ({flightComputer}) => {
    flightComputer.arming.disarmChannels(computer.deviceId, CHANNEL_INDEXES);
    return !computer.isArmed;
  });
  if (day.random.getBoolean(0.5)) {
    day.ledger.releaseLastFix();
    await driver.runAction(({tracking}) =>
      tracking.markAsRecovered(tracker.serial),
    );
  }
};

const downloadFlights = ({driver}: LaunchDay) =>
  driver.runAction(({transfers}) => transfers.downloader.downloadAll());

const chooseFlight = async ({driver, harness, random}: LaunchDay) => {
  await driver.waitForDuration(0);
  const flights = selectFlights(harness.getState()).filter(isCompleteFlight);
  return flights.length === 0 ? null : chooseItem(random, flights);
};

const exportFlight = async (day: LaunchDay) => {
  const flight = await chooseFlight(day);
  if (flight) {
    await day.driver.runAction(({flights}) =>
      flights.exporter.shareFlight(flight.id),
    );
  }
};

const importFiles = ({driver, harness: {phone}}: LaunchDay) => {
  phone.chooseFiles = () => Promise.resolve([VENDOR_LOG, ...phone.sharedFiles]);
  return driver.runAction(({flights}) => flights.importer.pickAndImportFiles());
};

const deleteFlight = async (day: LaunchDay) => {
  const flight = await chooseFlight(day);
  if (flight) {
    day.ledger.releaseFlight(flight);
    await day.driver.runAction(({flights}) =>
      flights.library.deleteFlight(flight.id),
    );
  }
};

const updateFirmware = ({driver, deviceToUpdate}: LaunchDay) =>
  driver.runAction(({transfers}) =>
    transfers.updater.updateFirmware(deviceToUpdate.deviceId),
  );

const waitForDevices = ({driver}: LaunchDay) => driver.waitForDevices();

const createStep = (
  name: string,
  run: Step['run'],
  durationMs: number,
  storageOperationCount: number,
): Step => ({name, run, durationMs, storageOperationCount});

export const LAUNCH_DAY_STEPS = [
  createStep('connect', waitForDevices, 2000, 15),
  createStep('configure', configureDevices, 600, 6),
  createStep('scan', scanChannels, 4200, 10),
  createStep('monitor', monitorChannel, 2500, 6),
  createStep('arm', armChannels, 1000, 5),
  createStep('fly', flyRocket, 43_000, 110),
  createStep('recover', recoverRocket, 7000, 20),
  createStep('reconnect', waitForDevices, 500, 10),
  createStep('download', downloadFlights, 4000, 50),
  createStep('export', exportFlight, 300, 20),
  createStep('import', importFiles, 600, 50),
  createStep('delete', deleteFlight, 60, 6),
  createStep('reconnect again', waitForDevices, 500, 10),
  createStep('update', updateFirmware, 5500, 22),
];
