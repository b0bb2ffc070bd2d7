import type {BluetoothProblem} from '../../../domain/devices/bluetoothAvailability';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../hooks/useServices';
import type {SystemSettingsPage} from '../../../platform/PlatformAdapters';
import {BLUETOOTH_PROBLEMS} from './bluetoothProblems';

/** Returns the action that opens the system setting for `problem`, if one exists. */
export const useBluetoothRemedy = (
  problem: BluetoothProblem | null,
): {label: string; onPress: () => void} | undefined => {
  const {adapters} = useServices();
  const openSettings = useAsyncAction(
    (page: SystemSettingsPage) => adapters.permissions.openSettings(page),
    'Could not open the settings. Open them from the home screen.',
  );
  const remedy = problem && BLUETOOTH_PROBLEMS[problem].remedy;
  return remedy
    ? {label: remedy.label, onPress: () => openSettings.run(remedy.page)}
    : undefined;
};
