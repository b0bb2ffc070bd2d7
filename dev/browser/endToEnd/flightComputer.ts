import type {AppDriver, EndToEndFlow} from '../../scenarios/Scenario';
import type {SimulatedFlightComputer} from '../../simulator/devices/SimulatedFlightComputer';

const addFlightComputer = async (app: AppDriver) => {
  await app.press('Scan');
  await app.waitForText('Booster bay');
  await app.press(/^Booster bay/);
  await app.waitForText('Connected');
  await app.press(/^Booster bay/);
  await app.waitForText(/^Live$/);
};

export const flows: EndToEndFlow[] = [
  {
    name: 'flight computer: calibrate and update a new device',
    scenario: 'clean-install',
    run: async app => {
      await addFlightComputer(app);
      await app.press('Calibration');
      await app.press('Start calibration');
      await app.control(async harness => {
        const computer = harness.simulation.devices.find(
          ({identity}) => identity.kind === 'flightComputer',
        ) as SimulatedFlightComputer;
        for (const face of ['+z', '-z', '+x', '-x', '+y', '-y'] as const) {
          computer.accelerometer.setOrientation(face);
          await harness.advanceTime(2500);
        }
      });
      await app.press('Save');
      await app.waitForText('Calibration complete');
      await app.press('Done');

      await app.press(/Firmware/);
      await app.press('Update');
      await app.waitForText(/now runs build/);
      await app.press('Done');
      await app.waitForText(/^Live$/);
    },
  },
  {
    name: 'flight computer: settings are locked until it is disarmed',
    scenario: 'dashboard',
    run: async app => {
      await app.press('Arm');
      await app.advanceTime(1000);
      await app.press('Arm 2 channels');
      await app.waitForText(/^Armed$/);
      await app.press('Deployment');
      await app.waitForText('Settings are locked');
      await app.press('Back');

      await app.press('Disarm');
      await app.press('Disarm all');
      await app.press('Deployment');
      await app.press('Save');
      await app.waitForText('The device read back the same settings.');
    },
  },
];
