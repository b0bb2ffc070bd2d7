import {useState} from 'react';
import {
  AppText,
  ConfirmDialog,
  IconButton,
  ListRow,
  ProgressBar,
  StatusPill,
} from '../../components';
import {selectIsConnected} from '../../core/devices/devices.selectors';
import {selectTransferProgress} from '../../core/transfers/transfers.selectors';
import type {IncompleteFlight} from '../../domain/flights/flight';
import {formatByteCount} from '../../domain/format';
import {isDownloadStopped} from '../../domain/transfers/downloadRules';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import {formatByteProgress} from '../shared/transfers/transferReadings';
import {DOWNLOAD_STATUSES, describeStopReason} from './downloadStatuses';

export const DownloadRow = ({flight}: {flight: IncompleteFlight}) => {
  const {transfers, flights} = useServices();
  const {id, name, deviceId, deviceName, byteCount} = flight;
  const storedByteCount = useAppSelector(
    state => selectTransferProgress(state, id)?.byteCount ?? 0,
  );
  const isConnected = useAppSelector(state =>
    selectIsConnected(state, deviceId ?? ''),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useAsyncAction(() => {
    setIsConfirming(false);
    return flights.library.deleteFlight(id);
  }, 'The download could not be discarded.');
  const status = DOWNLOAD_STATUSES[flight.downloadState];
  const isStopped = isDownloadStopped(flight);
  const fullName = `${name} from ${deviceName}`;

  return (
    <>
      <ListRow
        title={isConnected ? name : `${name} · ${deviceName}`}
        subtitle={
          storedByteCount === 0
            ? formatByteCount(byteCount)
            : formatByteProgress(storedByteCount, byteCount)
        }
        right={
          isStopped ? (
            <>
              <IconButton
                icon="trash-can-outline"
                variant="plain"
                label={`Discard ${fullName}`}
                onPress={() => setIsConfirming(true)}
              />
              {isConnected && (
                <IconButton
                  icon="play"
                  label={`Resume ${fullName}`}
                  onPress={() => transfers.downloader.resumeDownloads([id])}
                />
              )}
            </>
          ) : (
            <StatusPill {...status} announcement={fullName} />
          )
        }
      />
      {flight.downloadState !== 'queued' && (
        <ProgressBar
          progress={storedByteCount / byteCount}
          tone={status.tone}
          label={fullName}
        />
      )}
      {isStopped && (
        <>
          <StatusPill {...status} plain />
          <AppText variant="caption" color="textSecondary">
            {describeStopReason(flight)}
          </AppText>
        </>
      )}
      <ConfirmDialog
        isVisible={isConfirming && isStopped}
        title="Discard this download?"
        message={`The part of ${name} on this phone is deleted. Nothing is deleted from ${deviceName}.`}
        confirmLabel="Discard"
        isDestructive
        onConfirm={discard.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};
