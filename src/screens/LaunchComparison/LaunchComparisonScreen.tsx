import {shallowEqual} from 'react-redux';
import {ScreenLayout} from '../../components';
import {selectLaunch} from '../../core/flights/flights.selectors';
import {isCompleteFlight} from '../../domain/flights/flight';
import {useAppSelector} from '../../hooks/storeHooks';
import type {ScreenProps} from '../../navigation/routes';
import {formatStartTime} from '../shared/review/formatStartTime';
import {OpenRecordingsCard} from '../shared/review/OpenRecordingsCard';
import {ComparisonView} from './ComparisonView';

export const LaunchComparisonScreen = ({
  navigation,
  route,
}: ScreenProps<'LaunchComparison'>) => {
  const {launchGroupId} = route.params;
  const startedAt = useAppSelector(
    state => selectLaunch(state, launchGroupId)?.startedAt ?? null,
  );
  const flights = useAppSelector(
    state =>
      selectLaunch(state, launchGroupId)?.flights.filter(isCompleteFlight) ??
      [],
    shallowEqual,
  );

  if (flights.length < 2) {
    return (
      <ScreenLayout title="Compare flights">
        <OpenRecordingsCard
          icon="chart-multiple"
          title="Nothing to compare yet"
          message="A comparison needs two flights of the same launch. Download the other devices that flew, or move a flight into this launch."
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title="Compare flights"
      subtitle={`${formatStartTime(startedAt)} · Aligned at liftoff`}>
      <ComparisonView
        flights={flights}
        onOpenFlight={flightId => navigation.push('FlightReview', {flightId})}
      />
    </ScreenLayout>
  );
};
