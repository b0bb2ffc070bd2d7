import type {Generation} from '../../../src/domain/devices/device';
import {getDistanceM} from '../../../src/domain/geo';
import {
  isSameChannel,
  type RadioChannel,
} from '../../../src/domain/radio/channelPlans';
import type {
  RadioReception,
  TrackerPacket,
} from '../../../src/domain/tracking/trackerPacket';
import {Emitter} from '../../../src/utils/Emitter';
import type {Position} from '../launchSite';

const DEFAULT_CHANNELS: Record<Generation, RadioChannel> = {
  original: {plan: 'original', channel: 12},
  new: {plan: 'hop240', channel: 112},
};

export type Signal = Pick<RadioReception, 'rssiDbm' | 'snrDb'>;

export interface Transmitter {
  readonly serial: number;
  readonly channel: RadioChannel;
  readonly position: Position;
  readonly isTransmitting: boolean;
  /** False while terrain hides it from the ground stations. */
  readonly isAboveHorizon: boolean;
  readonly isRelaying: boolean;
}

export interface Receiver {
  readonly channel: RadioChannel;
  readonly position: Position;
  readonly isListening: boolean;
  receivePacket(packet: TrackerPacket, signal: Signal): void;
}

/** Log-distance path loss. */
export const getSignal = (from: Position, to: Position): Signal => {
  const rangeM = Math.hypot(
    getDistanceM(from, to),
    from.altitudeM - to.altitudeM,
  );
  const rssiDbm = -20 - 22 * Math.log10(Math.max(rangeM, 10));
  return {rssiDbm, snrDb: Math.min(11, (rssiDbm + 118) / 3)};
};

/** The air between trackers and ground stations: they hear each other only on the same plan and channel. */
export class RadioMedium {
  /** Emits when a device is tuned, starts or stops transmitting, or starts or stops listening. */
  readonly changes = new Emitter<void>();
  readonly transmitters: Transmitter[] = [];
  readonly receivers: Receiver[] = [];

  private firstDefaultChannel: RadioChannel | null = null;

  /** Devices that are added without a channel share one where their generations allow it. */
  getDefaultChannel(generation: Generation): RadioChannel {
    this.firstDefaultChannel ??= DEFAULT_CHANNELS[generation];
    return generation === 'new'
      ? this.firstDefaultChannel
      : DEFAULT_CHANNELS.original;
  }

  getTransmittersOn(channel: RadioChannel): Transmitter[] {
    return this.transmitters.filter(
      transmitter =>
        transmitter.isTransmitting &&
        isSameChannel(transmitter.channel, channel),
    );
  }

  getReceiversOn(channel: RadioChannel): Receiver[] {
    return this.receivers.filter(
      receiver =>
        receiver.isListening && isSameChannel(receiver.channel, channel),
    );
  }

  /** A packet from below the horizon arrives only through a relaying tracker on its channel. */
  broadcastPacket(
    sender: Transmitter,
    packet: TrackerPacket,
    signal?: Signal,
  ): void {
    const source = sender.isAboveHorizon
      ? sender
      : this.getTransmittersOn(sender.channel).find(
          ({isRelaying, isAboveHorizon}) => isRelaying && isAboveHorizon,
        );
    if (source === undefined) {
      return;
    }
    const isRelayed = packet.isRelayed || source !== sender;
    for (const receiver of this.getReceiversOn(sender.channel)) {
      receiver.receivePacket(
        {...packet, isRelayed},
        signal ?? getSignal(source.position, receiver.position),
      );
    }
  }
}
