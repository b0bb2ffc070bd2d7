import {ActivityIndicator} from 'react-native';
import {
  Banner,
  IconAvatar,
  IconButton,
  ListRow,
  StatusPill,
} from '../../components';
import type {DeviceListing} from '../../core/transfers/deviceListings.selectors';
import type {Device} from '../../domain/devices/device';
import {formatByteCount, formatCount} from '../../domain/format';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import type {FlightListEntry} from '../../protocol/messages';
import {useTheme} from '../../theme';
import {DEVICE_KIND_ICONS} from '../shared/devices/deviceIcons';
import {formatStartTime} from '../shared/review/formatStartTime';

const describeListing = ({device, list}: DeviceListing): string => {
  if (list?.state !== 'loaded') {
    return list ? `#${device.serial}` : 'Reading its flights…';
  }
  const flightCount = list.entries.length;
  return `#${device.serial} · ${
    flightCount === 0 ? 'No flights yet' : formatCount(flightCount, 'flight')
  }`;
};

export const DeviceHeaderRow = ({listing}: {listing: DeviceListing}) => {
  const {colors} = useTheme();
  const {lister} = useServices().transfers;
  const {device, list, missingFlights} = listing;
  const isFullyDownloaded =
    list?.state === 'loaded' &&
    list.entries.length > 0 &&
    missingFlights.length === 0;
  return (
    <>
      <ListRow
        title={device.name}
        subtitle={describeListing(listing)}
        left={<IconAvatar icon={DEVICE_KIND_ICONS[device.kind]} />}
        right={
          list === null && (
            <ActivityIndicator color={colors.action} aria-hidden />
          )
        }>
        {isFullyDownloaded && (
          <StatusPill
            plain
            tone="good"
            icon="check-circle"
            label="All downloaded"
          />
        )}
      </ListRow>
      {list?.state === 'failed' && (
        <Banner
          tone="caution"
          title="Its flights could not be listed"
          message={list.errorMessage}
          action={{
            label: 'Try again',
            icon: 'refresh',
            onPress: () => void lister.refreshLists(),
          }}
        />
      )}
    </>
  );
};

interface NewFlightRowProps {
  device: Device;
  entry: FlightListEntry;
}

export const NewFlightRow = ({device, entry}: NewFlightRowProps) => {
  const {downloader} = useServices().transfers;
  const download = useAsyncAction(
    () => downloader.downloadFlight(device.id, entry),
    'The download could not be started.',
  );
  const name = `Flight ${entry.flightId}`;
  return (
    <ListRow
      title={name}
      subtitle={`${formatStartTime(entry.startedAt)} · ${formatByteCount(entry.byteCount)}`}
      right={
        <IconButton
          icon="download"
          label={`Download ${name} from ${device.name}`}
          disabled={download.isBusy}
          onPress={download.run}
        />
      }
    />
  );
};
