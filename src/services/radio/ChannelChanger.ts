import {selectGroundStationFor} from '../../core/radio/channelChoice.selectors';
import type {
  ChannelChange,
  ChannelReadBack,
} from '../../domain/radio/channelChange';
import type {RadioChannel} from '../../domain/radio/channelPlans';
import {getUserMessage} from '../../utils/errors';
import type {ServiceContext} from '../ServiceContext';
import type {ChannelMonitor} from './ChannelMonitor';
import type {ChannelScanner} from './ChannelScanner';
import type {RadioTuner} from './RadioTuner';

/** Moves a device to another channel permanently, and keeps the ground station with a tracker. */
export class ChannelChanger {
  constructor(
    private readonly context: ServiceContext,
    private readonly tuner: RadioTuner,
    private readonly scanner: ChannelScanner,
    private readonly monitor: ChannelMonitor,
  ) {}

  /** Rejects only when the device is not connected; the read-backs hold any other failure. */
  async changeChannel(
    deviceId: string,
    requested: RadioChannel,
  ): Promise<ChannelChange> {
    const {connections, store} = this.context;
    const {name} = connections.requireConnection(deviceId).identity;
    const station = selectGroundStationFor(store.getState(), deviceId);
    this.scanner.cancelScan();
    await this.monitor.stopMonitoring();

    const readBack = await this.retuneDevice(deviceId, name, requested);
    if (
      readBack.state === null ||
      station === null ||
      station.id === deviceId
    ) {
      return {requested, readBacks: [readBack]};
    }
    // The ground station follows the tracker's actual channel, even when that is not the requested one.
    const stationReadBack = await this.retuneDevice(
      station.id,
      station.name,
      readBack.state,
    );
    return {requested, readBacks: [readBack, stationReadBack]};
  }

  private async retuneDevice(
    deviceId: string,
    name: string,
    channel: RadioChannel,
  ): Promise<ChannelReadBack> {
    try {
      const connection = this.context.connections.requireConnection(deviceId);
      const state = await this.tuner.changeOwnChannel(connection, channel);
      return {deviceId, name, state};
    } catch (error) {
      const failureMessage = getUserMessage(error, 'The change failed.');
      return {deviceId, name, state: null, failureMessage};
    }
  }
}
