import {selectDeviceStatus} from '../../src/core/devices/devices.selectors';
import {selectFreshSample} from '../../src/core/flightComputer/liveSamples.selectors';
import type {AppHarness} from '../../dev/harness/AppHarness';
import type {SimulatedDevice} from '../../dev/simulator/devices/SimulatedDevice';
import {launchTestApp} from '../support/createTestHarness';

/** The first identity read goes unanswered, so the device's reports arrive on both sides of the jump. */
const connectAcrossClockJump = async (
  harness: AppHarness,
  device: SimulatedDevice,
) => {
  device.faults.ignoredCommandCount = 1;
  setTimeout(() => {
    harness.phone.clock.wallClockErrorMs += 3_600_000;
  }, 1500);
  await harness.connectDevice(device);
  await harness.advanceTime(15_000);
};

describe('after a forward clock jump during a connect', () => {
  it('live samples become fresh', async () => {
    const harness = await launchTestApp();
    const computer = harness.simulation.addFlightComputer();

    await connectAcrossClockJump(harness, computer);

    expect(
      selectFreshSample(harness.getState(), computer.deviceId),
    ).toMatchObject({serial: computer.serial});
  });

  it("a ground station's status becomes current", async () => {
    const harness = await launchTestApp();
    const station = harness.simulation.addGroundStation();

    await connectAcrossClockJump(harness, station);

    expect(
      selectDeviceStatus(harness.getState(), station.deviceId)?.sentAtMs,
    ).toBeGreaterThan(harness.services.clock.getMonotonicMs() - 2000);
  });
});
