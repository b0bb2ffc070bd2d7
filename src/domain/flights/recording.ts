import type {DeploymentConfig} from '../flightComputer/deploymentConfig';
import type {GeoPoint} from '../geo';
import type {RecordedEvent} from './flightEvent';
import {type SampleColumns, toSampleColumns} from './samples';

/** The source of the altitude: a barometer or GPS. */
export const RECORDING_KINDS = ['altimeter', 'tracker'] as const;
export type RecordingKind = (typeof RECORDING_KINDS)[number];

export interface RecordedFix extends GeoPoint {
  /** From liftoff. */
  timeMs: number;
  /** Above mean sea level. */
  altitudeM: number;
}

export interface RecordingInfo {
  kind: RecordingKind;
  /** Null when the recording does not come from a Downrange device. */
  deviceSerial: number | null;
  deviceName: string;
  /** Unix time of liftoff in milliseconds; null when the device's clock was not set. */
  startedAt: number | null;
  /** True when the positions come from a tracker's simulated flight option. */
  isSimulated?: boolean;
  /** The settings in force during the flight; null when they are unknown. */
  deploymentConfig: DeploymentConfig | null;
  events: RecordedEvent[];
}

export interface Recording extends RecordingInfo {
  samples: SampleColumns;
  /** In time order; empty without GPS. */
  fixes: RecordedFix[];
}

interface TrackerFix extends RecordedFix {
  verticalSpeedMps: number;
  horizontalSpeedMps: number;
}

type TrackerFlight = Pick<
  RecordingInfo,
  'deviceSerial' | 'deviceName' | 'startedAt' | 'isSimulated'
> & {
  /** Above mean sea level. */
  padAltitudeM: number;
  fixes: TrackerFix[];
  events?: RecordedEvent[];
};

/** A tracker's recording has one sample per fix. */
export const createTrackerRecording = ({
  padAltitudeM,
  fixes,
  events = [],
  ...origin
}: TrackerFlight): Recording => ({
  ...origin,
  kind: 'tracker',
  deploymentConfig: null,
  events,
  samples: toSampleColumns(
    fixes.map(fix => ({
      timeMs: fix.timeMs,
      altitudeM: fix.altitudeM - padAltitudeM,
      verticalSpeedMps: fix.verticalSpeedMps,
      speedMps: Math.hypot(fix.verticalSpeedMps, fix.horizontalSpeedMps),
    })),
  ),
  fixes,
});
