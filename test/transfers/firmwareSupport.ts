import type {AppHarness, SimulationOptions} from '../../dev/harness/AppHarness';
import type {SimulatedDevice} from '../../dev/simulator/devices/SimulatedDevice';
import {generateBundledImage} from '../../dev/simulator/transfers/standInFirmware';
import {selectIsConnected} from '../../src/core/devices/devices.selectors';
import {selectFirmwareJob} from '../../src/core/transfers/transfers.selectors';
import {getBundledFirmware} from '../../src/domain/transfers/bundledFirmware';
import {isJobConfirmed} from '../../src/domain/transfers/firmwareJob';
import {launchTestApp} from '../support/createTestHarness';

/** Long enough for a live sample and a status to arrive. */
const FIRST_REPORT_DELAY_MS = 2500;

export const createUpdateDriver = (
  harness: AppHarness,
  device: SimulatedDevice,
) => {
  const {deviceId} = device;
  const receiver = device.transfers.firmware;
  const {fileName, build} = getBundledFirmware(device.identity);
  const image = generateBundledImage(fileName);
  const getJob = () => selectFirmwareJob(harness.getState(), deviceId);
  const startUpdate = () =>
    harness.services.transfers.updater.updateFirmware(deviceId);
  return {
    harness,
    receiver,
    fileName,
    build,
    image,
    getJob,
    getState: () => getJob()?.status.state,
    runUpdate: () => harness.waitForResult(startUpdate()),
    runUpdateHalfway: async () => {
      void startUpdate();
      await harness.waitUntil(() => receiver.blockByteCount > image.length / 2);
    },
    waitUntilReady: async () => {
      await harness.waitUntil(() =>
        selectIsConnected(harness.getState(), deviceId),
      );
      await harness.advanceTime(FIRST_REPORT_DELAY_MS);
    },
    expectInstalled: async () => {
      await harness.waitUntil(() => {
        const job = getJob();
        return job !== null && isJobConfirmed(job);
      });
      expect(Buffer.compare(receiver.installedImage, image)).toBe(0);
      expect(device.identity).toMatchObject({
        firmwareBuild: build,
        isInRecoveryMode: false,
      });
    },
  };
};

/** A connected, disarmed flight computer with an older build than the bundled one. */
export const setUpUpdate = async (options?: SimulationOptions) => {
  const harness = await launchTestApp(options);
  const computer = harness.simulation.addFlightComputer();
  await harness.connectDevice(computer);
  const driver = createUpdateDriver(harness, computer);
  await driver.waitUntilReady();
  return {...driver, computer};
};
