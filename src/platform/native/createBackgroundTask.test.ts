import {Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {createBackgroundTask} from './createBackgroundTask';

// Like the library, start resolves before the service runs the task.
jest.mock('react-native-background-actions', () => ({
  start: jest.fn(async () => undefined),
  updateNotification: jest.fn(async () => undefined),
  stop: jest.fn(async () => undefined),
}));

const NOTIFICATION = {title: 'Nose cone', text: '1.06 km from you'};
const startService = jest.mocked(BackgroundService.start);
const stopWatching = jest.fn();
const location = {watchPosition: jest.fn(() => stopWatching)};

const createTask = (os: 'android' | 'ios') => {
  jest.replaceProperty(Platform, 'OS', os);
  return createBackgroundTask(location);
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('Android', () => {
  const startTask = (usesLocation = false) =>
    createTask('android').start(NOTIFICATION, {usesLocation});
  const runHeadlessTask = () => startService.mock.lastCall?.[0]();

  test.each([
    [false, ['connectedDevice']],
    [true, ['connectedDevice', 'location']],
  ])(
    'with usesLocation %s declares the service types %s',
    (usesLocation, expectedTypes) => {
      void startTask(usesLocation);

      expect(startService.mock.lastCall?.[1].foregroundServiceType).toEqual(
        expectedTypes,
      );
    },
  );

  test('shows the notification once the service runs', async () => {
    const start = startTask();
    await jest.advanceTimersByTimeAsync(100);
    expect(BackgroundService.updateNotification).not.toHaveBeenCalled();

    void runHeadlessTask();
    await start;

    expect(BackgroundService.updateNotification).toHaveBeenCalledWith({
      taskTitle: 'Nose cone',
      taskDesc: '1.06 km from you',
    });
  });

  test('keeps the headless task pending, because its end stops the service', async () => {
    const onTaskEnd = jest.fn();
    void startTask();

    void runHeadlessTask()?.then(onTaskEnd);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(onTaskEnd).not.toHaveBeenCalled();
  });

  test('rejects when the system silently refuses the service', async () => {
    const rejection = expect(startTask()).rejects.toThrow('did not start');

    await jest.advanceTimersByTimeAsync(5000);

    await rejection;
  });
});

describe('iOS', () => {
  test('holds a location watch from start to stop', async () => {
    const task = createTask('ios');

    await task.start(NOTIFICATION, {usesLocation: true});
    expect(location.watchPosition).toHaveBeenCalledTimes(1);
    expect(stopWatching).not.toHaveBeenCalled();

    await task.stop();
    expect(stopWatching).toHaveBeenCalledTimes(1);
  });

  test('does not watch the location without the permission', async () => {
    await createTask('ios').start(NOTIFICATION, {usesLocation: false});

    expect(location.watchPosition).not.toHaveBeenCalled();
  });
});
