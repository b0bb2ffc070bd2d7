import {useState} from 'react';
import {ConfirmDialog, TextField} from '../../components';
import {type Flight, MAX_FLIGHT_NAME_LENGTH} from '../../domain/flights/flight';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';

export interface FlightDialogProps {
  flight: Flight;
  onClose: () => void;
}

export const RenameFlightDialog = ({flight, onClose}: FlightDialogProps) => {
  const {library} = useServices().flights;
  const [name, setName] = useState(flight.name);
  const isEmpty = name.trim() === '';
  const rename = useAsyncAction(async () => {
    await library.renameFlight(flight.id, name);
    onClose();
  }, 'The new name could not be saved.');

  return (
    <ConfirmDialog
      isVisible
      title="Rename flight"
      confirmLabel="Save"
      isConfirmDisabled={isEmpty}
      isBusy={rename.isBusy}
      onConfirm={rename.run}
      onCancel={onClose}>
      <TextField
        label="Flight name"
        defaultValue={flight.name}
        error={isEmpty ? 'Enter a name.' : null}
        maxLength={MAX_FLIGHT_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        onChangeText={setName}
        onSubmitEditing={isEmpty ? undefined : () => rename.run()}
      />
    </ConfirmDialog>
  );
};
