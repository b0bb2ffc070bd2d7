import type {Recording} from '../../domain/flights/recording';
import type {SampleColumns} from '../../domain/flights/samples';
import type {TrackerLog} from '../tracks/trackerLog';

/** What identifies the flight in both of a Blue Raven's logs. */
export interface BlueRavenClock {
  /** Unix time of liftoff in milliseconds; null when the log's times are truncated. */
  startedAt: number | null;
  /** The value of the `Sync` millisecond counter at liftoff; null without that column. */
  syncAtLiftoffMs: number | null;
}

export interface HighRateLog {
  clock: BlueRavenClock;
  /** Holds the two accelerations only. */
  samples: SampleColumns;
}

/** The content of one imported file. */
export interface FlightLog {
  /** An altimeter's flight, or a flight that Downrange exported. */
  recording?: Recording;
  /** Set for a Blue Raven low-rate log. */
  lowRateClock?: BlueRavenClock;
  highRateLog?: HighRateLog;
  /** Also holds the GPS rows of an Altus Metrum log, which `recording` includes as fixes. */
  trackerLogs: TrackerLog[];
  /** The name that the flight had when it was exported. */
  flightName?: string;
}
