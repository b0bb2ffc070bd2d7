import {DisplayWakeLock} from './DisplayWakeLock';

const setKeepAwake = jest.fn();

beforeEach(() => setKeepAwake.mockClear());

test('keeps the display awake until the last holder releases the lock', () => {
  const lock = new DisplayWakeLock({setKeepAwake});
  const releaseFirst = lock.acquire();
  const releaseSecond = lock.acquire();

  releaseFirst();
  expect(setKeepAwake.mock.calls).toEqual([[true]]);

  releaseSecond();
  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test('counts a repeated release once', () => {
  const lock = new DisplayWakeLock({setKeepAwake});
  const release = lock.acquire();
  lock.acquire();

  release();
  release();

  expect(setKeepAwake.mock.calls).toEqual([[true]]);
});
