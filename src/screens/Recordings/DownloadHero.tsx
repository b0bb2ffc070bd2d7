import {Hero, RingGauge} from '../../components';
import {selectDownloadSummary} from '../../core/transfers/transfers.selectors';
import type {IncompleteFlight} from '../../domain/flights/flight';
import {formatQuantity} from '../../domain/format';
import {isDownloadActive} from '../../domain/transfers/downloadRules';
import {useAppSelector} from '../../hooks/storeHooks';
import {HeroMessage} from '../shared/transfers/HeroMessage';
import {
  formatByteProgress,
  formatProgress,
  getRemainingSizeReading,
  getTimeLeftReading,
} from '../shared/transfers/transferReadings';
import {DOWNLOAD_STATUSES, describeStopReason} from './downloadStatuses';

/** The progress of the whole queue. `flight` is the one that is downloading, or the first that stopped. */
export const DownloadHero = ({flight}: {flight: IncompleteFlight}) => {
  const summary = useAppSelector(selectDownloadSummary);
  const {receivedByteCount, totalByteCount, flightCount} = summary;
  const progress = receivedByteCount / Math.max(totalByteCount, 1);
  const isActive = isDownloadActive(flight);
  const {tone, label} =
    DOWNLOAD_STATUSES[isActive ? 'downloading' : flight.downloadState];

  return (
    <Hero
      gauge={
        <RingGauge
          progress={progress}
          tone={tone}
          value={formatProgress(progress)}
          caption={label}
        />
      }
      left={{
        label: 'Flights done',
        quantity: formatQuantity(summary.completeCount, `of ${flightCount}`),
      }}
      right={
        isActive
          ? getTimeLeftReading(summary.remainingMs)
          : getRemainingSizeReading(totalByteCount - receivedByteCount)
      }>
      {isActive ? (
        <HeroMessage
          title={`${flight.name} from ${flight.deviceName}`}
          message={formatByteProgress(receivedByteCount, totalByteCount)}
        />
      ) : (
        <HeroMessage
          title={`Download ${label.toLowerCase()}`}
          message={describeStopReason(flight)}
          tone={tone}
        />
      )}
    </Hero>
  );
};
