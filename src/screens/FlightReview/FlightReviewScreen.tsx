import {Card, DetailRow, ScreenLayout} from '../../components';
import {selectFlight} from '../../core/flights/flights.selectors';
import {isCompleteFlight} from '../../domain/flights/flight';
import {formatByteCount, formatDate, formatNumber} from '../../domain/format';
import {useAppSelector, useUnits} from '../../hooks/storeHooks';
import type {ScreenProps} from '../../navigation/routes';
import {preventLineBreak} from '../shared/preventLineBreak';
import {formatStartTime} from '../shared/review/formatStartTime';
import {OpenRecordingsCard} from '../shared/review/OpenRecordingsCard';
import {DeploymentReportCard} from './DeploymentReportCard';
import {SOURCE_LABELS} from './describeFlight';
import {EventsCard} from './EventsCard';
import {FlightHeaderActions} from './FlightHeaderActions';
import {FlightLinks} from './FlightLinks';
import {FlightPlayback} from './FlightPlayback';

export const FlightReviewScreen = ({
  navigation,
  route,
}: ScreenProps<'FlightReview'>) => {
  const units = useUnits();
  const flight = useAppSelector(state =>
    selectFlight(state, route.params.flightId),
  );

  if (flight === null || !isCompleteFlight(flight)) {
    return (
      <ScreenLayout title={flight?.name ?? 'Flight review'}>
        <OpenRecordingsCard
          icon={flight ? 'progress-download' : 'file-question-outline'}
          title={flight ? 'Not downloaded yet' : 'Not on this phone'}
          message={
            flight
              ? 'Finish the download to review this flight.'
              : 'This flight was deleted.'
          }
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={flight.name}
      subtitle={`${flight.deviceName} · ${preventLineBreak(formatStartTime(flight.startedAt, formatDate))}`}
      headerRight={
        <FlightHeaderActions
          flight={flight}
          onLeave={() => navigation.goBack()}
        />
      }>
      <FlightPlayback key={flight.id} flight={flight} />
      <EventsCard flight={flight} units={units} />
      <FlightLinks
        flight={flight}
        onCompare={launchGroupId =>
          navigation.navigate('LaunchComparison', {launchGroupId}, {pop: true})
        }
      />
      {flight.kind === 'altimeter' && (
        <DeploymentReportCard flight={flight} units={units} />
      )}
      <Card title="Recording">
        <DetailRow label="Device" value={flight.deviceName} />
        <DetailRow label="Liftoff" value={formatStartTime(flight.startedAt)} />
        <DetailRow label="Source" value={SOURCE_LABELS[flight.source.type]} />
        <DetailRow label="Samples" value={formatNumber(flight.sampleCount)} />
        <DetailRow label="Size" value={formatByteCount(flight.byteCount)} />
      </Card>
    </ScreenLayout>
  );
};
