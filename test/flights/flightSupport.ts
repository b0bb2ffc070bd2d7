import {unzipSync} from 'fflate';
import mapValues from 'lodash/mapValues';
import type {AppHarness} from '../../dev/harness/AppHarness';
import {
  generateIdealFlight,
  type IdealFlightOptions,
} from '../../dev/sampleLogs/generateIdealFlight';
import {selectFlights} from '../../src/core/flights/flights.selectors';
import {
  type CompleteFlight,
  isCompleteFlight,
} from '../../src/domain/flights/flight';
import type {ImportResult} from '../../src/domain/flights/importResult';
import type {Recording} from '../../src/domain/flights/recording';
import {createMemorySource} from '../../dev/sampleLogs/createMemorySource';
import {readLogFile} from '../../src/formats/import/readLogFile';
import {decodeUtf8, encodeUtf8} from '../../src/utils/utf8';

/** About 850 m and 70 s, at 10 Hz unless `options` says otherwise. */
export const generateRecording = (options?: IdealFlightOptions): Recording =>
  generateIdealFlight({sampleRateHz: 10, ...options}).recording;

export const readLog = (text: string) =>
  readLogFile(createMemorySource(encodeUtf8(text)));

export const readRecording = async (text: string): Promise<Recording> => {
  const {recording} = await readLog(text);
  if (recording === undefined) {
    throw new Error('The log holds no recording');
  }
  return recording;
};

/** Picks the contents as files with a name that says nothing about their format. */
export const importContents = (
  harness: AppHarness,
  ...contents: (string | Uint8Array)[]
): Promise<ImportResult[]> => {
  harness.phone.chooseFiles = () =>
    Promise.resolve(
      contents.map((content, index) => ({
        name: `file ${index + 1}.csv`,
        bytes: typeof content === 'string' ? encodeUtf8(content) : content,
      })),
    );
  return harness.waitForResult(
    harness.services.flights.importer.pickAndImportFiles(),
  );
};

export const getCompleteFlights = (harness: AppHarness): CompleteFlight[] =>
  selectFlights(harness.getState()).filter(isCompleteFlight);

export const getOnlyFlight = (harness: AppHarness): CompleteFlight => {
  const [flight, ...others] = getCompleteFlights(harness);
  if (flight === undefined || others.length > 0) {
    throw new Error(
      `Found ${getCompleteFlights(harness).length} complete flights, expected 1`,
    );
  }
  return flight;
};

export const exportFlight = async (harness: AppHarness, flightId: string) => {
  const path = await harness.waitForResult(
    harness.services.flights.exporter.createExportZip(flightId),
  );
  const bytes = harness.phone.storage.requireFile(path).slice();
  const texts: Record<string, string> = mapValues(unzipSync(bytes), decodeUtf8);
  return {path, bytes, texts};
};

/** Exports the phone's only flight, then deletes it. */
export const exportAndDeleteFlight = async (harness: AppHarness) => {
  const {id} = getOnlyFlight(harness);
  const zip = await exportFlight(harness, id);
  await harness.waitForResult(
    harness.services.flights.library.deleteFlight(id),
  );
  return zip;
};

export const listFlightFiles = (harness: AppHarness): string[] =>
  harness.phone.storage
    .listFilePaths()
    .filter(path => /^(documents\/flights|cache)\//.test(path))
    .sort();

/** Changes the cells of each data row of a comma-separated log. */
export const mapRows = (
  log: string,
  change: (cells: string[], rowIndex: number) => string[],
): string => {
  const [header = '', ...rows] = log.trimEnd().split('\n');
  return [
    header,
    ...rows.map((row, index) => change(row.split(','), index).join(',')),
    '',
  ].join('\n');
};
