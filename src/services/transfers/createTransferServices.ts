import type {ServiceContext, Startable} from '../ServiceContext';
import type {FlightServices} from '../flights/createFlightServices';
import type {FlightComputerServices} from '../flightComputer/createFlightComputerServices';
export type TransferServices = Startable;

export const createTransferServices = (
  _context: ServiceContext,
  _flights: FlightServices,
  _flightComputer: FlightComputerServices,
): TransferServices => ({start: () => undefined, stop: () => undefined});
