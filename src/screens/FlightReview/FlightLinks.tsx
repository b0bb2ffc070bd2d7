import {useState} from 'react';
import {type LinkTile, LinkTileRow} from '../../components';
import {selectLaunch} from '../../core/flights/flights.selectors';
import {type Flight, isCompleteFlight} from '../../domain/flights/flight';
import {useAppSelector} from '../../hooks/storeHooks';
import {MoveFlightDialog} from './MoveFlightDialog';
import {RenameFlightDialog} from './RenameFlightDialog';

interface FlightLinksProps {
  flight: Flight;
  onCompare: (launchGroupId: string) => void;
}

export const FlightLinks = ({flight, onCompare}: FlightLinksProps) => {
  const launch = useAppSelector(state =>
    selectLaunch(state, flight.launchGroupId ?? flight.id),
  );
  const [openDialog, setOpenDialog] = useState<'rename' | 'move' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const links: LinkTile[] = [
    {icon: 'pencil', label: 'Rename', onPress: () => setOpenDialog('rename')},
    {
      icon: 'folder-move',
      label: 'Move to launch',
      onPress: () => setOpenDialog('move'),
    },
  ];
  if (launch && launch.flights.filter(isCompleteFlight).length > 1) {
    links.push({
      icon: 'chart-multiple',
      label: 'Compare',
      onPress: () => onCompare(launch.id),
    });
  }

  return (
    <>
      <LinkTileRow links={links} />
      {openDialog === 'rename' && (
        <RenameFlightDialog flight={flight} onClose={closeDialog} />
      )}
      {openDialog === 'move' && (
        <MoveFlightDialog flight={flight} onClose={closeDialog} />
      )}
    </>
  );
};
