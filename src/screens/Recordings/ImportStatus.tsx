import {
  AppText,
  Card,
  ChecklistRow,
  IconButton,
  ProgressBar,
} from '../../components';
import {
  selectImportProgress,
  selectImportResults,
} from '../../core/flights/flights.selectors';
import {importResultsDismissed} from '../../core/flights/imports.slice';
import type {ImportResult} from '../../domain/flights/importResult';
import {formatCount} from '../../domain/format';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {formatProgress} from '../shared/transfers/transferReadings';

const describeResult = (result: ImportResult) => {
  switch (result.outcome) {
    case 'imported':
      return {
        tone: 'good',
        detail: `Imported ${formatCount(result.flightIds.length, 'flight')}.`,
      } as const;
    case 'duplicate':
      return {tone: 'info', detail: 'Already on this phone.'} as const;
    case 'refused':
      return {
        tone: 'danger',
        detail: `Not imported. ${result.message}`,
      } as const;
  }
};

/** The running import, or each file's result until the user dismisses them. */
export const ImportStatus = () => {
  const dispatch = useAppDispatch();
  const progress = useAppSelector(selectImportProgress);
  const results = useAppSelector(selectImportResults);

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
        <ChecklistRow
          key={index}
          label={result.fileName}
          {...describeResult(result)}
        />
      ))}
    </Card>
  );
};
