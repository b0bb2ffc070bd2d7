import type {AppDriver, EndToEndFlow} from '../../scenarios/Scenario';

const FLIGHT_TIMEOUT_MS = 180_000;
const TOAST_DURATION_MS = 6000;
/** Long enough for five GPS fixes, and for a dialog to accept its confirmation. */
const WARM_UP_MS = 8000;

const addDevices = async (app: AppDriver) => {
  await app.press('Scan');
  for (const name of ['Booster bay', 'Nose cone', 'Field base']) {
    await app.waitForText(name);
    await app.press(new RegExp(`^${name}`));
    await app.advanceTime(2000);
  }
  await app.press('Done');
};

const configureDeployment = async (app: AppDriver) => {
  await app.press('Deployment');
  await app.waitForText('Fires at 200 m on the way down');
  await app.fill('Channel 2 altitude above pad', '150');
  await app.press('Save');
  await app.waitForText('The device read back the same settings.');
  await app.advanceTime(TOAST_DURATION_MS);
  await app.press('Back');
  await app.waitForText('At 150 m');
};

const armAndCheckReadiness = async (app: AppDriver) => {
  await app.waitForText(/^NO GO$/);
  await app.press('Arm');
  await app.advanceTime(WARM_UP_MS);
  await app.press('Arm 2 channels');
  await app.press(/^Go for launch checks/);
  await app.waitForText('6 of 6 ready');
  await app.waitForText(/^GO$/);
  await app.press('Done');
};

const trackFlight = async (app: AppDriver) => {
  await app.press(/^Nose cone Tracker/);
  await app.control(({simulation}) => {
    simulation.launchRocket({burnTimeS: 1.2, mainDescentMps: 9});
  });
  await app.waitForText('Descending', FLIGHT_TIMEOUT_MS);
  await app.waitForText(/^Landed$/, FLIGHT_TIMEOUT_MS);
  await app.press('Back');
};

const findRocket = async (app: AppDriver) => {
  await app.press(/^Find/);
  await app.waitForText(/^Turn \d+°/);
  await app.press('Back');
};

const disarmChannels = async (app: AppDriver) => {
  await app.press('Disarm');
  await app.press('Disarm all');
  await app.advanceTime(1000);
};

const downloadAndReviewFlight = async (app: AppDriver) => {
  await app.press('Recordings');
  await app.waitForText('1 flight to download');
  await app.press('Download all');
  await app.waitForText('Nothing left to download');
  await app.press(/^Flight \d+, Booster bay/);
  await app.waitForText('Top speed');
  await app.waitForText('Fires at 150 m on the way down');
};

export const flows: EndToEndFlow[] = [
  {
    name: 'launch day: from a clean install to the review of the flight',
    scenario: 'clean-install',
    run: async app => {
      await addDevices(app);
      await app.press(/^Booster bay Flight computer/);
      await configureDeployment(app);
      await armAndCheckReadiness(app);
      await app.press('Back');
      await trackFlight(app);
      await findRocket(app);
      await app.press(/^Booster bay Flight computer/);
      await disarmChannels(app);
      await downloadAndReviewFlight(app);
    },
  },
];
