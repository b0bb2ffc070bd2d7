import type {FlightComputerServices} from '../flightComputer/createFlightComputerServices';
import type {FlightServices} from '../flights/createFlightServices';
import type {ServiceContext, Startable} from '../ServiceContext';
import {FirmwareUpdater} from './FirmwareUpdater';
import {FlightDownloader} from './FlightDownloader';
import {FlightLister} from './FlightLister';

export interface TransferServices extends Startable {
  lister: FlightLister;
  downloader: FlightDownloader;
  updater: FirmwareUpdater;
}

export const createTransferServices = (
  context: ServiceContext,
  flights: FlightServices,
  flightComputer: FlightComputerServices,
): TransferServices => {
  const lister = new FlightLister(context);
  const downloader = new FlightDownloader(context, flights.library, lister);
  const updater = new FirmwareUpdater(context, flightComputer);
  return {
    lister,
    downloader,
    updater,
    start: async () => {
      lister.start();
      updater.start();
      await downloader.start();
    },
    stop: () => {
      downloader.stop();
      updater.stop();
      lister.stop();
    },
  };
};
