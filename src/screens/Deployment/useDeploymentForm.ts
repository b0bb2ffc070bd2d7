import {useFormik} from 'formik';
import {useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import {showToast} from '../../components';
import type {DeploymentConfig} from '../../domain/flightComputer/deploymentConfig';
import {
  createDeploymentSchema,
  parseFormValues,
  toFormValues,
} from '../../domain/flightComputer/deploymentForm';
import {getDeploymentWarnings} from '../../domain/flightComputer/getDeploymentWarnings';
import type {UnitSystem} from '../../domain/settings';
import type {ConfigWriteResult} from '../../services/flightComputer/DeploymentService';
import {getUserMessage} from '../../utils/errors';

export interface DeploymentFormOptions {
  /** What the device holds. */
  config: DeploymentConfig;
  units: UnitSystem;
  onWrite: (config: DeploymentConfig) => Promise<ConfigWriteResult>;
}

type SaveState =
  | {step: 'editing' | 'saving'}
  | {step: 'confirming'; config: DeploymentConfig}
  | {step: 'mismatch'; result: ConfigWriteResult}
  | {step: 'failed'; message: string};

export const useDeploymentForm = ({
  config,
  units,
  onWrite,
}: DeploymentFormOptions) => {
  const [saveState, setSaveState] = useState<SaveState>({step: 'editing'});
  const validationSchema = useMemo(
    () => createDeploymentSchema(units),
    [units],
  );

  const formik = useFormik({
    initialValues: toFormValues(config, units),
    enableReinitialize: true,
    validationSchema,
    onSubmit: async values => {
      const newConfig = parseFormValues(values, config, units);
      if (getDeploymentWarnings(newConfig, units).length > 0) {
        setSaveState({step: 'confirming', config: newConfig});
      } else {
        await saveConfig(newConfig);
      }
    },
  });

  const saveConfig = async (newConfig: DeploymentConfig): Promise<void> => {
    setSaveState({step: 'saving'});
    try {
      const result = await onWrite(newConfig);
      formik.resetForm({values: toFormValues(result.deviceConfig, units)});
      setSaveState(
        result.isMatch ? {step: 'editing'} : {step: 'mismatch', result},
      );
      if (result.isMatch) {
        showToast('good', 'Saved', 'The device read back the same settings.');
      }
    } catch (error) {
      const message = getUserMessage(
        error,
        'The device sent an unexpected answer.',
      );
      setSaveState({step: 'failed', message});
    }
  };

  const resumeEditing = () => setSaveState({step: 'editing'});

  return {
    formik,
    /** Empty until the first Save. */
    errors: formik.submitCount > 0 ? formik.errors : {},
    saveState,
    submitForm: () => {
      Keyboard.dismiss();
      resumeEditing();
      formik.handleSubmit();
    },
    saveConfig,
    resumeEditing,
  };
};
