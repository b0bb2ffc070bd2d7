import sortBy from 'lodash/sortBy';
import {useState} from 'react';
import {ConfirmDialog, PillButton, RadioGroup} from '../../components';
import {selectLaunches} from '../../core/flights/flights.selectors';
import type {Flight, Launch} from '../../domain/flights/flight';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import {formatStartTime} from '../shared/review/formatStartTime';
import type {FlightDialogProps} from './RenameFlightDialog';

const PAGE_SIZE = 10;

/** The launches that hold another flight: the flight's own first, then the nearest in time. */
const getCandidateLaunches = (launches: Launch[], flight: Flight): Launch[] =>
  sortBy(
    launches.filter(({flights}) => flights.some(({id}) => id !== flight.id)),
    ({id}) => id !== flight.launchGroupId,
    ({startedAt}) =>
      Math.abs((startedAt ?? Infinity) - (flight.startedAt ?? flight.addedAt)),
  );

export const MoveFlightDialog = ({flight, onClose}: FlightDialogProps) => {
  const {library} = useServices().flights;
  const launches = getCandidateLaunches(useAppSelector(selectLaunches), flight);
  const currentLaunchId =
    launches.find(({id}) => id === flight.launchGroupId)?.id ?? null;
  const [launchId, setLaunchId] = useState(currentLaunchId);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const move = useAsyncAction(async () => {
    await library.moveFlightToLaunch(flight.id, launchId);
    onClose();
  }, 'The flight could not be moved.');

  return (
    <ConfirmDialog
      isVisible
      title="Move to a launch"
      message={
        launches.length === 0
          ? 'There is no other flight on this phone to group this one with.'
          : 'Flights of one launch are listed together and can be compared.'
      }
      confirmLabel="Move"
      isConfirmDisabled={launchId === currentLaunchId}
      isBusy={move.isBusy}
      onConfirm={move.run}
      onCancel={onClose}>
      <RadioGroup
        label="Launch"
        value={launchId}
        onChange={setLaunchId}
        options={[
          {value: null, label: 'On its own'},
          ...launches
            .slice(0, visibleCount)
            .map(({id, startedAt, flights}) => ({
              value: id,
              label: formatStartTime(startedAt),
              description: flights
                .filter(other => other.id !== flight.id)
                .map(({name, deviceName}) => `${name} · ${deviceName}`)
                .join('\n'),
            })),
        ]}
      />
      {visibleCount < launches.length && (
        <PillButton
          label="Show more launches"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ConfirmDialog>
  );
};
