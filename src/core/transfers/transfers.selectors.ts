import {createSelector} from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import type {Flight} from '../../domain/flights/flight';
import {hasFirmwareUpdate} from '../../domain/transfers/bundledFirmware';
import {
  isAwaitingReconnect,
  isDownloadActive,
} from '../../domain/transfers/downloadRules';
import {
  type FirmwareJob,
  isJobRunning,
  isJobStopped,
} from '../../domain/transfers/firmwareJob';
import {summarizeDownloads} from '../../domain/transfers/summarizeDownloads';
import type {TransferProgress} from '../../domain/transfers/transferProgress';
import {selectDevice} from '../devices/devices.selectors';
import type {RootState} from '../rootReducer';

export type FirmwareNotice = 'updating' | 'interrupted' | 'available';

export const selectFlightLists = (state: RootState) =>
  state.downloads.listByDeviceId;

/** `id` is a flight id for a download, and a device id for a firmware update. */
export const selectTransferProgress = (
  state: RootState,
  id: string,
): TransferProgress | null => state.downloads.progressById[id] ?? null;

/** The flights of the current or latest run of the download queue, in download order. */
export const selectBatchFlights = createSelector(
  [
    (state: RootState) => state.downloads.batchFlightIds,
    (state: RootState) => state.flights.byId,
  ],
  (flightIds, flightsById): Flight[] =>
    compact(flightIds.map(id => flightsById[id])),
);

export const selectDownloadSummary = createSelector(
  [selectBatchFlights, (state: RootState) => state.downloads.progressById],
  summarizeDownloads,
);

export const selectFirmwareJobs = createSelector(
  [(state: RootState) => state.firmwareJobs.byDeviceId],
  (byDeviceId): FirmwareJob[] => Object.values(byDeviceId),
);

export const selectFirmwareJob = (
  state: RootState,
  deviceId: string,
): FirmwareJob | null => state.firmwareJobs.byDeviceId[deviceId] ?? null;

/** True while a download or an update runs, or a download waits for its device to reconnect. */
export const selectIsTransferActive = (state: RootState): boolean =>
  selectFirmwareJobs(state).some(isJobRunning) ||
  selectBatchFlights(state).some(
    flight =>
      isDownloadActive(flight) ||
      (isAwaitingReconnect(flight) &&
        selectDevice(state, flight.deviceId ?? '')?.shouldAutoConnect),
  );

export const selectFirmwareNotice = (
  state: RootState,
  deviceId: string,
): FirmwareNotice | null => {
  const device = selectDevice(state, deviceId);
  const job = selectFirmwareJob(state, deviceId);
  if (job !== null && isJobRunning(job)) {
    return 'updating';
  }
  const isRestarting =
    job?.status.state === 'done' && job.status.reportedBuild === null;
  if (device === null || isRestarting) {
    return null;
  }
  if ((job !== null && isJobStopped(job)) || device.isInRecoveryMode) {
    return 'interrupted';
  }
  return hasFirmwareUpdate(device) ? 'available' : null;
};

/** The device whose Firmware screen the app opens on. */
export const selectInterruptedFirmwareDeviceId = (
  state: RootState,
): string | null =>
  selectFirmwareJobs(state).find(job => isJobStopped(job) && !job.isPostponed)
    ?.deviceId ?? null;
