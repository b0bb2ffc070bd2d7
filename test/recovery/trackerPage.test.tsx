import {fireEvent, screen} from '@testing-library/react-native';
import {
  setUpDescent,
  setUpLanded,
  setUpLostInAir,
  setUpOnPad,
} from '../../dev/scenarios/recoverySetUp';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {selectFollowedSerial} from '../../src/core/tracking/tracking.selectors';
import {pressControl} from '../support/renderApp';
import {renderScreenAfter} from './renderScreenAfter';

const TRACKER = {deviceId: 'tracker-2210'};
const STATION = {deviceId: 'groundStation-3007'};

describe('tracker page', () => {
  it('shows every telemetry field during the descent', async () => {
    await renderScreenAfter(
      harness => setUpDescent(harness, 120, {}, SHORT_FLIGHT_OPTIONS),
      'Tracker',
      TRACKER,
    );
    const expectedLabels = [
      /Descending, 1\d\d m, above pad/,
      /^Vertical, −9\.\d m\/s$/,
      /^Horizontal, \d\.\d m\/s$/,
      /^From you, \d+ m$/,
      /^Bearing, 0\d\d° NE$/,
      /^Lands in, 0:\d\d$/,
      'Packets, 100%',
      /^RSSI, −\d+ dBm$/,
      /^SNR, \d+\.\d dB$/,
      'GPS fix, 3D',
      /^Satellites, \d+$/,
      'Battery, 3.92 V',
    ];
    expect(
      expectedLabels.filter(label => screen.queryByLabelText(label) === null),
    ).toEqual([]);
    expect(screen.getByText('Tracker · #2210 · Hop 112')).toBeOnTheScreen();
    expect(screen.getByText(/^35\.34\d+, -117\.80\d+$/)).toBeOnTheScreen();
    expect(
      screen.getByText(/^Predicted landing \d+ m NE, within \d+ m$/),
    ).toBeOnTheScreen();
  });

  it('keeps the last good fix, with its age, while packets have no fix', async () => {
    await renderScreenAfter(
      async harness => {
        const {tracker} = await setUpOnPad(harness);
        tracker.packetOverrides = {
          fix: 'none',
          satelliteCount: 0,
          lat: 0,
          lon: 0,
        };
        await harness.advanceTime(10_000);
      },
      'Tracker',
      TRACKER,
    );
    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getByText(/^Last position · 1\d s ago$/)).toBeOnTheScreen();
    expect(screen.getByText(/^35\.34\d+, -117\.80\d+$/)).toBeOnTheScreen();
  });

  it('offers the prediction as the place to walk to when the link is lost in the air', async () => {
    await renderScreenAfter(setUpLostInAir, 'Tracker', TRACKER);
    await pressControl('Lead me there');
    expect(
      screen.getByRole('radio', {name: 'Predicted landing'}),
    ).toBeChecked();
  });

  it('stops sending the user to the prediction once the rocket is recovered', async () => {
    await renderScreenAfter(
      async harness => {
        const {tracker} = await setUpLostInAir(harness);
        await harness.waitForResult(
          harness.services.tracking.markAsRecovered(tracker.serial),
        );
      },
      'Tracker',
      TRACKER,
    );
    expect(screen.getByText('Marked as recovered')).toBeOnTheScreen();
    expect(screen.queryByText('Lead me there')).toBeNull();
  });

  it('leads to the review of the landed flight', async () => {
    const {harness} = await renderScreenAfter(setUpLanded, 'Tracker', TRACKER);
    await harness.advanceTime(1000);
    await pressControl('Review flight');
    expect(screen.getByLabelText(/^GPS apogee/)).toBeOnTheScreen();
  });

  it('labels a simulated, relayed position', async () => {
    await renderScreenAfter(
      async harness => {
        const {tracker} = await setUpOnPad(harness, {generation: 'original'});
        tracker.packetOverrides = {isSimulated: true, isRelayed: true};
        await harness.advanceTime(3000);
      },
      'Tracker',
      TRACKER,
    );
    expect(screen.getByText('Simulated flight')).toBeOnTheScreen();
    expect(screen.getByText('Relayed')).toBeOnTheScreen();
  });

  it.each([
    ['original', 2],
    ['new', 0],
  ] as const)(
    'gives a tracker of the %s generation %d links to Recordings and Options',
    async (generation, expectedCount) => {
      await renderScreenAfter(
        harness => setUpOnPad(harness, {generation}),
        'Tracker',
        TRACKER,
      );
      expect(
        screen.queryAllByRole('button', {name: /^(Recordings|Options)$/}),
      ).toHaveLength(expectedCount);
    },
  );

  it('speaks the go-for-launch verdict on a tap on the readings', async () => {
    const {harness} = await renderScreenAfter(setUpOnPad, 'Tracker', TRACKER);
    fireEvent.press(screen.getByText('Radio link'));
    await harness.advanceTime(300);
    expect(harness.phone.speech.spokenTexts.at(-1)).toMatch(/^Go\b/);
  });

  it('shows no verdict for a tracker that is not in the rocket', async () => {
    await renderScreenAfter(
      async harness => {
        const {station} = await setUpOnPad(harness);
        harness.simulation.addOtherFlyerTracker({
          serial: 5871,
          channel: station.channel,
        });
        await harness.advanceTime(3000);
      },
      'Tracker',
      {deviceId: 'tracker-5871'},
    );
    expect(screen.getByText('On the ground')).toBeOnTheScreen();
    expect(screen.queryByText(/ready$/)).toBeNull();
  });

  it('switches voice off', async () => {
    const {harness} = await renderScreenAfter(setUpOnPad, 'Tracker', TRACKER);
    await pressControl('Turn voice off');
    expect(harness.getState().settings.voiceOn).toBe(false);
  });
});

describe('ground station page', () => {
  it('shows the station’s own battery and channel', async () => {
    await renderScreenAfter(setUpOnPad, 'Tracker', STATION);
    expect(screen.getByLabelText('Battery, 3.98 V')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hop channel, 112')).toBeOnTheScreen();
  });

  it('lets the user pick another heard tracker to follow', async () => {
    const {harness} = await renderScreenAfter(
      async setUpHarness => {
        const {station} = await setUpOnPad(setUpHarness);
        setUpHarness.simulation.addOtherFlyerTracker({
          serial: 5871,
          channel: station.channel,
        });
        await setUpHarness.advanceTime(3000);
      },
      'Tracker',
      STATION,
    );
    await pressControl('Follow Tracker 5871');
    expect(selectFollowedSerial(harness.getState())).toBe(5871);
  });
});
