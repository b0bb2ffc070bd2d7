import type {Unsubscribe} from '../../utils/Emitter';
import type {ServiceContext} from '../ServiceContext';
import type {TrackingServices} from '../tracking/createTrackingServices';
import {ChannelChanger} from './ChannelChanger';
import {ChannelMonitor} from './ChannelMonitor';
import {ChannelScanner} from './ChannelScanner';
import {ClockSynchronizer} from './ClockSynchronizer';
import {RadioTuner} from './RadioTuner';
import {rememberHeardChannel} from './rememberHeardChannel';
import {TrackerOptionsEditor} from './TrackerOptionsEditor';

export const createRadioServices = (
  context: ServiceContext,
  tracking: TrackingServices,
) => {
  const tuner = new RadioTuner(context);
  const monitor = new ChannelMonitor(context, tuner, tracking);
  const scanner = new ChannelScanner(context, tuner, monitor);
  const clockSynchronizer = new ClockSynchronizer(context);
  const startables = [tuner, monitor, clockSynchronizer];
  let unsubscribe: Unsubscribe | undefined;

  return {
    monitor,
    scanner,
    clockSynchronizer,
    changer: new ChannelChanger(context, tuner, scanner, monitor),
    optionsEditor: new TrackerOptionsEditor(context),
    start: (): void => {
      tracking.setMonitoredChannelPredicate((groundStationId, channel) =>
        tuner.isForeignChannel(groundStationId, channel),
      );
      startables.forEach(service => service.start());
      unsubscribe = context.connections.messages.subscribe(received =>
        rememberHeardChannel(context, received),
      );
    },
    stop: (): void => {
      unsubscribe?.();
      startables.forEach(service => service.stop());
    },
  };
};
