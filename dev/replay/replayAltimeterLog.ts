import {basename, dirname, extname, join, resolve} from 'node:path';
import {selectFlights} from '../../src/core/flights/flights.selectors';
import {isCompleteFlight} from '../../src/domain/flights/flight';
import type {RecordedEvent} from '../../src/domain/flights/flightEvent';
import {getZipFileName} from '../../src/formats/export/exportFiles';
import {encodeRecording} from '../../src/formats/recording/recordingCodec';
import {UserFacingError} from '../../src/utils/errors';
import type {AppHarness} from '../harness/AppHarness';
import type {AltimeterLog} from './readReplayFiles';
import {writeExportZip} from './writeExportZip';

/** Virtual time. The largest recording takes about 30 minutes on the simulated link. */
const DOWNLOAD_TIMEOUT_MS = 4 * 60 * 60_000;

export interface ReplayedFlight {
  apogeeM: number;
  maxVelMps: number;
  maxAxialG: number | null;
  durationS: number;
  sampleCount: number;
  events: RecordedEvent[];
}

/** Logs of different flights often share a file name, so the zip is named after the directory too. */
const getZipName = (filePath: string): string =>
  getZipFileName(
    `${basename(dirname(resolve(filePath)))}-${basename(filePath, extname(filePath))}`,
  );

/** Loads the log into a new simulated flight computer, and downloads it over the protocol. */
export const replayAltimeterLog = async (
  harness: AppHarness,
  {fileName, recording}: AltimeterLog,
  exportDirectory?: string,
): Promise<ReplayedFlight> => {
  const {simulation, services} = harness;
  const serial =
    Math.max(0, ...simulation.devices.map(device => device.serial)) + 1;
  const computer = simulation.addFlightComputer({serial});
  computer.transfers.storeRecording({
    startedAt: recording.startedAt,
    bytes: encodeRecording(recording),
  });
  await harness.connectDevice(computer);
  await harness.waitForResult(
    services.transfers.downloader.downloadAll(),
    DOWNLOAD_TIMEOUT_MS,
  );
  computer.powerOff();

  const flight = selectFlights(harness.getState()).find(
    ({deviceId}) => deviceId === computer.deviceId,
  );
  if (!flight || !isCompleteFlight(flight)) {
    throw new UserFacingError(
      `${basename(fileName)}: ${flight?.failureMessage ?? 'The download did not finish.'}`,
    );
  }
  if (exportDirectory !== undefined) {
    await writeExportZip(
      harness,
      flight.id,
      join(exportDirectory, getZipName(fileName)),
    );
  }
  const {apogeeM, maxVelMps, maxAxialG, durationS, sampleCount} = flight;
  const events = flight.eventList.map(({timeMs, name}) => ({timeMs, name}));
  return {apogeeM, maxVelMps, maxAxialG, durationS, sampleCount, events};
};
