import {useNavigation} from '@react-navigation/native';
import {shallowEqual} from 'react-redux';
import {selectSightLine} from '../../../core/recovery/origin.selectors';
import {selectUnrecoveredTrackers} from '../../../core/tracking/tracking.selectors';
import {formatAge} from '../../../domain/format';
import type {EnteredTarget} from '../../../domain/recovery/enteredTarget';
import {describePhase} from '../../../domain/recovery/trackerReadout';
import type {TrackerState} from '../../../domain/tracking/trackerState';
import {usePhonePositionWatch} from '../../../hooks/recovery/usePhonePositionWatch';
import {useTrackerView} from '../../../hooks/recovery/useTrackerView';
import {useAppSelector} from '../../../hooks/storeHooks';
import type {AppNavigation} from '../../../navigation/routes';
import {PositionCard} from './PositionCard';

const TrackerCard = ({tracker}: {tracker: TrackerState}) => {
  const navigation = useNavigation<AppNavigation>();
  const view = useTrackerView(tracker);
  usePhonePositionWatch({shouldPrompt: false});
  if (!view?.readout.position) {
    return null;
  }
  const {name, readout, sightLine} = view;
  return (
    <PositionCard
      heading={
        readout.staleAgeMs === null
          ? 'Live position'
          : `Last known position · ${formatAge(readout.staleAgeMs)}`
      }
      position={view.readout.position}
      sightLine={sightLine}
      description={`${name} · ${describePhase(readout)}`}
      onFind={() =>
        navigation.navigate('Pointer', {trackerSerial: tracker.serial})
      }
    />
  );
};

const EnteredTargetCard = ({target}: {target: EnteredTarget}) => {
  const navigation = useNavigation<AppNavigation>();
  const sightLine = useAppSelector(
    state => selectSightLine(state, target),
    shallowEqual,
  );
  usePhonePositionWatch({shouldPrompt: false});
  return (
    <PositionCard
      heading={
        target.searchRadiusM === undefined ? 'Target' : 'Shared prediction'
      }
      position={target}
      sightLine={sightLine}
      description="Coordinates you entered"
      onFind={() => navigation.navigate('Pointer', {target: 'entered'})}
    />
  );
};

/** One card for each unrecovered tracker, and one for entered coordinates. */
export const LastKnownPositionCards = () => {
  const trackers = useAppSelector(selectUnrecoveredTrackers);
  const enteredTarget = useAppSelector(state => state.recovery.enteredTarget);
  return (
    <>
      {trackers.map(tracker => (
        <TrackerCard key={tracker.serial} tracker={tracker} />
      ))}
      {enteredTarget && <EnteredTargetCard target={enteredTarget} />}
    </>
  );
};
