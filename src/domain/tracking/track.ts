import type {FlightPhase} from '../flightPhase';
import type {GeoPoint} from '../geo';
import type {TrackerPacket} from './trackerPacket';

/** A packet with the circumstances of its reception: one record of a track file. */
export interface ReceivedPacket {
  packet: TrackerPacket;
  /** Unix time in milliseconds. */
  receivedAt: number;
  /** Age of the packet's fix at reception, by the receiving device's GPS time; 0 when unknown. */
  fixAgeMs: number;
  /** Above mean sea level; null when the ground station had no current fix. */
  groundStationAltitudeM: number | null;
}

/** A position that passed the fix filter. */
export interface TrackFix extends GeoPoint {
  /** GPS time as Unix time in milliseconds. */
  timeMs: number;
  /** Above mean sea level. A 2D fix repeats the altitude of the fix before it. */
  altitudeM: number;
  /** Positive upward. */
  verticalSpeedMps: number;
  horizontalSpeedMps: number;
}

/** The sea-level altitude from which heights are measured. */
export interface HeightReference {
  source: 'pad' | 'groundStation';
  altitudeM: number;
}

export interface LandingPrediction extends GeoPoint {
  radiusM: number;
  /** Counted from the track's last fix. */
  timeToLandingS: number;
}

export interface TrackFlight {
  /** GPS time of liftoff, or of the first fix when the tracker was first heard in the air. */
  liftoffTimeMs: number;
  /** Null when the tracker was first heard in the air. */
  pad: TrackFix | null;
  /** The highest fix so far. */
  apogee: TrackFix;
  /** Null until the phase is `landed`. */
  landing: TrackFix | null;
}

/** What is known about one tracker on one flight. Its size is bounded. */
export interface Track {
  phase: FlightPhase;
  lastFix: TrackFix | null;
  /** Null before liftoff. */
  flight: TrackFlight | null;
  heightReference: HeightReference | null;
  /** Restarts at liftoff and ends at the landing. Its identity changes only when a point is added. */
  trail: GeoPoint[];
  /** Set during descent only. It stays when the link is lost. */
  prediction: LandingPrediction | null;
}

/** A fix with what the app showed when it arrived. */
export interface TrackPoint extends TrackFix {
  phase: FlightPhase;
  heightM: number | null;
  prediction: LandingPrediction | null;
}

/** A track with every one of its fixes. */
export interface FullTrack extends Track {
  /** From the pad to the landing; every fix when there was no liftoff. */
  points: TrackPoint[];
}

/** The index entry of a track file. It changes with the phase, never per packet. */
export interface TrackSummary {
  trackId: string;
  trackerSerial: number;
  isSimulated: boolean;
  /** Unix time in milliseconds of the first packet. */
  createdAt: number;
  /** True while packets are appended to the file. */
  isOpen: boolean;
  /** True when the user deleted the flight of an open track. The file is deleted when the track closes. */
  isDeleted: boolean;
  phase: FlightPhase;
  flight: TrackFlight | null;
  gpsApogeeM: number | null;
  /** From liftoff to the landing, or to the last fix; 0 before liftoff. */
  durationS: number;
}

export const getHeightM = (
  {heightReference}: Pick<Track, 'heightReference'>,
  fix: TrackFix | null,
): number | null =>
  heightReference && fix ? fix.altitudeM - heightReference.altitudeM : null;

export const getGpsApogeeM = (track: Track): number | null =>
  getHeightM(track, track.flight?.apogee ?? null);

export const getFlightDurationS = ({flight, lastFix}: Track): number =>
  flight && lastFix
    ? Math.max((flight.landing ?? lastFix).timeMs - flight.liftoffTimeMs, 0) /
      1000
    : 0;
