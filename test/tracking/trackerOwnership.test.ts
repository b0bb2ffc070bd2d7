import {connectFlightComputer} from '../../dev/scenarios/flightComputerSetUp';
import {getPositionFromSite} from '../../dev/simulator/launchSite';
import {verdictRequested} from '../../src/core/readiness/rocket.slice';
import {
  selectFlownTracks,
  selectFollowedSerial,
  selectFollowedTracker,
  selectMonitoredTracker,
  selectUnownedTrackers,
  selectUnrecoveredTrackers,
} from '../../src/core/tracking/tracking.selectors';
import {getLinkState} from '../../src/domain/tracking/radioLink';
import {requireTracker, startTracking} from './trackingSetup';

const getSerials = (trackers: {serial: number}[]) =>
  trackers.map(({serial}) => serial);

describe('two trackers', () => {
  const addSecondTracker = async () => {
    const setup = await startTracking();
    const position = getPositionFromSite(2000, 90);
    const second = setup.harness.simulation.addTracker({serial: 77, position});
    await setup.harness.advanceTime(3000);
    return {...setup, second, position};
  };

  it('have separate fixes, links and files', async () => {
    const {harness, tracker, position, getTracker, getNowMs, listTrackFiles} =
      await addSecondTracker();
    tracker.stopPackets();
    await harness.advanceTime(10_000);
    const second = requireTracker(harness, 77);
    expect(
      [getTracker(), second].map(({link}) => getLinkState(link, getNowMs())),
    ).toEqual(['stale', 'connected']);
    expect(second.track.lastFix?.lon).toBeCloseTo(position.lon, 4);
    expect(listTrackFiles()).toHaveLength(2);
  });

  it('keep the first one followed after it stops transmitting', async () => {
    const {harness, tracker} = await addSecondTracker();
    tracker.stopPackets();
    await harness.advanceTime(60_000);
    expect(selectFollowedSerial(harness.getState())).toBe(tracker.serial);
    expect(getSerials(selectUnownedTrackers(harness.getState()))).toEqual([77]);
  });

  it('are both kept as unrecovered once the user has followed the second', async () => {
    const {harness, tracker} = await addSecondTracker();
    harness.services.tracking.followTracker(77);
    expect(getSerials(selectUnrecoveredTrackers(harness.getState()))).toEqual([
      77,
      tracker.serial,
    ]);
  });

  it('switch from the first one heard to the one that the user connects', async () => {
    const {harness, second} = await addSecondTracker();
    await harness.connectDevice(second);
    expect(selectFollowedSerial(harness.getState())).toBe(77);
  });

  it('switch to the connected one also when the first one heard has flown', async () => {
    const {harness, second, flyToLanding} = await addSecondTracker();
    await flyToLanding();
    await harness.connectDevice(second);
    expect(selectFollowedSerial(harness.getState())).toBe(77);
  });

  it('stay with the first one heard while it is in the air', async () => {
    const {harness, tracker, second} = await addSecondTracker();
    harness.simulation.launchRocket({devices: [tracker]});
    await harness.advanceTime(20_000);
    await harness.connectDevice(second);
    expect(selectFollowedSerial(harness.getState())).toBe(tracker.serial);
  });

  it('switch from a forgotten one to the one that the user connects', async () => {
    const {harness, tracker, second} = await addSecondTracker();
    await harness.connectDevice(tracker);
    await harness.waitForResult(
      harness.services.connections.forgetDevice(tracker.deviceId),
    );
    await harness.connectDevice(second);
    expect(selectFollowedSerial(harness.getState())).toBe(77);
  });

  it('keep the chosen one when the user connects the other', async () => {
    const {harness, tracker, second} = await addSecondTracker();
    harness.services.tracking.followTracker(tracker.serial);
    await harness.connectDevice(second);
    expect(selectFollowedSerial(harness.getState())).toBe(tracker.serial);
  });
});

describe('monitoring', () => {
  it("shows packets of a monitored channel without changing the user's track", async () => {
    const {harness, tracker, station, getTracker, listTrackFiles} =
      await startTracking();
    const before = getTracker();
    const byteCount = harness.phone.storage.requireFile(
      listTrackFiles()[0],
    ).length;
    harness.services.tracking.setMonitoredChannelPredicate(() => true);
    harness.services.tracking.setMonitoredChannel(station.channel);
    tracker.setPosition(getPositionFromSite(3000, 0));
    await harness.advanceTime(5000);
    expect(selectMonitoredTracker(harness.getState())).toMatchObject({
      source: 'monitored',
      trackId: null,
    });
    expect(selectFollowedTracker(harness.getState())).toBe(before);
    expect(harness.phone.storage.requireFile(listTrackFiles()[0])).toHaveLength(
      byteCount,
    );
  });
});

describe('mark as recovered', () => {
  const recoverRocket = async () => {
    const setup = await startTracking();
    await setup.flyToLanding();
    const {harness, tracker} = setup;
    await harness.waitForResult(
      harness.services.tracking.markAsRecovered(tracker.serial),
    );
    await harness.advanceTime(5000);
    return {
      ...setup,
      countUnrecovered: () =>
        selectUnrecoveredTrackers(harness.getState()).length,
    };
  };

  it('closes the track and clears the last known position while the tracker is still on', async () => {
    const {harness, countUnrecovered, restartOutOfRange} =
      await recoverRocket();
    expect(selectFlownTracks(harness.getState())).toMatchObject([
      {isOpen: false},
    ]);
    expect(countUnrecovered()).toBe(0);
    await restartOutOfRange();
    expect(countUnrecovered()).toBe(0);
  });

  it('ends at the next liftoff', async () => {
    const {flyToLanding, countUnrecovered} = await recoverRocket();
    await flyToLanding();
    expect(countUnrecovered()).toBe(1);
  });

  it('ends when the user arms a flight computer', async () => {
    const {harness, countUnrecovered} = await recoverRocket();
    const {deviceId} = await connectFlightComputer(harness);
    harness.services.flightComputer.arming.armChannels(deviceId, [1]);
    expect(countUnrecovered()).toBe(1);
  });

  it('ends when the user asks for the verdict, so that the next flight is followed with the screen locked', async () => {
    const {harness, station} = await recoverRocket();
    harness.services.store.dispatch(verdictRequested(station));
    await harness.advanceTime(500);
    expect(harness.phone.backgroundTask.isRunning).toBe(true);
  });

  it('outlasts a verdict while the tracker is switched off', async () => {
    const {harness, tracker, station, countUnrecovered} = await recoverRocket();
    tracker.powerOff();
    await harness.advanceTime(10_000);
    harness.services.store.dispatch(verdictRequested(station));
    expect(countUnrecovered()).toBe(0);
  });

  it('ends when the tracker is switched on again later', async () => {
    const {harness, tracker, countUnrecovered} = await recoverRocket();
    tracker.powerOff();
    await harness.advanceTime(11 * 60_000);
    tracker.powerOn();
    await harness.advanceTime(3000);
    expect(countUnrecovered()).toBe(1);
  });
});
