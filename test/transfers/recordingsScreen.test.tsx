import {screen} from '@testing-library/react-native';
import {addTrackerFlight} from '../../dev/scenarios/reviewFlights';
import {navigationRef} from '../../src/navigation/navigationRef';
import {
  createRenderHarness,
  openScreen,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {
  downloadAll,
  FAULT_OFFSET,
  FLIGHT,
  getFlights,
  LAUNCH_TIME_MS,
} from './downloadSupport';
import {waitForText} from './renderSupport';

const setUpComputer = async () => {
  const harness = createRenderHarness();
  await harness.launchApp();
  const computer = harness.simulation.addFlightComputer();
  computer.storeFlight(FLIGHT, LAUNCH_TIME_MS);
  await harness.connectDevice(computer);
  const openRecordings = async () => {
    await renderApp(harness);
    await openScreen('Recordings');
  };
  return {harness, computer, openRecordings};
};

describe('Recordings screen', () => {
  it('opens a stored flight with no device connected', async () => {
    const {harness, computer, openRecordings} = await setUpComputer();
    await downloadAll(harness);
    computer.powerOff();
    await harness.launchApp();
    await openRecordings();

    await pressControl(/^Flight 1, Booster bay, apogee/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'FlightReview',
      params: {flightId: getFlights(harness)[0].id},
    });
  });

  it('cancels a single download and resumes it', async () => {
    const {harness, openRecordings} = await setUpComputer();
    await openRecordings();
    await pressControl('Download Flight 1 from Booster bay');
    await harness.advanceTime(500);

    await pressControl('Cancel');
    expect(screen.getByText('Download paused')).toBeOnTheScreen();
    await pressControl('Resume');
    await waitForText(harness, 'All downloaded');

    expect(
      screen.getByRole('button', {name: /^Flight 1, Booster bay, apogee/}),
    ).toBeOnTheScreen();
  });

  it('discards a failed download after confirmation', async () => {
    const {harness, computer, openRecordings} = await setUpComputer();
    computer.transfers.flights.fault = {
      type: 'omitChunk',
      offset: FAULT_OFFSET,
      count: Infinity,
    };
    await downloadAll(harness);
    await openRecordings();
    expect(screen.getByText('Download failed')).toBeOnTheScreen();

    await pressControl('Discard Flight 1 from Booster bay');
    await pressControl('Discard');

    expect(getFlights(harness)).toEqual([]);
    expect(screen.getByText('1 flight to download')).toBeOnTheScreen();
  });

  it('marks a simulated flight, and leaves it out of the best apogee', async () => {
    const harness = createRenderHarness();
    await harness.launchApp();
    await addTrackerFlight(harness, {isSimulated: true});
    await renderApp(harness);
    await openScreen('Recordings');

    expect(screen.getByText('Nose cone · Simulated')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best apogee, —')).toBeOnTheScreen();
  });

  it('names each refused file with its cause', async () => {
    const {harness, openRecordings} = await setUpComputer();
    harness.phone.chooseFiles = () =>
      Promise.resolve([{name: 'blank.csv', bytes: new Uint8Array(0)}]);
    await openRecordings();

    await pressControl('Import');

    expect(screen.getByText('blank.csv')).toBeOnTheScreen();
    expect(screen.getByText(/^Not imported\..*empty/)).toBeOnTheScreen();
  });
});
