import maxBy from 'lodash/maxBy';
import {DEFAULT_DEPLOYMENT_CONFIG} from '../../../src/domain/flightComputer/deploymentConfig';
import {generateFlight} from './generateFlight';

const flyWithChannels = (channels, options = {}) =>
  generateFlight({
    deploymentConfig: {
      ...DEFAULT_DEPLOYMENT_CONFIG,
      channels: [1, 2, 3, 4].map(index => ({
        index,
        ...(channels[index - 1] ?? {trigger: 'off'}),
      })),
    },
    ...options,
  });

const getEventTimeMs = ({events}, eventName) =>
  events.find(({name}) => name === eventName)?.timeMs;
const getStateAt = ({states}, atMs) =>
  states.find(({timeMs}) => timeMs >= atMs);
const getLandingSpeedMps = ({states}) =>
  -states.findLast(({phase}) => phase === 'descent').upMps;

test('the same seed gives the same samples', () => {
  expect(generateFlight({seed: 5}).samples).toEqual(
    generateFlight({seed: 5}).samples,
  );
});

test('without drag, the apogee matches the closed form', () => {
  const {states} = generateFlight({
    dragPerM: 0,
    railTiltDeg: 0,
    thrustMps2: 60,
    burnTimeS: 2,
  });
  const netMps2 = 60 - 9.80665;
  const expectedM = netMps2 * 2 + (netMps2 * 2) ** 2 / (2 * 9.80665);
  expect(Math.abs(maxBy(states, 'heightM').heightM - expectedM)).toBeLessThan(
    2,
  );
});

test('a descent channel fires at its altitude', () => {
  const flight = generateFlight();
  expect(
    getStateAt(flight, getEventTimeMs(flight, 'channel2Fired')).heightM,
  ).toBeCloseTo(200, -0.5);
});

test.each([
  [{trigger: 'apogee', delayS: 1.5}, 'apogee'],
  [{trigger: 'burnout', delayS: 1.5}, 'burnout'],
  [{trigger: 'timeAfterEvent', event: 'liftoff', delayS: 1.5}, 'liftoff'],
])('channel %j fires its delay after %s', (channel, eventName) => {
  const flight = flyWithChannels([channel]);
  expect(
    getEventTimeMs(flight, 'channel1Fired') - getEventTimeMs(flight, eventName),
  ).toBe(1500);
});

test('the charges decide the landing speed', () => {
  expect(getLandingSpeedMps(generateFlight())).toBeCloseTo(6, 0);
  expect(
    getLandingSpeedMps(flyWithChannels([{trigger: 'apogee', delayS: 0}])),
  ).toBeCloseTo(22, 0);
  expect(getLandingSpeedMps(flyWithChannels([]))).toBeGreaterThan(100);
});

describe('abort on tilt', () => {
  const channels = [
    {trigger: 'apogee', delayS: 2},
    {trigger: 'descentAltitude', thresholdM: 60, delayS: 0},
    {trigger: 'burnout', delayS: 0},
    {trigger: 'timeAfterEvent', event: 'liftoff', delayS: 3},
  ];
  const flight = flyWithChannels(channels, {isUnstable: true});

  test('fires the apogee channel at once', () => {
    expect(getEventTimeMs(flight, 'abort')).toBeLessThan(2000);
    expect(getEventTimeMs(flight, 'channel1Fired')).toBe(
      getEventTimeMs(flight, 'abort'),
    );
  });

  test('leaves the descent channel live', () => {
    expect(getEventTimeMs(flight, 'channel2Fired')).toBeGreaterThan(
      getEventTimeMs(flight, 'apogee'),
    );
  });

  test.each(['channel3Fired', 'channel4Fired'])(
    'inhibits %s, which starts from burnout or liftoff',
    eventName => {
      expect(getEventTimeMs(flight, eventName)).toBeUndefined();
    },
  );

  test.each([{isAbortOnTiltEnabled: false}, {abortWindowS: 1}])(
    'does not happen with %j',
    changes => {
      const deploymentConfig = {...DEFAULT_DEPLOYMENT_CONFIG, ...changes};
      expect(
        getEventTimeMs(
          generateFlight({isUnstable: true, deploymentConfig}),
          'abort',
        ),
      ).toBeUndefined();
    },
  );

  test('does not happen in a stable flight', () => {
    expect(getEventTimeMs(generateFlight(), 'abort')).toBeUndefined();
  });
});
