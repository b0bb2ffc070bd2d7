import {selectFirmwareJob} from '../../src/core/transfers/transfers.selectors';
import {getBundledFirmware} from '../../src/domain/transfers/bundledFirmware';
import {isJobConfirmed} from '../../src/domain/transfers/firmwareJob';
import type {AppHarness} from '../harness/AppHarness';
import type {SimulatedDevice} from '../simulator/devices/SimulatedDevice';
import type {SimulatedFlightComputer} from '../simulator/devices/SimulatedFlightComputer';
import type {Route, Scenario} from './Scenario';

const FIRST_REPORT_DELAY_MS = 2500;

const connectForUpdate = async (
  harness: AppHarness,
  device: SimulatedDevice,
): Promise<Route> => {
  await harness.connectDevice(device);
  await harness.advanceTime(FIRST_REPORT_DELAY_MS);
  return {name: 'Firmware', params: {deviceId: device.deviceId}};
};

const startUpdate = (harness: AppHarness, {deviceId}: SimulatedDevice) =>
  harness.services.transfers.updater.updateFirmware(deviceId);

const runUpdate = (harness: AppHarness, device: SimulatedDevice) =>
  harness.waitForResult(startUpdate(harness, device));

const waitUntilConfirmed = (harness: AppHarness, {deviceId}: SimulatedDevice) =>
  harness.waitUntil(() => {
    const job = selectFirmwareJob(harness.getState(), deviceId);
    return job !== null && isJobConfirmed(job);
  });

/** Runs `script` on a connected flight computer that has an update, then opens its Firmware screen. */
const withFlightComputer =
  (
    script: (harness: AppHarness, computer: SimulatedFlightComputer) => unknown,
  ): Scenario['setUp'] =>
  async harness => {
    const computer = harness.simulation.addFlightComputer();
    const route = await connectForUpdate(harness, computer);
    await script(harness, computer);
    return route;
  };

export const firmwareScenarios: Scenario[] = [
  {
    name: 'firmware-available',
    description: 'A flight computer is ready for the bundled firmware.',
    isMainScreen: true,
    setUp: harness =>
      connectForUpdate(harness, harness.simulation.addFlightComputer()),
    interactions: {
      sending: async app => {
        await app.press('Update');
        await app.advanceTime(2000);
      },
      leaving: async app => {
        await app.press('Update');
        await app.press('Back');
      },
      verifying: async app => {
        await app.press('Update');
        await app.advanceTime(4300);
        await app.waitForText('Verifying the update');
      },
    },
  },
  {
    name: 'firmware-up-to-date',
    description: 'A ground station already runs the bundled build.',
    setUp: harness => {
      const hardware = {kind: 'groundStation', generation: 'new'} as const;
      const firmwareBuild = getBundledFirmware(hardware).build;
      const station = harness.simulation.addGroundStation({firmwareBuild});
      return connectForUpdate(harness, station);
    },
  },
  {
    name: 'firmware-blocked',
    description: 'Low battery, armed channels and a second flight computer.',
    setUp: withFlightComputer((harness, computer) => {
      computer.batteryV = 3.55;
      computer.armChannels();
      return connectForUpdate(
        harness,
        harness.simulation.addFlightComputer({serial: 1043, name: 'Backup'}),
      );
    }),
  },
  {
    name: 'firmware-out-of-range',
    description: 'A flight computer with an update is out of range.',
    setUp: withFlightComputer((harness, computer) => {
      computer.setInRange(false);
      return harness.advanceTime(10_000);
    }),
  },
  {
    name: 'firmware-damaged-image',
    description: 'The bundled image fails its check when Update is tapped.',
    setUp: withFlightComputer((harness, {identity}) => {
      const {fileName} = getBundledFirmware(identity);
      harness.phone.firmwareImages.set(fileName, new Uint8Array(64));
    }),
    interactions: {refused: app => app.press('Update')},
  },
  {
    name: 'firmware-interrupted',
    description: 'The device lost power halfway through its update.',
    isMainScreen: true,
    setUp: withFlightComputer((harness, computer) => {
      const {firmware} = computer.transfers;
      firmware.interruption = {stage: 'transfer', effect: 'powerOff'};
      return runUpdate(harness, computer);
    }),
  },
  {
    name: 'firmware-recovery-mode',
    description: 'A tracker restarted in recovery mode. Retry resumes.',
    setUp: async harness => {
      const tracker = harness.simulation.addTracker({firmwareBuild: 120});
      const {firmware} = tracker.transfers;
      firmware.interruption = {stage: 'transfer', effect: 'reboot'};
      const route = await connectForUpdate(harness, tracker);
      await runUpdate(harness, tracker);
      await harness.waitUntil(() => tracker.isConnected);
      await harness.advanceTime(FIRST_REPORT_DELAY_MS);
      return route;
    },
  },
  {
    name: 'firmware-failed',
    description: 'The device could not verify the image, twice.',
    setUp: withFlightComputer((harness, computer) => {
      const {firmware} = computer.transfers;
      firmware.fault = {type: 'corruptByte', offset: 5000, count: 2};
      return runUpdate(harness, computer);
    }),
  },
  {
    name: 'firmware-power-cycle',
    description: 'A flight computer starts its new build after a power cycle.',
    setUp: withFlightComputer((harness, computer) => {
      computer.transfers.firmware.needsPowerCycle = true;
      return runUpdate(harness, computer);
    }),
  },
  {
    name: 'firmware-done',
    description: 'The device has reconnected with the new build.',
    setUp: withFlightComputer(async (harness, computer) => {
      await runUpdate(harness, computer);
      await waitUntilConfirmed(harness, computer);
    }),
  },
  {
    name: 'firmware-settings-changed',
    description: 'The update changed a deployment setting.',
    setUp: withFlightComputer(async (harness, computer) => {
      await runUpdate(harness, computer);
      const config = computer.deploymentConfig;
      computer.deploymentConfig = {...config, abortTiltDeg: 45};
      await waitUntilConfirmed(harness, computer);
      await harness.advanceTime(FIRST_REPORT_DELAY_MS);
    }),
  },
];
