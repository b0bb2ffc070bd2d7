import {fireEvent, screen} from '@testing-library/react-native';
import {
  addTrackerFlight,
  corruptFlightFile,
} from '../../dev/scenarios/reviewFlights';
import {selectFlight} from '../../src/core/flights/flights.selectors';
import {formatHeight} from '../../src/domain/format';
import {pressControl} from '../support/renderApp';
import {addShortFlight, openFlightReview} from './openFlightReview';

const BACKUP_DEVICE = {name: 'Backup', serial: 1043};

test('the deployment report shows each setting with what its charge did', async () => {
  await openFlightReview();
  expect(screen.getByText('Fires at 200 m on the way down')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Fired at/)).toHaveLength(2);
  expect(screen.getByLabelText(/^Above pad, (19\d|200) m$/)).toBeOnTheScreen();
});

test("a tracker's flight shows its ground track and says why it has no acceleration", async () => {
  await openFlightReview(addTrackerFlight);
  expect(screen.getByLabelText(/^Distance from pad, \d+ m$/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: 'Acceleration'})).toBeNull();
  expect(
    screen.getByText(/no acceleration chart.*GPS tracker/),
  ).toBeOnTheScreen();
});

test('a corrupt file leaves the summary and explains the missing charts', async () => {
  const {flight} = await openFlightReview(async harness => {
    const addedFlight = await addShortFlight(harness);
    corruptFlightFile(harness, addedFlight);
    return addedFlight;
  });
  const apogee = formatHeight(flight.apogeeM, 'metric').text;
  expect(screen.getByText('The charts cannot be shown')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(`Apogee, ${apogee}, above pad`),
  ).toBeOnTheScreen();
});

test('a failed export says why', async () => {
  const {harness} = await openFlightReview();
  harness.phone.storage.isFull = true;
  await pressControl('Export');
  expect(screen.getByText(/storage/i)).toBeOnTheScreen();
});

test('Rename changes the title', async () => {
  await openFlightReview();
  await pressControl('Rename');
  fireEvent.changeText(screen.getByLabelText('Flight name'), 'First flight');
  await pressControl('Save');
  expect(screen.getByRole('heading', {name: 'First flight'})).toBeOnTheScreen();
});

test('Delete removes the flight only after confirmation', async () => {
  const {harness, flight} = await openFlightReview();
  await pressControl('Delete');
  expect(selectFlight(harness.getState(), flight.id)).not.toBeNull();
  await pressControl('Delete');
  expect(selectFlight(harness.getState(), flight.id)).toBeNull();
});

test('a flight without a date can be moved into a launch and compared', async () => {
  await openFlightReview(async harness => {
    await addShortFlight(harness, {device: BACKUP_DEVICE, dragPerM: 0.001});
    return addShortFlight(harness, {startedAt: null});
  });
  expect(screen.queryByRole('button', {name: 'Compare'})).toBeNull();

  await pressControl('Move to launch');
  await pressControl(/\d{4}, \d\d:\d\d/, 'radio');
  await pressControl('Move');
  await pressControl('Compare');

  expect(screen.getByRole('button', {name: 'Backup'})).toHaveTextContent(
    / m lower/,
  );
  expect(screen.getByRole('button', {name: 'Booster bay'})).toHaveTextContent(
    /Highest/,
  );
});

test('a simulated flight is labelled as simulated', async () => {
  await openFlightReview(harness =>
    addTrackerFlight(harness, {isSimulated: true}),
  );
  expect(screen.getByText('Simulated flight')).toBeOnTheScreen();
});
