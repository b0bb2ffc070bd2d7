import {join} from 'node:path';
import {selectFlights} from '../../src/core/flights/flights.selectors';
import {LINK_LOST_AFTER_MS} from '../../src/domain/tracking/radioLink';
import type {AppHarness} from '../harness/AppHarness';
import {runWithHarness} from '../harness/runWithHarness';
import {readReplayFiles} from './readReplayFiles';
import {replayAltimeterLog, type ReplayedFlight} from './replayAltimeterLog';
import {type ReplayedTrack, replayTrackerLogs} from './replayTrackerLogs';
import {writeExportZip} from './writeExportZip';

interface ReplayResult {
  flights: ReplayedFlight[];
  tracks: ReplayedTrack[];
}

/** Exports the flights that the app saved from its live tracks. */
const exportTracks = async (
  harness: AppHarness,
  exportDirectory: string,
): Promise<void> => {
  // A flight that ends in the air is saved once its link is lost.
  await harness.advanceTime(2 * LINK_LOST_AFTER_MS);
  const flights = selectFlights(harness.getState()).filter(
    ({source}) => source.type === 'liveTrack',
  );
  for (const [index, {id}] of flights.entries()) {
    await writeExportZip(
      harness,
      id,
      join(exportDirectory, `track-${index + 1}.zip`),
    );
  }
};

/** Sends log files through the simulated devices into a freshly installed app. Rejects with UserFacingError for a refused file. */
export const replayLogFiles = (
  filePaths: string[],
  exportDirectory?: string,
): Promise<ReplayResult> =>
  runWithHarness(async harness => {
    const {altimeterLogs, trackerLogs} = await readReplayFiles(
      harness,
      filePaths,
    );
    const tracks = await replayTrackerLogs(harness, trackerLogs);
    if (exportDirectory !== undefined) {
      await exportTracks(harness, exportDirectory);
    }
    const flights: ReplayedFlight[] = [];
    for (const log of altimeterLogs) {
      flights.push(await replayAltimeterLog(harness, log, exportDirectory));
    }
    return {flights, tracks};
  });
