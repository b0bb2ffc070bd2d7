import {selectDisplayTimeMs} from '../../src/core/clock.selectors';
import {selectCurrentStationFix} from '../../src/core/recovery/origin.selectors';
import {getLinkState, getSuccessPct} from '../../src/domain/tracking/radioLink';
import {
  getFixAgeMs,
  isPositionFresh,
} from '../../src/domain/tracking/trackerState';
import {startTracking} from './trackingSetup';

describe('packets that were buffered during a stall', () => {
  const loseTrackerDuringStall = async () => {
    const setup = await startTracking();
    const {harness, tracker, station} = setup;
    station.stallNotifications(60_000);
    await harness.advanceTime(20_000);
    tracker.stopPackets();
    await harness.advanceTime(41_000);
    return setup;
  };

  it('keep the age of their fix', async () => {
    const {getTracker, getNowMs} = await loseTrackerDuringStall();

    const ageMs = getFixAgeMs(getTracker(), getNowMs());
    expect(ageMs).toBeGreaterThan(41_000);
    expect(ageMs).toBeLessThan(44_000);
  });

  it('do not revive a link that was lost meanwhile', async () => {
    const {getTracker, getNowMs} = await loseTrackerDuringStall();

    expect(getLinkState(getTracker().link, getNowMs())).toBe('lost');
  });

  it('end in a fresh position when the tracker is still heard', async () => {
    const {harness, station, getTracker, getNowMs} = await startTracking();
    station.stallNotifications(60_000);
    await harness.advanceTime(61_000);

    expect(isPositionFresh(getTracker(), getNowMs())).toBe(true);
  });
});

it.each([3_600_000, -3_600_000])(
  "positions are fresh again after the phone's clock jumps by %i ms",
  async jumpMs => {
    const {harness, station, getTracker, getNowMs} = await startTracking();
    harness.phone.clock.wallClockErrorMs = jumpMs;
    await harness.advanceTime(20_000);

    expect(isPositionFresh(getTracker(), getNowMs())).toBe(true);
    expect(
      selectCurrentStationFix(harness.getState(), station.deviceId),
    ).not.toBeNull();
  },
);

it('the frame drawn in the background shows the link as stale, however long packets arrive', async () => {
  const {harness, getTracker} = await startTracking();
  harness.phone.isForeground.setValue(false);
  await harness.advanceTime(60_000);

  expect(
    getLinkState(getTracker().link, selectDisplayTimeMs(harness.getState())),
  ).toBe('stale');
});

describe('two ground stations on one channel', () => {
  const addSecondStation = async () => {
    const setup = await startTracking();
    const {harness} = setup;
    await harness.connectDevice(
      harness.simulation.addGroundStation({serial: 3008}),
    );
    await harness.advanceTime(10_000);
    return setup;
  };

  it('count each packet once', async () => {
    const {harness, tracker, getTracker, getNowMs} = await addSecondStation();
    await harness.advanceTime(60_000);
    tracker.stopPackets();
    await harness.advanceTime(30_000);

    expect(getSuccessPct(getTracker().link, getNowMs())).toBeCloseTo(50, -1);
  });

  it('keep the position fresh when one disconnects', async () => {
    const {harness, station, getTracker, getNowMs} = await addSecondStation();
    station.setInRange(false);
    await harness.advanceTime(10_000);

    expect(isPositionFresh(getTracker(), getNowMs())).toBe(true);
  });
});
