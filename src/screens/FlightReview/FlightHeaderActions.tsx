import {useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {ConfirmDialog, IconButton, showToast} from '../../components';
import type {Flight} from '../../domain/flights/flight';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import {MIN_TOUCH_SIZE, useTheme} from '../../theme';

interface FlightHeaderActionsProps {
  flight: Flight;
  onLeave: () => void;
}

export const FlightHeaderActions = ({
  flight,
  onLeave,
}: FlightHeaderActionsProps) => {
  const {colors} = useTheme();
  const {exporter, library} = useServices().flights;
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const exportFlight = useAsyncAction(
    () => exporter.shareFlight(flight.id),
    'The flight could not be exported.',
  );
  const deleteFlight = useAsyncAction(async () => {
    // Leaving first keeps the "not on this phone" state out of the transition.
    onLeave();
    await library.deleteFlight(flight.id);
    showToast('good', 'Flight deleted', flight.name);
  }, 'The flight could not be deleted.');

  return (
    <>
      {exportFlight.isBusy ? (
        <ActivityIndicator
          aria-label="Preparing the export"
          color={colors.onHeader}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon="export-variant"
          label="Export"
          variant="header"
          onPress={exportFlight.run}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        label="Delete"
        variant="header"
        disabled={exportFlight.isBusy}
        onPress={() => setIsDeleteDialogOpen(true)}
      />
      <ConfirmDialog
        isVisible={isDeleteDialogOpen}
        icon="trash-can-outline"
        title={`Delete ${flight.name}?`}
        message={
          flight.source.type === 'download'
            ? 'It is removed from this phone. You can download it again while the device still holds it.'
            : 'It is removed from this phone, and that cannot be undone. Export it first to keep a copy.'
        }
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteFlight.run}
        onCancel={() => setIsDeleteDialogOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({spinner: {width: MIN_TOUCH_SIZE}});
