import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import type {AppHarness} from '../harness/AppHarness';

/** Virtual time. */
const EXPORT_TIMEOUT_MS = 60 * 60_000;

/** Exports a flight as the app does, and copies the zip to `outputPath`. */
export const writeExportZip = async (
  harness: AppHarness,
  flightId: string,
  outputPath: string,
): Promise<void> => {
  const zipPath = await harness.waitForResult(
    harness.services.flights.exporter.createExportZip(flightId),
    EXPORT_TIMEOUT_MS,
  );
  mkdirSync(dirname(outputPath), {recursive: true});
  writeFileSync(outputPath, harness.phone.storage.requireFile(zipPath));
};
