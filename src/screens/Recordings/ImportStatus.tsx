import {
  AppText,
  Card,
  IconButton,
  ProgressBar,
  useChangeAnnouncement,
} from '../../components';
import {
  selectImportProgress,
  selectImportResults,
} from '../../core/flights/flights.selectors';
import {importResultsDismissed} from '../../core/flights/imports.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {formatProgress} from '../shared/transfers/transferReadings';
import {ImportResultRow} from './ImportResultRow';

/** The running import, or each file's result until the user dismisses them. */
export const ImportStatus = () => {
  const dispatch = useAppDispatch();
  const progress = useAppSelector(selectImportProgress);
  const results = useAppSelector(selectImportResults);
  useChangeAnnouncement(progress === null ? 'Import finished' : 'Importing');

  if (progress !== null) {
    const {fileName, fileIndex, fileCount, completedRatio} = progress;
    return (
      <Card
        title={`Importing file ${fileIndex + 1} of ${fileCount}`}
        titleRight={
          <AppText variant="bodyStrong">
            {formatProgress(completedRatio).text}
          </AppText>
        }>
        <ProgressBar progress={completedRatio} label="Import" />
        <AppText variant="caption" color="textSecondary">
          {fileName}
        </AppText>
      </Card>
    );
  }
  if (results.length === 0) {
    return null;
  }
  return (
    <Card
      title="Import results"
      titleRight={
        <IconButton
          icon="close"
          label="Dismiss import results"
          onPress={() => dispatch(importResultsDismissed())}
        />
      }>
      {results.map((result, index) => (
        <ImportResultRow
          key={index}
          result={result}
          earlierResults={results.slice(0, index)}
        />
      ))}
    </Card>
  );
};
