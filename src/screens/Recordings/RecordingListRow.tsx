import {memo} from 'react';
import {AppText} from '../../components';
import type {RecordingRow} from './buildRecordingRows';
import {CardSegment} from './CardSegment';
import {DeviceHeaderRow, NewFlightRow} from './DeviceRows';
import {DownloadRow} from './DownloadRow';
import {LaunchHeaderRow, StoredFlightRow} from './LaunchRows';

const renderContent = (row: RecordingRow) => {
  switch (row.type) {
    case 'deviceHeader':
      return <DeviceHeaderRow listing={row.listing} />;
    case 'newFlight':
      return <NewFlightRow device={row.device} entry={row.entry} />;
    case 'unfinishedHeader':
      return (
        <AppText variant="heading" role="heading">
          Unfinished downloads
        </AppText>
      );
    case 'download':
      return <DownloadRow flight={row.flight} />;
    case 'launchHeader':
      return <LaunchHeaderRow launch={row.launch} />;
    case 'storedFlight':
      return <StoredFlightRow flight={row.flight} />;
  }
};

export const RecordingListRow = memo(({row}: {row: RecordingRow}) => (
  <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
    {renderContent(row)}
  </CardSegment>
));
