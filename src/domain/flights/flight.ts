import type {DeploymentConfig} from '../flightComputer/deploymentConfig';
import type {FlightEvent} from './flightEvent';
import type {RecordingKind} from './recording';
import type {Quantity} from './samples';

export const MAX_FLIGHT_NAME_LENGTH = 60;

/** Returns one trimmed line of at most MAX_FLIGHT_NAME_LENGTH characters. */
export const normalizeFlightName = (name: string): string =>
  Array.from(name.replace(/\s+/g, ' ').trim())
    .slice(0, MAX_FLIGHT_NAME_LENGTH)
    .join('');

type DownloadState =
  'queued' | 'downloading' | 'paused' | 'failed' | 'complete';

export type FlightSource =
  /** `deviceFlightId` is the flight's id in the device's flight list. */
  | {type: 'download'; deviceFlightId: number}
  /** `isFinal` is false while the track can still grow. */
  | {type: 'liveTrack'; trackId: string; isFinal: boolean}
  | {type: 'import'}
  /** Found in storage without metadata. */
  | {type: 'recovered'};

/** Positive downward; null when too few samples precede or follow the charge. */
export interface ChargeDescentRates {
  channelIndex: number;
  beforeMps: number | null;
  afterMps: number | null;
}

export interface FlightSummary {
  /** Above the pad. */
  apogeeM: number;
  apogeeTimeMs: number;
  /** The highest speed before apogee. */
  maxVelMps: number;
  /** The highest axial acceleration under thrust; null without an accelerometer. */
  maxAxialG: number | null;
  /** From liftoff to landing, or to the last sample when `hasLanded` is false. */
  durationS: number;
  /** False when the log ends in the air. */
  hasLanded: boolean;
  sampleCount: number;
  /** The quantities that the recording holds. */
  quantities: Quantity[];
  hasTrack: boolean;
  /** True when the positions come from a tracker's simulated flight option. */
  isSimulated: boolean;
  /** In time order. */
  eventList: FlightEvent[];
  descentRates: ChargeDescentRates[];
  /** Equal for two recordings of the same altitude data. */
  fingerprint: number;
}

interface FlightBase {
  id: string;
  name: string;
  kind: RecordingKind;
  source: FlightSource;
  /** Null for a flight that no Downrange device recorded. */
  deviceId: string | null;
  deviceName: string;
  /** Unix time of liftoff in milliseconds; null when the device's clock was not set. */
  startedAt: number | null;
  /** Unix time in milliseconds at which the flight was added to this phone. */
  addedAt: number;
  launchGroupId: string | null;
  /** True once the user has chosen the group, which automatic grouping then keeps. */
  isLaunchGroupManual: boolean;
  /** FileStore path of the recording. */
  samplesFile: string;
  /** Size and CRC-32 of the whole recording. */
  byteCount: number;
  crc32: number;
}

export interface IncompleteFlight extends FlightBase {
  downloadState: Exclude<DownloadState, 'complete'>;
  /** Shown to the user; null unless the download stopped for a known cause. */
  failureMessage: string | null;
}

export interface CompleteFlight extends FlightBase, FlightSummary {
  downloadState: 'complete';
  deploymentConfigSnapshot: DeploymentConfig | null;
}

export type Flight = IncompleteFlight | CompleteFlight;

export const isCompleteFlight = (flight: Flight): flight is CompleteFlight =>
  flight.downloadState === 'complete';

export interface Launch {
  /** The flights' `launchGroupId`, or the id of a flight that belongs to no group. */
  id: string;
  /** The earliest start; null when no flight has one. */
  startedAt: number | null;
  flights: Flight[];
}
