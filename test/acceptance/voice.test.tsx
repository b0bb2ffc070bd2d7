import {act, fireEvent, screen} from '@testing-library/react-native';
import {settingsChanged} from '../../src/core/settings.slice';
import {
  createRenderHarness,
  openScreen,
  pressControl,
  renderApp,
} from '../support/renderApp';

const renderReadyRocket = async (settings = {}) => {
  const harness = createRenderHarness();
  const {simulation} = harness;
  const computer = simulation.addFlightComputer({armedIndexes: [1, 2]});
  const tracker = simulation.addTracker();
  await harness.launchApp();
  harness.services.store.dispatch(
    settingsChanged({voiceIntervalS: 60, ...settings}),
  );
  await harness.connectDevice(computer, tracker, simulation.addGroundStation());
  await harness.advanceTime(8000);
  await renderApp(harness);
  return {harness, computer, tracker};
};

const tapText = async (harness, text) => {
  fireEvent.press(screen.getByText(text));
  await harness.advanceTime(300);
};

test('acceptance check 12: a tap on the center of the dashboard speaks the go-for-launch summary', async () => {
  const {harness, computer} = await renderReadyRocket();
  await openScreen('Dashboard', {deviceId: computer.deviceId});

  await tapText(harness, 'Pressure');

  expect(harness.phone.speech.spokenTexts).toEqual([
    expect.stringMatching(
      /^Go\. Continuity on channels 1 and 2\. Channels 1 and 2 armed\. .*battery.*GPS fix.*radio link connected/,
    ),
  ]);
});

test('a tap on a channel row sends no arming command', async () => {
  const {harness, computer} = await renderReadyRocket();
  await openScreen('Dashboard', {deviceId: computer.deviceId});

  await tapText(harness, 'Apogee');

  expect(harness.phone.speech.spokenTexts).toHaveLength(1);
  expect(computer.getReceivedMessages('setArmed')).toEqual([]);
});

test('a tap on the center of the tracker page speaks the summary', async () => {
  const {harness, tracker} = await renderReadyRocket();
  await openScreen('Tracker', {deviceId: tracker.deviceId});

  await tapText(harness, 'Radio link');

  expect(harness.phone.speech.spokenTexts).toEqual([
    expect.stringMatching(/^Go\./),
  ]);
});

test('with the voice off, a tap shows the checks in silence', async () => {
  const {harness, computer} = await renderReadyRocket({voiceOn: false});
  await openScreen('Dashboard', {deviceId: computer.deviceId});

  await tapText(harness, 'Pressure');

  expect(screen.getByText('Channels 1 and 2 armed.')).toBeOnTheScreen();
  expect(harness.phone.speech.spokenTexts).toEqual([]);
});

test('two connected altimeters are compared, with their simultaneous charges', async () => {
  const {harness, computer} = await renderReadyRocket();
  await harness.connectDevice(
    harness.simulation.addFlightComputer({name: 'Backup', serial: 1043}),
  );
  await harness.advanceTime(1000);

  await openScreen('GoForLaunch', {deviceId: computer.deviceId});

  expect(screen.getAllByText('Fires at 200 m on the way down')).toHaveLength(2);
  expect(
    screen.getByText(
      /Booster bay channel 1 and Backup channel 1 fire at the same moment/,
    ),
  ).toBeOnTheScreen();
});

test('the checks ask for the battery type of a tracker heard by radio', async () => {
  const {harness, computer, tracker} = await renderReadyRocket();
  act(() => tracker.setInRange(false));
  tracker.batteryV = 8.21;
  await harness.advanceTime(2000);
  await openScreen('GoForLaunch', {deviceId: computer.deviceId});

  await pressControl('2-cell LiPo', 'radio');

  expect(screen.getByText('GO')).toBeOnTheScreen();
});

test('Settings plays a sample', async () => {
  const harness = createRenderHarness();
  await renderApp(harness);
  await openScreen('Settings');

  await pressControl('Play a sample');

  expect(harness.phone.speech.spokenTexts).toEqual([
    expect.stringContaining('Altitude 412 meters'),
  ]);
});

test('a missing speech engine is reported on screen', async () => {
  const harness = createRenderHarness();
  harness.phone.speech.hasEngine = false;
  await renderApp(harness);

  await openScreen('Settings');

  expect(screen.getByText('This phone cannot speak')).toBeOnTheScreen();
});
