import type {IncompleteFlight} from '../../domain/flights/flight';

export const DOWNLOAD_STATUSES = {
  queued: {tone: 'unknown', icon: 'timer-sand', label: 'Waiting'},
  downloading: {tone: 'info', icon: 'download', label: 'Downloading'},
  paused: {tone: 'caution', icon: 'pause-circle', label: 'Paused'},
  failed: {tone: 'danger', icon: 'alert-circle', label: 'Failed'},
} as const;

export const describeStopReason = ({
  failureMessage,
  deviceName,
}: IncompleteFlight): string =>
  failureMessage ?? `Resumes by itself when ${deviceName} reconnects.`;
