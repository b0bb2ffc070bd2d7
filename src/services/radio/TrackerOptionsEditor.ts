import isMatch from 'lodash/isMatch';
import {deviceRadioChanged} from '../../core/radio/radio.slice';
import type {TrackerOptions} from '../../domain/radio/trackerOptions';
import {UserFacingError} from '../../utils/errors';
import type {ServiceContext} from '../ServiceContext';

/** Reads and changes the options of an original-generation tracker. */
export class TrackerOptionsEditor {
  constructor(private readonly context: ServiceContext) {}

  async readOptions(deviceId: string): Promise<TrackerOptions> {
    const {channel} = this.context.connections.requireConnection(deviceId);
    const options = await channel.readSection({section: 'trackerOptions'});
    this.publishOptions(deviceId, options);
    return options;
  }

  /** Rejects when the read-back differs. The store then holds what the tracker reported. */
  async changeOptions(
    deviceId: string,
    changes: Partial<TrackerOptions>,
  ): Promise<void> {
    const {channel} = this.context.connections.requireConnection(deviceId);
    const value = {...(await this.readOptions(deviceId)), ...changes};
    let heldOptions: TrackerOptions;
    try {
      await channel.writeSection({section: 'trackerOptions', value});
      heldOptions = await this.readOptions(deviceId);
    } catch (error) {
      // The write may have been executed although its ack was lost.
      this.publishOptions(deviceId, null);
      throw error;
    }
    if (!isMatch(heldOptions, changes)) {
      throw new UserFacingError('The tracker did not keep that option.');
    }
  }

  private publishOptions(
    deviceId: string,
    trackerOptions: TrackerOptions | null,
  ): void {
    this.context.store.dispatch(
      deviceRadioChanged({deviceId, changes: {trackerOptions}}),
    );
  }
}
