import {useState} from 'react';
import {ConfirmDialog, TextField} from '../../components';
import {type Flight, MAX_FLIGHT_NAME_LENGTH} from '../../domain/flights/flight';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';

export interface FlightDialogProps {
  flight: Flight;
  onClose: () => void;
}

interface NameFieldProps {
  initialName: string;
  onChange: (name: string) => void;
  onSubmit: () => void;
}

const isBlank = (name: string): boolean => name.trim() === '';

/** Holds its own text: a dialog delivers props one commit late, which would move the caret. */
const NameField = ({initialName, onChange, onSubmit}: NameFieldProps) => {
  const [name, setName] = useState(initialName);
  return (
    <TextField
      label="Flight name"
      value={name}
      error={isBlank(name) ? 'Enter a name.' : null}
      maxLength={MAX_FLIGHT_NAME_LENGTH}
      autoFocus
      selectTextOnFocus
      onChangeText={text => {
        setName(text);
        onChange(text);
      }}
      onSubmitEditing={isBlank(name) ? undefined : () => onSubmit()}
    />
  );
};

export const RenameFlightDialog = ({flight, onClose}: FlightDialogProps) => {
  const {library} = useServices().flights;
  const [name, setName] = useState(flight.name);
  const rename = useAsyncAction(async () => {
    await library.renameFlight(flight.id, name);
    onClose();
  }, 'The new name could not be saved.');

  return (
    <ConfirmDialog
      isVisible
      title="Rename flight"
      confirmLabel="Save"
      isConfirmDisabled={isBlank(name)}
      isBusy={rename.isBusy}
      onConfirm={rename.run}
      onCancel={onClose}>
      <NameField
        initialName={flight.name}
        onChange={setName}
        onSubmit={rename.run}
      />
    </ConfirmDialog>
  );
};
