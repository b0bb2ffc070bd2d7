export const MIN_UPDATE_BATTERY_V = 3.7;

export type FirmwareJobStatus =
  | {state: 'transferring' | 'verifying' | 'interrupted'}
  | {state: 'failed'; errorMessage: string}
  /** `reportedBuild` is null until the device has reconnected. */
  | {state: 'done'; reportedBuild: number | null};

/** A device's latest update. An idle device has none. */
export interface FirmwareJob {
  deviceId: string;
  fromBuild: number;
  toBuild: number;
  /** Bytes that the device has confirmed. It lags while the transfer runs. */
  bytesSent: number;
  totalBytes: number;
  status: FirmwareJobStatus;
  /** True once the user has left a stopped update for later. */
  isPostponed: boolean;
}

export const isJobRunning = ({status}: FirmwareJob): boolean =>
  status.state === 'transferring' || status.state === 'verifying';

export const isJobStopped = ({status}: FirmwareJob): boolean =>
  status.state === 'interrupted' || status.state === 'failed';

export const isJobConfirmed = ({status, toBuild}: FirmwareJob): boolean =>
  status.state === 'done' && status.reportedBuild === toBuild;
