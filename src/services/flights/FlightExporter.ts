import noop from 'lodash/noop';
import {v4 as createUuid} from 'uuid';
import {selectCompleteFlight} from '../../core/flights/flights.selectors';
import type {CompleteFlight} from '../../domain/flights/flight';
import type {RecordedFix} from '../../domain/flights/recording';
import {createExportedTrack} from '../../formats/export/createExportedTrack';
import {
  EXPORT_FILE_NAMES,
  formatDeploymentSettings,
  formatManifest,
  getZipFileName,
} from '../../formats/export/exportFiles';
import {FlightCsvFormatter} from '../../formats/export/flightCsv';
import type {RecordingFile} from '../../formats/recording/RecordingFile';
import {formatGpx, formatKml} from '../../formats/tracks/trackExport';
import {CACHE_DIRECTORY} from '../../platform/FileStore';
import {UserFacingError} from '../../utils/errors';
import {forEachBlock} from '../../utils/forEachBlock';
import {encodeUtf8} from '../../utils/utf8';
import {yieldToEventLoop} from '../../utils/yieldToEventLoop';
import type {ServiceContext} from '../ServiceContext';
import {requireFlight, runWithUserErrors} from './flightErrors';
import type {FlightFiles} from './FlightFiles';

/** A zip stays here until the next start, because the receiving app can read it late. */
export const EXPORTS_DIRECTORY = `${CACHE_DIRECTORY}/exports`;
const BLOCK_SAMPLE_COUNT = 1024;

/** Builds a flight's zip. Every rejection is a UserFacingError. */
export class FlightExporter {
  constructor(
    private readonly context: ServiceContext,
    private readonly files: FlightFiles,
  ) {}

  async shareFlight(flightId: string): Promise<void> {
    const zipPath = await this.createExportZip(flightId);
    try {
      await this.context.adapters.shareSheet.shareFile(
        zipPath,
        'application/zip',
      );
    } catch {
      throw new UserFacingError('The flight could not be shared. Try again.');
    }
  }

  /** Returns the zip's FileStore path. */
  createExportZip(flightId: string): Promise<string> {
    const {adapters, store} = this.context;
    return runWithUserErrors(async () => {
      const flight = requireFlight(
        selectCompleteFlight(store.getState(), flightId),
      );
      const directory = `${EXPORTS_DIRECTORY}/${createUuid()}`;
      const contentDirectory = `${directory}/content`;
      const zipPath = `${directory}/${getZipFileName(flight.name)}`;
      try {
        await this.writeContent(flight, contentDirectory);
        await adapters.archiver.createZip(contentDirectory, zipPath);
        await adapters.fileStore.deletePath(contentDirectory);
        return zipPath;
      } catch (error) {
        await adapters.fileStore.deletePath(directory).catch(noop);
        throw error;
      }
    });
  }

  private async writeContent(
    flight: CompleteFlight,
    directory: string,
  ): Promise<void> {
    const file = await this.files.openVerifiedRecording(flight);
    const fixes = await file.readFixes();
    const appendText = (name: keyof typeof EXPORT_FILE_NAMES, text: string) =>
      this.context.adapters.fileStore.appendBytes(
        `${directory}/${EXPORT_FILE_NAMES[name]}`,
        encodeUtf8(text),
      );

    await this.writeCsv(flight, file, fixes, text =>
      appendText('samples', text),
    );
    await appendText(
      'deploymentSettings',
      formatDeploymentSettings(flight.deploymentConfigSnapshot),
    );
    await appendText('manifest', formatManifest(flight, file.header.info));
    if (fixes.length > 0) {
      const track = createExportedTrack(flight, fixes);
      await yieldToEventLoop();
      await appendText('gpx', formatGpx(flight.name, track));
      await yieldToEventLoop();
      await appendText('kml', formatKml(flight.name, track));
    }
  }

  /** Holds one block of samples in memory at a time. */
  private async writeCsv(
    {eventList}: CompleteFlight,
    file: RecordingFile,
    fixes: RecordedFix[],
    appendText: (text: string) => Promise<void>,
  ): Promise<void> {
    const formatter = new FlightCsvFormatter(eventList, fixes);
    await appendText(formatter.headerLine);
    await forEachBlock(
      file.header.sampleCount,
      BLOCK_SAMPLE_COUNT,
      async (start, end) =>
        appendText(formatter.formatSamples(await file.readBlock(start, end))),
    );
    await appendText(formatter.formatAnnotationsBefore(Infinity));
  }
}
