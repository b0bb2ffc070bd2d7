import range from 'lodash/range';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {getPositionFromSite} from '../../dev/simulator/launchSite';
import {
  selectFlownTracks,
  selectHasUnsavedPackets,
  selectUnownedTrackers,
  selectUnrecoveredTrackers,
} from '../../src/core/tracking/tracking.selectors';
import {
  getFixAgeMs,
  isPacketFresh,
  isPositionFresh,
} from '../../src/domain/tracking/trackerState';
import {getRecordOffset} from '../../src/formats/tracks/trackFile';
import {RECORDS_PER_CHECKPOINT} from '../../src/services/tracking/TrackFileWriter';
import {
  getCheckpointPath,
  getTrackPath,
} from '../../src/services/tracking/trackPaths';
import {startTracking} from './trackingSetup';

describe('after an app kill', () => {
  it('restores the last fix, trail and prediction with no device in range', async () => {
    const {harness, getTracker, flyToLanding, restartOutOfRange} =
      await startTracking({radioLossHeightM: 100});
    await flyToLanding();
    const {lastFix, trail, prediction} = getTracker().track;
    await restartOutOfRange();
    expect(prediction).not.toBeNull();
    expect(selectUnrecoveredTrackers(harness.getState())).toMatchObject([
      {track: {lastFix, trail, prediction}},
    ]);
  });

  it('gives restored data its age and never shows it as live', async () => {
    const {getTracker, getNowMs, restartOutOfRange} = await startTracking();
    await restartOutOfRange();
    expect(getFixAgeMs(getTracker(), getNowMs())).toBeGreaterThan(1000);
    expect(isPositionFresh(getTracker(), getNowMs())).toBe(false);
    expect(isPacketFresh(getTracker(), getNowMs())).toBe(false);
    expect(getTracker().link).toBeNull();
  });

  it('ages a restored fix by GPS time when the clock was set back', async () => {
    const {harness, station, getTracker, getNowMs, restartOutOfRange} =
      await startTracking();
    harness.phone.clock.wallClockErrorMs = 3_600_000;
    await harness.advanceTime(3000);
    station.setInRange(false);
    await harness.advanceTime(600_000);
    harness.phone.clock.wallClockErrorMs = 0;
    await restartOutOfRange();
    expect((getFixAgeMs(getTracker(), getNowMs()) ?? 0) / 60_000).toBeCloseTo(
      10,
      0,
    );
  });

  it('continues a flight in the same file after a half-written append', async () => {
    const {harness, getTracker, readTrack, listTrackFiles} =
      await startTracking();
    const rocket = harness.simulation.launchRocket(SHORT_FLIGHT_OPTIONS);
    await harness.advanceTime(20_000);
    harness.process.killAfterStorageOperations(0);
    await harness.advanceTime(1500);
    await harness.launchApp();
    await harness.waitUntil(
      () => rocket.hasLanded && getTracker().track.phase === 'landed',
    );
    expect(listTrackFiles()).toHaveLength(1);
    expect((await readTrack()).flight).toEqual(getTracker().track.flight);
  });

  it('rebuilds a lost index from the files', async () => {
    const {harness, flyToLanding, restartOutOfRange} = await startTracking();
    await flyToLanding();
    await flyToLanding();
    const summaries = selectFlownTracks(harness.getState());
    harness.killApp();
    harness.phone.storage.keyValues.set('downrange:trackers', '{');
    await restartOutOfRange();
    expect(selectFlownTracks(harness.getState())).toEqual(summaries);
    expect(selectUnrecoveredTrackers(harness.getState())).toHaveLength(1);
  });

  it.each(range(8))(
    'keeps the first flight and leaves no orphan when killed in storage operation %i of the second liftoff',
    async operationCount => {
      const {
        harness,
        flyToLanding,
        restartOutOfRange,
        listTrackFiles,
        readTrack,
      } = await startTracking();
      await flyToLanding();
      harness.simulation.launchRocket(SHORT_FLIGHT_OPTIONS);
      await harness.advanceTime(2000);
      harness.process.killAfterStorageOperations(operationCount);
      await harness.waitUntil(() => !harness.isAppRunning);
      await restartOutOfRange();
      const state = harness.getState();
      expect((await readTrack(selectFlownTracks(state)[0].trackId)).phase).toBe(
        'landed',
      );
      expect(selectUnrecoveredTrackers(state)).toHaveLength(1);
      expect(listTrackFiles().sort()).toEqual(
        Object.keys(state.trackers.summariesByTrackId).map(getTrackPath).sort(),
      );
    },
  );

  it("deletes another flyer's track without a flight after a day", async () => {
    const {harness, restartOutOfRange, listTrackFiles} = await startTracking();
    harness.simulation.addTracker({serial: 77});
    await harness.advanceTime(3000);
    harness.phone.clock.wallClockErrorMs = 25 * 3_600_000;
    await restartOutOfRange();
    expect(selectUnownedTrackers(harness.getState())).toEqual([]);
    expect(listTrackFiles()).toHaveLength(1);
  });
});

describe('checkpoint', () => {
  const trackPastCheckpoint = async () => {
    const setup = await startTracking({transmitIntervalMs: 100});
    await setup.flyToLanding();
    const {trackId, track} = setup.getTracker();
    setup.harness.killApp();
    return {...setup, trackId: trackId ?? '', track};
  };

  it('lets start-up skip the records before it', async () => {
    const {harness, trackId, track, getTracker, restartOutOfRange} =
      await trackPastCheckpoint();
    harness.phone.storage
      .requireFile(getTrackPath(trackId))
      .fill(0, getRecordOffset(0), getRecordOffset(RECORDS_PER_CHECKPOINT));
    await restartOutOfRange();
    expect(getTracker().track.flight).toEqual(track.flight);
  });

  it('is not needed to restore the track', async () => {
    const {harness, trackId, track, getTracker, restartOutOfRange} =
      await trackPastCheckpoint();
    harness.phone.storage.requireFile(getCheckpointPath(trackId)).fill(0, 100);
    await restartOutOfRange();
    expect(getTracker().track.flight).toEqual(track.flight);
  });
});

describe('with a full disk', () => {
  it('keeps tracking, warns, and still reads the whole track', async () => {
    const {harness, flyToLanding, readTrack} = await startTracking();
    harness.phone.storage.isFull = true;
    await flyToLanding();
    expect(selectHasUnsavedPackets(harness.getState())).toBe(true);
    expect((await readTrack()).phase).toBe('landed');
  });

  it('writes the held packets once there is space', async () => {
    const {harness, tracker, flyToLanding, readTrack, restartOutOfRange} =
      await startTracking();
    harness.phone.storage.isFull = true;
    await flyToLanding();
    tracker.stopPackets();
    await harness.advanceTime(1000);
    const track = await readTrack();
    harness.phone.storage.isFull = false;
    await harness.advanceTime(6000);
    expect(selectHasUnsavedPackets(harness.getState())).toBe(false);
    await restartOutOfRange();
    expect(await readTrack()).toEqual(track);
  });
});

describe('track files', () => {
  it('keep the last known position when the ground station is forgotten', async () => {
    const {harness, station, restartOutOfRange} = await startTracking();
    await harness.waitForResult(
      harness.services.connections.forgetDevice(station.deviceId),
    );
    await restartOutOfRange();
    expect(selectUnrecoveredTrackers(harness.getState())).toHaveLength(1);
  });

  it('of a deleted flight stay until the rocket is recovered', async () => {
    const {harness, tracker, getTracker, flyToLanding, listTrackFiles} =
      await startTracking();
    const {tracking} = harness.services;
    await flyToLanding();
    tracker.stopPackets();
    await harness.waitForResult(
      tracking.deleteTrack(getTracker().trackId ?? ''),
    );
    expect(selectFlownTracks(harness.getState())).toEqual([]);
    expect(listTrackFiles()).toHaveLength(1);
    await harness.advanceTime(1000);
    await harness.waitForResult(tracking.markAsRecovered(tracker.serial));
    expect(listTrackFiles()).toEqual([]);
  });

  it('that are missing give a clear error', async () => {
    const {harness, readTrack, listTrackFiles} = await startTracking();
    harness.phone.storage.deletePath(listTrackFiles()[0]);
    await expect(readTrack()).rejects.toThrow(
      'The file of this track is missing.',
    );
  });

  it('that vanish while open are written again', async () => {
    const {harness, tracker, getTracker, listTrackFiles, restartOutOfRange} =
      await startTracking();
    const position = getPositionFromSite(100, 0);
    harness.phone.storage.deletePath(listTrackFiles()[0]);
    tracker.setPosition(position);
    await harness.advanceTime(10_000);
    await restartOutOfRange();
    expect(getTracker().track.lastFix?.lat).toBeCloseTo(position.lat, 5);
  });

  it('of a newer version are left as they are', async () => {
    const {harness, listTrackFiles, restartOutOfRange} = await startTracking();
    harness.killApp();
    const paths = listTrackFiles();
    harness.phone.storage.requireFile(paths[0])[4] = 2;
    await restartOutOfRange();
    expect(listTrackFiles()).toEqual(paths);
  });
});
