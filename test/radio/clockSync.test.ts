import {selectClockSync} from '../../src/core/radio/radio.selectors';
import {launchTestApp} from '../support/createTestHarness';

const setUp = async (clock = {}, stationOptions = {}) => {
  const harness = await launchTestApp();
  Object.assign(harness.phone.clock, clock);
  const station = harness.simulation.addGroundStation(stationOptions);
  const connect = async (...devices) => {
    await harness.connectDevice(...devices);
    await harness.advanceTime(2500);
  };
  const getSync = (device = station) =>
    selectClockSync(harness.getState(), device.deviceId);
  return {harness, station, connect, getSync};
};

test.each(['original', 'new'])(
  'an automatic clock is sent to a ground station of generation %s',
  async generation => {
    const {station, connect, getSync} = await setUp(
      {},
      {generation, hasGpsTime: false},
    );
    await connect(station);
    expect(getSync()).toMatchObject({status: 'synced', basis: 'automatic'});
    expect(Math.abs(station.clockTimeMs - Date.now())).toBeLessThan(100);
  },
);

test('the time is sent once on each connect', async () => {
  const {harness, station, connect} = await setUp();
  await connect(station);
  station.dropConnection();
  await harness.advanceTime(20_000);
  expect(station.getReceivedMessages('setClock')).toHaveLength(2);
});

describe.each(['manual', 'unknown'])('with clock source %s', clockSource => {
  test.each([-1900, 0, 1900])(
    'a clock %i ms from GPS time is sent',
    async wallClockErrorMs => {
      const {station, connect, getSync} = await setUp({
        clockSource,
        wallClockErrorMs,
      });
      await connect(station);
      expect(getSync()).toMatchObject({status: 'synced', basis: 'gps'});
    },
  );

  test.each([-2100, 2100])(
    'a clock %i ms from GPS time is not sent',
    async wallClockErrorMs => {
      const {station, connect, getSync} = await setUp({
        clockSource,
        wallClockErrorMs,
      });
      await connect(station);
      expect(getSync().status).toBe('untrusted');
      expect(station.clockTimeMs).toBeNull();
    },
  );

  test('the clock is not sent without GPS time', async () => {
    const {station, connect, getSync} = await setUp(
      {clockSource},
      {hasGpsTime: false},
    );
    await connect(station);
    expect(getSync()).toEqual({status: 'untrusted', clockErrorMs: null});
  });
});

test('the clock is sent once the ground station acquires GPS time', async () => {
  const {harness, station, connect, getSync} = await setUp(
    {clockSource: 'unknown'},
    {hasGpsTime: false},
  );
  await connect(station);
  station.hasGpsTime = true;
  await harness.advanceTime(2500);
  expect(getSync().status).toBe('synced');
});

test('the clock is sent once the user turns on automatic time', async () => {
  const {harness, station, connect, getSync} = await setUp(
    {clockSource: 'manual'},
    {hasGpsTime: false},
  );
  await connect(station);
  harness.phone.clock.clockSource = 'automatic';
  await harness.advanceTime(2500);
  expect(getSync().status).toBe('synced');
});

test('a refused sync can be retried', async () => {
  const {harness, station, connect, getSync} = await setUp();
  station.faults.nackStatuses.setClock = 'busy';
  await connect(station);
  expect(getSync().status).toBe('failed');
  station.faults.nackStatuses = {};
  harness.services.radio.clockSynchronizer.retrySync(station.deviceId);
  await harness.advanceTime(500);
  expect(getSync().status).toBe('synced');
});

test('the result is not kept after a disconnect', async () => {
  const {station, connect, getSync} = await setUp();
  await connect(station);
  station.powerOff();
  expect(getSync()).toBeNull();
});

describe('a flight computer', () => {
  test('gets an automatic clock', async () => {
    const {harness, connect} = await setUp();
    const computer = harness.simulation.addFlightComputer();
    await connect(computer);
    expect(computer.clockTimeMs).not.toBeNull();
  });

  test.each(['addGroundStation', 'addTracker'])(
    'gets a clock that GPS time from %s confirms',
    async addSource => {
      const {harness, connect} = await setUp({clockSource: 'unknown'});
      const computer = harness.simulation.addFlightComputer();
      await connect(computer);
      expect(computer.clockTimeMs).toBeNull();
      await connect(harness.simulation[addSource]({serial: 99}));
      expect(computer.clockTimeMs).not.toBeNull();
    },
  );

  test('does not get a clock that was changed after GPS time confirmed it', async () => {
    const {harness, station, connect} = await setUp({clockSource: 'manual'});
    await connect(station);
    harness.phone.clock.wallClockErrorMs = 3_600_000;
    const computer = harness.simulation.addFlightComputer();
    await connect(computer);
    expect(computer.clockTimeMs).toBeNull();
  });
});
