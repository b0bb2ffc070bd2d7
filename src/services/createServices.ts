import noop from 'lodash/noop';
import {createAppStore} from '../core/createAppStore';
import type {PlatformAdapters} from '../platform/PlatformAdapters';
import {createBackgroundServices} from './background/createBackgroundServices';
import {AutoConnector} from './bluetooth/AutoConnector';
import {BluetoothMonitor} from './bluetooth/BluetoothMonitor';
import {ConnectionManager} from './bluetooth/ConnectionManager';
import {DeviceScanner} from './bluetooth/DeviceScanner';
import {createFlightComputerServices} from './flightComputer/createFlightComputerServices';
import {createFlightServices} from './flights/createFlightServices';
import {createRadioServices} from './radio/createRadioServices';
import {createRecoveryServices} from './recovery/createRecoveryServices';
import type {ServiceContext, Startable} from './ServiceContext';
import {ClockTicker} from './time/ClockTicker';
import {MonotonicClock} from './time/MonotonicClock';
import {createTrackingServices} from './tracking/createTrackingServices';
import {createTransferServices} from './transfers/createTransferServices';
import {createVoiceServices} from './voice/createVoiceServices';

/** Builds and starts the app's services. Each entry point calls it once, outside React. */
export const createServices = (adapters: PlatformAdapters) => {
  const {deviceLink, appLifecycle} = adapters;
  const {store, startListening, saveState, rehydration, closeStore} =
    createAppStore(adapters);
  const clock = new MonotonicClock(adapters.systemClock);
  const connections = new ConnectionManager(deviceLink, store, clock);
  const ticker = new ClockTicker(
    store,
    clock,
    appLifecycle,
    connections.messages,
  );
  const context: ServiceContext = {
    adapters,
    store,
    startListening,
    saveState,
    clock,
    ticker,
    connections,
  };

  const bluetooth = new BluetoothMonitor(adapters, store);
  const scanner = new DeviceScanner(deviceLink, bluetooth, store);
  const autoConnector = new AutoConnector(
    store,
    clock,
    bluetooth,
    scanner,
    connections,
  );
  const tracking = createTrackingServices(context);
  const flightComputer = createFlightComputerServices(context);
  const recovery = createRecoveryServices(context, tracking);
  const radio = createRadioServices(context, tracking);
  const flights = createFlightServices(context, tracking);
  const transfers = createTransferServices(context, flights, flightComputer);
  const voice = createVoiceServices(context, recovery);
  const background = createBackgroundServices(context, recovery);

  // Bluetooth starts last, so that every service sees the first connection.
  const startOrder: Startable[] = [
    ticker,
    tracking,
    flightComputer,
    recovery,
    radio,
    flights,
    transfers,
    voice,
    background,
    autoConnector,
    bluetooth,
  ];
  let isStopped = false;
  const ready = rehydration.then(async () => {
    // One service's failure must not keep the others from tracking a flight.
    const errors: unknown[] = [];
    for (const service of startOrder) {
      try {
        if (!isStopped) {
          await service.start();
        }
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  });

  // The system can kill a backgrounded app without notice. storageHealth reports a failure.
  const stopSavingInBackground = appLifecycle.watchForeground(isForeground => {
    if (!isForeground) {
      saveState().catch(noop);
    }
  });

  return {
    ...context,
    bluetooth,
    scanner,
    autoConnector,
    tracking,
    flightComputer,
    recovery,
    radio,
    flights,
    transfers,
    voice,
    background,
    /** Resolves once the saved state is loaded and every service has started. */
    ready,
    stop: (): void => {
      isStopped = true;
      stopSavingInBackground();
      [...startOrder].reverse().forEach(service => service.stop());
      connections.closeAllConnections();
      closeStore();
    },
  };
};

export type Services = ReturnType<typeof createServices>;
