import noop from 'lodash/noop';
import type {ServiceContext, Startable} from '../ServiceContext';
import type {TrackingServices} from '../tracking/createTrackingServices';
import {EXPORTS_DIRECTORY, FlightExporter} from './FlightExporter';
import {FlightFiles} from './FlightFiles';
import {FlightImporter} from './FlightImporter';
import {FlightIndex} from './FlightIndex';
import {FlightLibrary} from './FlightLibrary';
import {FlightReader} from './FlightReader';
import {LiveTrackSaver} from './LiveTrackSaver';
import {IMPORTS_DIRECTORY} from './readPickedFile';
import {
  deleteOrphanedFiles,
  finishDeletions,
  recoverRecordings,
} from './recoverFlightFiles';

export interface FlightServices extends Startable {
  library: FlightLibrary;
  reader: FlightReader;
  exporter: FlightExporter;
  importer: FlightImporter;
}

export const createFlightServices = (
  context: ServiceContext,
  tracking: TrackingServices,
): FlightServices => {
  const {fileStore} = context.adapters;
  const files = new FlightFiles(fileStore);
  const index = new FlightIndex(context, files);
  const library = new FlightLibrary(context, index, tracking);
  const liveTrackSaver = new LiveTrackSaver(context, index, tracking);
  let isStopped = false;

  const cleanUpStorage = async (): Promise<void> => {
    await finishDeletions(index, fileStore);
    const paths = await deleteOrphanedFiles(index, fileStore);
    // Analyzing many recordings takes long, and must not delay Bluetooth.
    index.runExclusively(() => recoverRecordings(index, paths)).catch(noop);
    await fileStore.deletePath(IMPORTS_DIRECTORY);
    await fileStore.deletePath(EXPORTS_DIRECTORY);
  };

  return {
    library,
    reader: new FlightReader(context.store, files),
    exporter: new FlightExporter(context, files),
    importer: new FlightImporter(context, index),
    start: async () => {
      for (const {id, downloadState} of index.flights) {
        if (downloadState === 'queued' || downloadState === 'downloading') {
          library.setDownloadState(id, 'paused');
        }
      }
      // After a storage error the files stay until the next start.
      await index.runExclusively(cleanUpStorage).catch(noop);
      if (!isStopped) {
        liveTrackSaver.start();
      }
    },
    stop: () => {
      isStopped = true;
      liveTrackSaver.stop();
    },
  };
};
