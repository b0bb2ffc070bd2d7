import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  addOtherFlyers,
  connectRadioPair,
  OTHER_FLYER,
  scanAllChannels,
} from '../../dev/scenarios/radioSetUps';
import {navigationRef} from '../../src/navigation/navigationRef';
import {
  createRenderHarness,
  openScreen,
  pressControl,
  renderApp,
} from '../support/renderApp';

const setUp = async (generations = {}) => {
  const harness = createRenderHarness();
  await harness.launchApp();
  addOtherFlyers(harness);
  const pair = await connectRadioPair(harness, generations);
  const showScreen = async (name, {deviceId}) => {
    await renderApp(harness);
    await openScreen(name, {deviceId});
  };
  return {harness, ...pair, showScreen};
};

const setUpScanned = async (generations = {}) => {
  const context = await setUp(generations);
  await scanAllChannels(context.harness, context.station);
  return context;
};

describe('Channel list', () => {
  test('lists only the active channels of the selected plan after a scan', async () => {
    const {station, showScreen} = await setUpScanned();
    await showScreen('ChannelList', station);
    await pressControl('Plan B', 'radio');
    expect(
      screen.getAllByRole('button', {name: /^Monitor channel/}),
    ).toHaveLength(1);
    expect(screen.getByText('Tracker #3981')).toBeOnTheScreen();
  });

  test('lists the free channels too with the filter off', async () => {
    const {station, showScreen} = await setUpScanned();
    await showScreen('ChannelList', station);
    await pressControl('Active channels only', 'switch');
    expect(
      screen.getByRole('button', {name: 'Monitor channel 1, Free'}),
    ).toBeOnTheScreen();
  });

  test('mounts only part of the 240 rows', async () => {
    const {station, showScreen} = await setUp();
    await showScreen('ChannelList', station);
    expect(
      screen.getAllByRole('button', {name: /^Monitor channel/}).length,
    ).toBeLessThan(40);
  });

  test('Cancel scan ends the scan on the own channel', async () => {
    const {harness, station, ownChannel, showScreen} = await setUp();
    await showScreen('ChannelList', station);
    await pressControl('Scan channels');
    await pressControl('Cancel scan');
    await harness.advanceTime(500);
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    expect(station.channel).toEqual(ownChannel);
  });

  test.each([
    ['Stop monitoring', () => pressControl(/Stop monitoring/)],
    ['going back', () => act(async () => navigationRef.goBack())],
    [
      'returning to Devices',
      () => act(async () => navigationRef.dispatch({type: 'POP_TO_TOP'})),
    ],
  ])('%s restores the own channel', async (_name, exitMonitoring) => {
    const {harness, station, ownChannel, showScreen} = await setUpScanned();
    await showScreen('ChannelList', station);
    await pressControl(/^Monitor channel 3,/);
    await harness.advanceTime(1200);
    expect(screen.getByText('Monitoring Hop 3')).toBeOnTheScreen();
    expect(station.channel).toEqual(OTHER_FLYER.channel);
    await exitMonitoring();
    await harness.advanceTime(500);
    expect(station.channel).toEqual(ownChannel);
  });

  test.each([
    ['Scan', 'Scan channels'],
    ['Monitor', /^Monitor channel 3,/],
  ])(
    '%s asks first while the rocket is in the air',
    async (label, controlName) => {
      const {harness, station, ownChannel, showScreen} = await setUp();
      await harness.advanceTime(5000);
      harness.simulation.launchRocket();
      await harness.advanceTime(12_000);
      await showScreen('ChannelList', station);
      await pressControl(controlName);
      expect(screen.getByText('Your rocket is in the air')).toBeOnTheScreen();
      expect(station.channel).toEqual(ownChannel);
      await pressControl(`${label} anyway`);
      expect(station.channel).not.toEqual(ownChannel);
    },
  );
});

describe('Change channel', () => {
  const typeChannel = (text: string) =>
    fireEvent.changeText(screen.getByLabelText(/^Channel, 1 to/), text);

  test('scans when it opens, and warns about a channel in use', async () => {
    const {harness, tracker, showScreen} = await setUp();
    await showScreen('ChangeChannel', tracker);
    typeChannel('3');
    await harness.advanceTime(1000);
    expect(screen.getByText('Hop 3 is in use')).toBeOnTheScreen();
  });

  test('refuses a number outside the plan', async () => {
    const {tracker, showScreen} = await setUpScanned();
    await showScreen('ChangeChannel', tracker);
    typeChannel('241');
    expect(
      screen.getByText('Enter a channel from 1 to 240.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Change channel'})).toBeDisabled();
  });

  test('says plainly when the read-backs differ', async () => {
    const {harness, tracker, station, ownChannel, showScreen} =
      await setUpScanned();
    station.alterWrittenChannel = () => ownChannel;
    await showScreen('ChangeChannel', tracker);
    typeChannel('77');
    await pressControl('Change to Hop 77');
    await harness.advanceTime(500);
    expect(
      screen.getByText(
        'Nose cone is on Hop 77 and Field base is on Hop 112, so they cannot hear each other.',
      ),
    ).toBeOnTheScreen();
  });

  test('offers only the original plan with an original ground station', async () => {
    const {tracker, showScreen} = await setUpScanned({station: 'original'});
    await showScreen('ChangeChannel', tracker);
    expect(screen.queryByRole('radio')).toBeNull();
    expect(
      screen.getByRole('button', {name: /^Change to Original/}),
    ).toBeEnabled();
  });
});

describe('the tracker page', () => {
  test('offers a free channel to a tracker that is waiting', async () => {
    const {harness, tracker, showScreen} = await setUpScanned();
    await harness.waitForResult(
      harness.services.radio.changer.changeChannel(
        tracker.deviceId,
        OTHER_FLYER.channel,
      ),
    );
    await showScreen('Tracker', tracker);
    await pressControl(/Pick a free channel/);
    await pressControl(/^Change to Hop/);
    expect(tracker.isWaitingForOpenChannel).toBe(false);
  });

  test('offers to retune to the tracker’s remembered channel', async () => {
    const {harness, tracker, station, ownChannel, showScreen} = await setUp();
    tracker.setInRange(false);
    await harness.waitForResult(
      harness.services.radio.changer.changeChannel(station.deviceId, {
        plan: 'planB',
        channel: 9,
      }),
    );
    await showScreen('Tracker', tracker);
    await pressControl(/Retune to Hop 112/);
    expect(station.channel).toEqual(ownChannel);
  });

  test('has no link to the options of a new tracker', async () => {
    const {tracker, showScreen} = await setUp();
    await showScreen('Tracker', tracker);
    expect(screen.queryByRole('button', {name: /options/i})).toBeNull();
  });

  test('leads to the options of an original tracker', async () => {
    const {tracker, showScreen} = await setUp({tracker: 'original'});
    await showScreen('Tracker', tracker);
    await pressControl(/options/i);
    await pressControl('On-board recording', 'switch');
    expect(tracker.options.isRecordingEnabled).toBe(true);
  });
});

describe('the ground station page', () => {
  test('shows that the clock was synced', async () => {
    const {station, showScreen} = await setUp();
    await showScreen('Tracker', station);
    expect(screen.getByText('Clock synced')).toBeOnTheScreen();
  });

  test('warns when the phone’s clock cannot be trusted', async () => {
    const {harness, station, showScreen} = await setUp();
    Object.assign(harness.phone.clock, {
      clockSource: 'manual',
      wallClockErrorMs: -421_000,
    });
    station.dropConnection();
    await harness.advanceTime(3000);
    await showScreen('Tracker', station);
    expect(
      screen.getByText(
        /7 min behind GPS time. Keep the ground station near the phone/,
      ),
    ).toBeOnTheScreen();
  });
});
