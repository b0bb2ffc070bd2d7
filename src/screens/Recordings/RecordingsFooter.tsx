import {useNavigation} from '@react-navigation/native';
import {shallowEqual} from 'react-redux';
import {ButtonRow, PillButton, useColumnWidth} from '../../components';
import {selectIsConnected} from '../../core/devices/devices.selectors';
import {selectImportProgress} from '../../core/flights/flights.selectors';
import type {DeviceListing} from '../../core/transfers/deviceListings.selectors';
import {selectBatchFlights} from '../../core/transfers/transfers.selectors';
import {
  isAwaitingReconnect,
  isDownloadActive,
  isDownloadStopped,
} from '../../domain/transfers/downloadRules';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import type {AppNavigation} from '../../navigation/routes';

interface RecordingsFooterProps {
  listings: DeviceListing[];
  /** Called on each press, because the result appears at the top of the list. */
  onAction: () => void;
}

/** Below this width, Download all fits beside Import only without its icon. */
const MIN_WIDTH_FOR_ICON = 340;

const hasNewFlight = ({missingFlights}: DeviceListing): boolean =>
  missingFlights.some(({download}) => download === null);

export const RecordingsFooter = ({
  listings,
  onAction,
}: RecordingsFooterProps) => {
  const navigation = useNavigation<AppNavigation>();
  const {transfers, flights} = useServices();
  const {downloader} = transfers;
  const isNarrow = useColumnWidth() < MIN_WIDTH_FOR_ICON;
  const batchFlights = useAppSelector(selectBatchFlights);
  const resumableIds = useAppSelector(
    state =>
      selectBatchFlights(state)
        .filter(isDownloadStopped)
        .filter(({deviceId}) => selectIsConnected(state, deviceId ?? ''))
        .map(({id}) => id),
    shallowEqual,
  );
  const isImporting = useAppSelector(
    state => selectImportProgress(state) !== null,
  );
  const importFiles = useAsyncAction(() => {
    onAction();
    return flights.importer.pickAndImportFiles();
  }, 'The files could not be imported.');
  const downloadAll = useAsyncAction(() => {
    onAction();
    return downloader.downloadAll();
  }, 'The download could not be started.');
  const cancel = useAsyncAction(
    () => downloader.cancelDownloads(),
    'The download could not be cancelled.',
  );

  const cancelButton = (
    <PillButton
      label="Cancel"
      icon="close"
      variant="outline"
      onPress={cancel.run}
    />
  );
  const downloadAllButton = (
    <PillButton
      label="Download all"
      icon={isNarrow ? undefined : 'download'}
      isBusy={downloadAll.isBusy}
      onPress={downloadAll.run}
    />
  );

  const renderNextStepButton = () => {
    if (batchFlights.some(isDownloadActive)) {
      return cancelButton;
    }
    // Download all resumes stopped downloads too.
    if (listings.some(hasNewFlight)) {
      return downloadAllButton;
    }
    if (resumableIds.length > 0) {
      return (
        <PillButton
          label="Resume"
          icon="play"
          onPress={() => downloader.resumeDownloads(resumableIds)}
        />
      );
    }
    if (batchFlights.some(isAwaitingReconnect)) {
      return cancelButton;
    }
    return listings.length > 0 ? (
      downloadAllButton
    ) : (
      <PillButton
        label="Scan"
        icon="radar"
        onPress={() => navigation.navigate('Scan')}
      />
    );
  };

  return (
    <ButtonRow>
      <PillButton
        label="Import"
        icon="file-import-outline"
        variant="outline"
        isBusy={isImporting || importFiles.isBusy}
        onPress={importFiles.run}
      />
      {renderNextStepButton()}
    </ButtonRow>
  );
};
