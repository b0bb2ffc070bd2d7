import range from 'lodash/range';
import type {DeviceStatus} from '../../../src/domain/devices/deviceStatus';
import {
  CHANNEL_PLAN_DETAILS,
  type ChannelActivity,
  type RadioChannel,
} from '../../../src/domain/radio/channelPlans';
import type {TrackerPacket} from '../../../src/domain/tracking/trackerPacket';
import type {ChannelRange} from '../../../src/protocol/messages';
import {LAUNCH_SITE, type Position} from '../launchSite';
import {getSignal, type Receiver, type Signal} from '../radio/RadioMedium';
import type {PhoneMessageOfType} from './SimulatedDevice';
import {
  type RadioDeviceOptions,
  type RadioEnvironment,
  SimulatedRadioDevice,
} from './SimulatedRadioDevice';

/** How long each generation listens to a channel during an activity read. */
const DWELL_TIMES_MS = {original: 150, new: 5};

export interface GroundStationOptions extends RadioDeviceOptions {
  fixAgeMs?: number | null;
  hasGpsTime?: boolean;
}

export class SimulatedGroundStation
  extends SimulatedRadioDevice
  implements Receiver
{
  position: Position;
  /** The age of the fix that it reports; null without a fix. */
  fixAgeMs: number | null;
  hasGpsTime: boolean;
  packetLossProbability = 0;

  constructor(options: GroundStationOptions, environment: RadioEnvironment) {
    super(
      'groundStation',
      {name: 'Field base', serial: 3007, batteryV: 3.98, ...options},
      environment,
    );
    this.position = options.position ?? LAUNCH_SITE;
    this.fixAgeMs = options.fixAgeMs === undefined ? 0 : options.fixAgeMs;
    this.hasGpsTime = options.hasGpsTime ?? true;
    this.radio.receivers.push(this);
    this.connected.subscribe(() => this.radio.changes.emit());
    this.disconnected.subscribe(() => this.radio.changes.emit());
  }

  get isListening(): boolean {
    return this.isConnected && this.isRadioOn;
  }

  receivePacket(packet: TrackerPacket, signal: Signal): void {
    if (!this.random.getBoolean(this.packetLossProbability)) {
      this.sendMessage({
        type: 'trackerPacket',
        packet: {...packet, radio: {...this.channel, ...signal}},
      });
    }
  }

  protected override getStatus(): DeviceStatus {
    const {position, fixAgeMs} = this;
    return {
      ...super.getStatus(),
      gpsTimeMs: this.hasGpsTime ? Date.now() : null,
      fix:
        fixAgeMs === null
          ? null
          : {...position, fixTimeMs: Date.now() - fixAgeMs},
    };
  }

  protected override readSection(
    command: PhoneMessageOfType<'readConfig'>,
  ): void {
    if (command.section !== 'channelActivity') {
      super.readSection(command);
    } else if (this.isValidRange(command.range)) {
      this.sweepChannels(command.sequence, command.range);
    } else {
      this.sendAck(command, 'invalidValue');
    }
  }

  private isValidRange({
    plan,
    firstChannel,
    channelCount,
  }: ChannelRange): boolean {
    return (
      this.supportsPlan({plan}) &&
      firstChannel >= 1 &&
      firstChannel + channelCount - 1 <= CHANNEL_PLAN_DETAILS[plan].channelCount
    );
  }

  /** The radio stays on the last channel of the range until the phone tunes it again. */
  private sweepChannels(
    sequence: number,
    {plan, firstChannel, channelCount}: ChannelRange,
  ): void {
    const endChannel = firstChannel + channelCount;
    this.tuneChannel({plan, channel: endChannel - 1});
    this.connectionTimers.startTimeout(() => {
      const value = range(firstChannel, endChannel).flatMap(channel =>
        this.measureActivity({plan, channel}),
      );
      this.sendSection(sequence, {section: 'channelActivity', value});
    }, channelCount * DWELL_TIMES_MS[this.identity.generation]);
  }

  private measureActivity(channel: RadioChannel): ChannelActivity[] {
    return this.radio
      .getTransmittersOn(channel)
      .filter(({isAboveHorizon}) => isAboveHorizon)
      .slice(-1)
      .map(({serial, position}) => ({
        channel: channel.channel,
        rssiDbm: getSignal(position, this.position).rssiDbm,
        lastHeardSerial: serial,
      }));
  }
}
