import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import type {Quaternion} from './computeHeading';
import type {headingProvider as HeadingProvider} from './headingProvider';

// Only the native module is mocked, so that the patched library's JavaScript runs.
const nativeSensor = {
  isAvailable: jest.fn(() => Promise.resolve()),
  setUpdateInterval: jest.fn(),
  startUpdates: jest.fn(),
  stopUpdates: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNSensorsOrientation = nativeSensor;
const {headingProvider} = jest.requireActual<{
  headingProvider: typeof HeadingProvider;
}>('./headingProvider');

const multiplyQuaternions = (a: Quaternion, b: Quaternion): Quaternion => ({
  qw: a.qw * b.qw - a.qx * b.qx - a.qy * b.qy - a.qz * b.qz,
  qx: a.qw * b.qx + a.qx * b.qw + a.qy * b.qz - a.qz * b.qy,
  qy: a.qw * b.qy - a.qx * b.qz + a.qy * b.qw + a.qz * b.qx,
  qz: a.qw * b.qz + a.qx * b.qy - a.qy * b.qx + a.qz * b.qw,
});

const createRotation = (
  axis: keyof Quaternion,
  angleDeg: number,
): Quaternion => ({
  qw: Math.cos((angleDeg * Math.PI) / 360),
  qx: 0,
  qy: 0,
  qz: 0,
  [axis]: Math.sin((angleDeg * Math.PI) / 360),
});

/** With the identity attitude, the top edge points north on Android and west on iOS. */
const createAttitude = (
  headingDeg: number,
  pitchDeg: number,
  rollDeg: number,
) =>
  [
    createRotation('qz', (Platform.OS === 'ios' ? 270 : 0) - headingDeg),
    createRotation('qx', pitchDeg),
    createRotation('qy', rollDeg),
  ].reduce(multiplyQuaternions);

const listener = {onHeading: jest.fn(), onUnavailable: jest.fn()};
const flushPromises = () => new Promise(resolve => setTimeout(resolve, 0));

const emitAttitude = async (attitude: Quaternion): Promise<void> => {
  const stopWatching = headingProvider.watchHeading(listener);
  await flushPromises();
  DeviceEventEmitter.emit('RNSensorsOrientation', attitude);
  stopWatching();
};

beforeEach(() => jest.clearAllMocks());

test.each([
  ['flat', 47, 0, 0],
  ['tilted up and rolled', 200, 35, 25],
  ['tilted down', 310, -20, -10],
  ['at 65°', 95, 65, 0],
  ['upright', 95, 90, 0],
  ['aimed at the sky', 358, 135, 0],
])(
  'reports the heading of a phone held %s',
  async (_name, headingDeg, pitchDeg, rollDeg) => {
    await emitAttitude(createAttitude(headingDeg, pitchDeg, rollDeg));

    expect(listener.onHeading).toHaveBeenCalledWith(expect.closeTo(headingDeg));
  },
);

test('keeps the heading of an upright phone that leans sideways', async () => {
  await emitAttitude(
    multiplyQuaternions(createAttitude(120, 88, 0), createRotation('qz', 15)),
  );

  expect(listener.onHeading).toHaveBeenCalledWith(expect.closeTo(120));
});

test('ignores the all-zero quaternion of an uncalibrated iPhone', async () => {
  await emitAttitude({qw: 0, qx: 0, qy: 0, qz: 0});

  expect(listener.onHeading).not.toHaveBeenCalled();
});

test('sets an update interval, starts the sensor and stops it', async () => {
  await emitAttitude(createAttitude(0, 0, 0));

  expect(nativeSensor.setUpdateInterval).toHaveBeenCalledWith(50);
  expect(nativeSensor.startUpdates).toHaveBeenCalledTimes(1);
  expect(nativeSensor.stopUpdates).toHaveBeenCalledTimes(1);
});

test('does not start the sensor when the watch ends before the availability check', async () => {
  headingProvider.watchHeading(listener)();
  await flushPromises();

  expect(nativeSensor.startUpdates).not.toHaveBeenCalled();
});

test('reports a missing sensor', async () => {
  // The library caches the result of the availability check.
  jest.resetModules();
  jest.requireActual('react-native').NativeModules.RNSensorsOrientation = {
    ...nativeSensor,
    isAvailable: () => Promise.reject(new Error('No sensor found')),
  };

  jest
    .requireActual('./headingProvider')
    .headingProvider.watchHeading(listener);
  await flushPromises();

  expect(listener.onUnavailable).toHaveBeenCalledTimes(1);
});
