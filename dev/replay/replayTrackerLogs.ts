import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import type {FlightPhase} from '../../src/domain/flightPhase';
import type {GeoPoint} from '../../src/domain/geo';
import {type FullTrack, getGpsApogeeM} from '../../src/domain/tracking/track';
import type {TrackerLog} from '../../src/formats/tracks/trackerLog';
import type {AppHarness} from '../harness/AppHarness';
import {playTrackerLog} from './playTrackerLog';

/** Time for the last packet to cross the link and reach its file. */
const SETTLE_TIME_MS = 2000;

interface ReplayedTrailPoint extends GeoPoint {
  heightM: number | null;
  phase: FlightPhase;
  prediction: (GeoPoint & {radiusM: number}) | null;
}

export interface ReplayedTrack {
  trackerName: string;
  /** Null without a liftoff, or without a height reference. */
  gpsApogeeM: number | null;
  phase: FlightPhase;
  pad: GeoPoint | null;
  lastFix: GeoPoint | null;
  landing: GeoPoint | null;
  trail: ReplayedTrailPoint[];
}

const toPoint = ({lat, lon}: GeoPoint): GeoPoint => ({
  lat: round(lat, 7),
  lon: round(lon, 7),
});
const toOptionalPoint = (point: GeoPoint | null | undefined) =>
  point ? toPoint(point) : null;
const roundMeters = (valueM: number | null) => valueM && round(valueM, 2);

const describeTrack = (
  trackerName: string,
  track: FullTrack,
): ReplayedTrack => ({
  trackerName,
  gpsApogeeM: roundMeters(getGpsApogeeM(track)),
  phase: track.phase,
  pad: toOptionalPoint(track.flight?.pad),
  lastFix: toOptionalPoint(track.lastFix),
  landing: toOptionalPoint(track.flight?.landing),
  trail: track.points.map(({heightM, phase, prediction, ...position}) => ({
    ...toPoint(position),
    heightM: roundMeters(heightM),
    phase,
    prediction: prediction && {
      ...toPoint(prediction),
      radiusM: round(prediction.radiusM, 2),
    },
  })),
});

/** Sends the logs through a ground station one after another, and reads back the stored tracks, flights first. */
export const replayTrackerLogs = async (
  harness: AppHarness,
  logs: TrackerLog[],
): Promise<ReplayedTrack[]> => {
  const station = harness.simulation.addGroundStation();
  await harness.connectDevice(station);
  const tracks: ReplayedTrack[] = [];
  for (const log of logs) {
    const {trackerSerial, durationMs} = playTrackerLog(harness, station, log);
    await harness.advanceTime(durationMs + SETTLE_TIME_MS);
    const summaries = Object.values(
      harness.getState().trackers.summariesByTrackId,
    ).filter(summary => summary.trackerSerial === trackerSerial);
    for (const {trackId} of sortBy(summaries, 'createdAt')) {
      const track = await harness.waitForResult(
        harness.services.tracking.readTrack(trackId),
      );
      tracks.push(describeTrack(log.trackerName, track));
    }
  }
  return sortBy(
    tracks.filter(({lastFix}) => lastFix !== null),
    ({phase}) => phase === 'pad',
  );
};
