import type {
  DeviceIdentity,
  DeviceKind,
} from '../../../src/domain/devices/device';
import type {RadioChannel} from '../../../src/domain/radio/channelPlans';
import type {AckStatus} from '../../../src/protocol/messages';
import type {Position} from '../launchSite';
import type {RadioMedium} from '../radio/RadioMedium';
import {
  type DeviceEnvironment,
  type DeviceOptions,
  type PhoneMessageOfType,
  SimulatedDevice,
} from './SimulatedDevice';

export interface RadioDeviceOptions extends DeviceOptions {
  channel?: RadioChannel;
  position?: Position;
}

export interface RadioEnvironment extends DeviceEnvironment {
  radio: RadioMedium;
}

/** What trackers and ground stations share: a tunable radio. */
export abstract class SimulatedRadioDevice extends SimulatedDevice {
  /** Kept across power cycles. */
  channel: RadioChannel;
  isWaitingForOpenChannel = false;
  /** Changes a written channel before it is tuned, so that the read-back differs. */
  alterWrittenChannel = (channel: RadioChannel) => channel;

  protected readonly radio: RadioMedium;

  constructor(
    kind: DeviceKind,
    options: RadioDeviceOptions & Pick<DeviceIdentity, 'name' | 'serial'>,
    environment: RadioEnvironment,
  ) {
    super(kind, options, environment);
    this.radio = environment.radio;
    this.channel =
      options.channel ?? this.radio.getDefaultChannel(this.identity.generation);
  }

  get isRadioOn(): boolean {
    return this.isPoweredOn && !this.identity.isInRecoveryMode;
  }

  tuneChannel(channel: RadioChannel): void {
    this.channel = channel;
    this.radio.changes.emit();
  }

  protected supportsPlan({plan}: Pick<RadioChannel, 'plan'>): boolean {
    return this.identity.generation === 'new' || plan === 'original';
  }

  protected override readSection(
    command: PhoneMessageOfType<'readConfig'>,
  ): void {
    const {sequence, section} = command;
    if (section === 'radioChannel') {
      const {channel, isWaitingForOpenChannel} = this;
      const value = {...channel, isWaitingForOpenChannel};
      this.sendSection(sequence, {section, value});
    } else {
      super.readSection(command);
    }
  }

  protected override writeSection(
    command: PhoneMessageOfType<'writeConfig'>,
  ): AckStatus {
    if (command.section !== 'radioChannel') {
      return 'unsupported';
    }
    if (!this.supportsPlan(command.value)) {
      return 'invalidValue';
    }
    this.tuneChannel(this.alterWrittenChannel(command.value));
    return 'ok';
  }
}
