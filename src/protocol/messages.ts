import type {DeviceIdentity} from '../domain/devices/device';
import type {DeviceStatus} from '../domain/devices/deviceStatus';
import type {AccelerometerCalibration} from '../domain/flightComputer/accelerometerCalibration';
import type {DeploymentConfig} from '../domain/flightComputer/deploymentConfig';
import type {LiveFlightSample} from '../domain/flightComputer/liveSample';
import type {
  ChannelActivity,
  ChannelPlan,
  RadioChannel,
  RadioState,
} from '../domain/radio/channelPlans';
import type {TrackerOptions} from '../domain/radio/trackerOptions';
import type {TrackerPacket} from '../domain/tracking/trackerPacket';

/** The sequence number of a message that answers no command. Commands use 1 to 65535. */
export const UNPROMPTED_SEQUENCE = 0;

export const MAX_CHANNELS_PER_ACTIVITY_READ = 8;
export const MAX_FLIGHTS_PER_LIST_PAGE = 4;

export interface ChannelRange {
  plan: ChannelPlan;
  firstChannel: number;
  channelCount: number;
}

/** The value that a config read returns for each section. */
export interface SectionValues {
  identity: DeviceIdentity;
  status: DeviceStatus;
  deployment: DeploymentConfig;
  radioChannel: RadioState;
  /** The active channels within the requested range. */
  channelActivity: ChannelActivity[];
  trackerOptions: TrackerOptions;
  calibration: AccelerometerCalibration;
}
export type Section = keyof SectionValues;

/** The value that a config write takes for each writable section. */
export interface WritableSectionValues {
  deployment: DeploymentConfig;
  radioChannel: RadioChannel;
  trackerOptions: TrackerOptions;
  calibration: AccelerometerCalibration;
}

/** A union with one `{section, value}` member per key of `Values`. */
export type SectionEntry<Values> = {
  [Key in keyof Values]: {section: Key; value: Values[Key]};
}[keyof Values];

export type SectionRequest =
  | {section: Exclude<Section, 'channelActivity'>}
  | {section: 'channelActivity'; range: ChannelRange};

export interface FlightListEntry {
  flightId: number;
  /** Unix time in milliseconds; null when the device's clock was not set. */
  startedAt: number | null;
  byteCount: number;
  crc32: number;
}

/** A command before the command queue gives it a sequence number. */
export type Command =
  | ({type: 'readConfig'} & SectionRequest)
  | ({type: 'writeConfig'} & SectionEntry<WritableSectionValues>)
  | {
      type: 'setArmed';
      serial: number;
      isArmed: boolean;
      channelIndexes: number[];
    }
  | {type: 'listFlights'; firstIndex: number}
  /** Starts or resumes an update. Answered by `firmwareProgress` with the offset to continue from. */
  | {type: 'beginFirmware'; byteCount: number; crc32: number}
  /** Answered by an ack once the device has verified and installed the image. */
  | {type: 'verifyFirmware'};

/** Windowed frames: they bypass the command queue and are written without response. */
export type TransferMessage =
  /** Queues the byte range for sending, in chunks of at most `chunkByteCount` bytes. */
  | {
      type: 'requestChunks';
      sequence: number;
      flightId: number;
      offset: number;
      byteCount: number;
      chunkByteCount: number;
    }
  | {
      type: 'firmwareBlock';
      sequence: number;
      offset: number;
      bytes: Uint8Array;
    };

/** A message from the phone to a device. */
export type PhoneMessage =
  | (Command & {sequence: number})
  | TransferMessage
  | {type: 'setClock'; unixTimeMs: number};

export const ACK_STATUSES = [
  'ok',
  'unsupported',
  'invalidValue',
  'armed',
  'busy',
  'wrongSerial',
  'notFound',
  'lowBattery',
  'wrongImage',
  'verificationFailed',
  'recoveryMode',
] as const;
export type AckStatus = (typeof ACK_STATUSES)[number];

/**
 * A message from a device to the phone. A command that returns data is
 * answered by its reply alone; any other command, and any refusal, by an ack.
 */
export type DeviceMessage =
  | {type: 'liveSample'; sample: LiveFlightSample}
  | {type: 'trackerPacket'; packet: TrackerPacket}
  | ({type: 'config'; sequence: number} & SectionEntry<SectionValues>)
  | {
      type: 'flightList';
      sequence: number;
      totalCount: number;
      flights: FlightListEntry[];
    }
  | {type: 'flightChunk'; flightId: number; offset: number; bytes: Uint8Array}
  /** `receivedByteCount` is the length of the gapless prefix that the device holds. */
  | {type: 'firmwareProgress'; sequence: number; receivedByteCount: number}
  /** `frameType` is the acknowledged frame's type. An ack of `setClock` has UNPROMPTED_SEQUENCE. */
  | {type: 'ack'; sequence: number; frameType: number; status: AckStatus};

export type DeviceMessageOfType<Type extends DeviceMessage['type']> = Extract<
  DeviceMessage,
  {type: Type}
>;
