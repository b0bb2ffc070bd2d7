import range from 'lodash/range';
import {getPositionFromSite} from '../../dev/simulator/launchSite';
import {
  selectFlownTracks,
  selectFollowedTracker,
  selectUnrecoveredTrackers,
} from '../../src/core/tracking/tracking.selectors';
import {trackersUpdated} from '../../src/core/tracking/tracks.slice';
import {getDistanceM} from '../../src/domain/geo';
import {getLinkState} from '../../src/domain/tracking/radioLink';
import {
  getFixAgeMs,
  isPositionFresh,
} from '../../src/domain/tracking/trackerState';
import {launchTestApp} from '../support/createTestHarness';
import {requireTracker, startTracking} from './trackingSetup';

describe('packets', () => {
  it('without a fix update the link and battery, and the position ages', async () => {
    const {harness, tracker, getTracker, getNowMs} = await startTracking();
    const {lastFix} = getTracker().track;
    tracker.packetOverrides = {
      fix: 'none',
      lat: 0,
      lon: 0,
      satelliteCount: 0,
      batteryV: 3.5,
    };
    await harness.advanceTime(10_000);
    expect(getTracker()).toMatchObject({
      track: {lastFix},
      lastPacket: {batteryV: 3.5},
      goodFixCount: 0,
    });
    expect(getLinkState(getTracker().link, getNowMs())).toBe('connected');
    expect(getFixAgeMs(getTracker(), getNowMs())).toBeGreaterThanOrEqual(
      10_000,
    );
  });

  it('with an unchanged fix time leave the link connected and the position stale', async () => {
    const {harness, tracker, getTracker, getNowMs} = await startTracking();
    const {goodFixCount, lastPacket} = getTracker();
    tracker.packetOverrides = {fixTimeMs: lastPacket.fixTimeMs};
    await harness.advanceTime(8000);
    expect(getLinkState(getTracker().link, getNowMs())).toBe('connected');
    expect(isPositionFresh(getTracker(), getNowMs())).toBe(false);
    expect(getTracker().goodFixCount).toBe(goodFixCount);
  });

  it('with a fix that was already old when first heard are never fresh', async () => {
    const {harness, station, getNowMs} = await startTracking();
    const other = harness.simulation.addTracker({
      serial: 77,
      channel: station.channel,
    });
    other.packetOverrides = {fixTimeMs: Date.now() - 600_000};
    await harness.advanceTime(1500);
    expect(
      getFixAgeMs(requireTracker(harness, 77), getNowMs()),
    ).toBeGreaterThan(600_000);
  });

  it('sent directly over Bluetooth give a position but no radio link', async () => {
    const harness = await launchTestApp();
    await harness.connectDevice(harness.simulation.addTracker());
    await harness.advanceTime(5200);
    expect(selectFollowedTracker(harness.getState())).toMatchObject({
      link: null,
      goodFixCount: 5,
    });
  });

  it('in a burst of 300 are all logged and dispatched once', async () => {
    const {harness, tracker, getTracker, readTrack} = await startTracking();
    const pointCount = (await readTrack()).points.length;
    const {lastPacket} = getTracker();
    const onDispatch = jest.fn();
    tracker.stopPackets();
    harness.services.startListening({
      actionCreator: trackersUpdated,
      effect: onDispatch,
    });
    const {connections, clock} = harness.services;
    for (const index of range(1, 301)) {
      const packet = {
        ...lastPacket,
        sequence: index,
        fixTimeMs: Date.now() + index,
      };
      connections.messages.emit({
        connection: connections.getConnections()[0],
        message: {type: 'trackerPacket', packet},
        receivedAtMs: clock.getMonotonicMs(),
      });
    }
    await harness.advanceTime(1000);
    expect(onDispatch).toHaveBeenCalledTimes(1);
    expect((await readTrack()).points).toHaveLength(pointCount + 300);
  });

  it('on the pad change no persisted slice', async () => {
    const {harness} = await startTracking();
    const {trackers} = harness.getState();
    await harness.advanceTime(60_000);
    expect(harness.getState().trackers).toBe(trackers);
  });
});

describe('flights', () => {
  it('lists a track only after its liftoff', async () => {
    const {harness, flyToLanding} = await startTracking();
    expect(selectFlownTracks(harness.getState())).toEqual([]);
    const rocket = await flyToLanding();
    const [{flight}] = selectFlownTracks(harness.getState());
    expect(
      getDistanceM(flight?.landing ?? rocket.pad, rocket.getPosition()),
    ).toBeLessThan(15);
  });

  it('keeps the earlier flight when the tracker flies again', async () => {
    const {harness, tracker, flyToLanding, readTrack} = await startTracking();
    const firstRocket = await flyToLanding();
    const secondPad = getPositionFromSite(400, 200);
    tracker.setPosition(secondPad);
    await harness.advanceTime(5000);
    await flyToLanding();
    const [first, second] = selectFlownTracks(harness.getState());
    expect([first.isOpen, second.isOpen]).toEqual([false, true]);
    expect(
      getDistanceM((await readTrack(first.trackId)).points[0], firstRocket.pad),
    ).toBeLessThan(10);
    expect(
      getDistanceM((await readTrack(second.trackId)).points[0], secondPad),
    ).toBeLessThan(10);
  });

  it('never reports a lost link as a landing, and keeps the prediction', async () => {
    const {harness, getTracker, flyToLanding} = await startTracking({
      radioLossHeightM: 100,
    });
    await flyToLanding();
    await harness.advanceTime(60_000);
    expect(getTracker().track).toMatchObject({
      phase: 'descent',
      prediction: {radiusM: expect.any(Number)},
    });
    expect(selectFlownTracks(harness.getState())[0].durationS).toBeGreaterThan(
      18,
    );
  });

  it("measures height from the ground station only while the station's fix is current", async () => {
    const harness = await launchTestApp();
    const tracker = harness.simulation.addTracker();
    const station = harness.simulation.addGroundStation({fixAgeMs: 86_400_000});
    harness.simulation.launchRocket();
    await harness.advanceTime(25_000);
    await harness.connectDevice(station);
    await harness.advanceTime(5000);
    expect(
      requireTracker(harness, tracker.serial).track.heightReference,
    ).toBeNull();
    station.fixAgeMs = 0;
    await harness.advanceTime(5000);
    expect(
      requireTracker(harness, tracker.serial).track.heightReference?.source,
    ).toBe('groundStation');
  });

  it('shows a simulated flight as such, and keeps the real last known position', async () => {
    const {harness, tracker, getTracker} = await startTracking();
    const realTrack = getTracker().track;
    tracker.packetOverrides = {
      isSimulated: true,
      ...getPositionFromSite(5000, 0),
    };
    await harness.advanceTime(5000);
    expect(getTracker().source).toBe('simulated');
    expect(selectUnrecoveredTrackers(harness.getState())[0].track).toBe(
      realTrack,
    );
    tracker.powerOff();
    await harness.advanceTime(31_000);
    expect(getTracker().track).toBe(realTrack);
  });
});
