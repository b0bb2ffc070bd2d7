import type {ServiceContext, Startable} from '../ServiceContext';

export type FlightComputerServices = Startable;

export const createFlightComputerServices = (
  _context: ServiceContext,
): FlightComputerServices => ({start: () => undefined, stop: () => undefined});
