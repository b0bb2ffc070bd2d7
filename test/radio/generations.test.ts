import {
  addOtherFlyers,
  connectRadioPair,
  scanAllChannels,
} from '../../dev/scenarios/radioSetUps';
import {selectDevice} from '../../src/core/devices/devices.selectors';
import {selectOfferedPlans} from '../../src/core/radio/channelChoice.selectors';
import {selectChannelScan} from '../../src/core/radio/radio.selectors';
import {selectTracker} from '../../src/core/tracking/tracking.selectors';
import {CHANNEL_PLAN_DETAILS} from '../../src/domain/radio/channelPlans';
import {launchTestApp} from '../support/createTestHarness';

const ALL_PLANS = ['original', 'planB', 'hop240'];

test('the plans have 56, 56 and 240 channels', () => {
  expect(CHANNEL_PLAN_DETAILS).toMatchObject({
    original: {channelCount: 56},
    planB: {channelCount: 56},
    hop240: {channelCount: 240},
  });
});

describe.each([
  {
    tracker: 'original',
    station: 'original',
    offeredPlans: ['original'],
    scannedPlans: ['original'],
  },
  {
    tracker: 'original',
    station: 'new',
    offeredPlans: ['original'],
    scannedPlans: ALL_PLANS,
  },
  {
    tracker: 'new',
    station: 'original',
    offeredPlans: ['original'],
    scannedPlans: ['original'],
  },
  {
    tracker: 'new',
    station: 'new',
    offeredPlans: ALL_PLANS,
    scannedPlans: ALL_PLANS,
  },
])(
  '$tracker tracker with $station ground station',
  ({offeredPlans, scannedPlans, ...generations}) => {
    const setUp = async () => {
      const harness = await launchTestApp();
      return {harness, ...(await connectRadioPair(harness, generations))};
    };

    test.each(['tracker', 'station'])(
      'the %s is offered only the shared plans',
      async end => {
        const context = await setUp();
        const state = context.harness.getState();
        expect(
          selectOfferedPlans(state, selectDevice(state, context[end].deviceId)),
        ).toEqual(offeredPlans);
      },
    );

    test('the saved ground station limits the plans while it is off', async () => {
      const {harness, tracker, station} = await setUp();
      station.powerOff();
      const state = harness.getState();
      expect(
        selectOfferedPlans(state, selectDevice(state, tracker.deviceId)),
      ).toEqual(offeredPlans);
    });

    test.each(offeredPlans)(
      'they hear each other after a change to plan %s',
      async plan => {
        const {harness, tracker} = await setUp();
        const channel = {
          plan,
          channel: CHANNEL_PLAN_DETAILS[plan].channelCount,
        };
        await harness.waitForResult(
          harness.services.radio.changer.changeChannel(
            tracker.deviceId,
            channel,
          ),
        );
        await harness.advanceTime(2000);
        expect(
          selectTracker(harness.getState(), tracker.serial).link.reception,
        ).toMatchObject(channel);
      },
    );

    test('a scan sweeps every channel that the ground station has', async () => {
      const {harness, station} = await setUp();
      addOtherFlyers(harness);
      await scanAllChannels(harness, station);
      expect(selectChannelScan(harness.getState()).plans).toMatchObject(
        scannedPlans.map(plan => ({
          plan,
          scannedChannelCount: CHANNEL_PLAN_DETAILS[plan].channelCount,
        })),
      );
    });
  },
);

test('an original device refuses a channel of another plan', async () => {
  const harness = await launchTestApp();
  const {station} = await connectRadioPair(harness, {station: 'original'});
  const {readBacks} = await harness.waitForResult(
    harness.services.radio.changer.changeChannel(station.deviceId, {
      plan: 'hop240',
      channel: 1,
    }),
  );
  expect(readBacks).toMatchObject([
    {state: null, failureMessage: 'The device refused one of the values.'},
  ]);
});
