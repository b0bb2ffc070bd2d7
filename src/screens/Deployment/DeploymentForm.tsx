import type {ReactNode} from 'react';
import {
  Banner,
  ButtonRow,
  ConfirmDialog,
  PillButton,
  ScreenLayout,
} from '../../components';
import {parseChannelValues} from '../../domain/flightComputer/deploymentForm';
import {formatCount} from '../../domain/format';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {AbortCard} from './AbortCard';
import {ChannelCard} from './ChannelCard';
import {getChannelErrors, listFieldErrors} from './formErrors';
import {MismatchDialog} from './MismatchDialog';
import {
  type DeploymentFormOptions,
  useDeploymentForm,
} from './useDeploymentForm';
import {WarningsDialog} from './WarningsDialog';

interface DeploymentFormProps extends DeploymentFormOptions {
  header: {title: string; subtitle?: string};
  isLocked: boolean;
  /** Notices above the form. */
  children: ReactNode;
}

export const DeploymentForm = ({
  header,
  isLocked,
  children,
  ...options
}: DeploymentFormProps) => {
  const {config, units} = options;
  const {formik, errors, saveState, submitForm, saveConfig, resumeEditing} =
    useDeploymentForm(options);
  const leaveGuard = useLeaveGuard(formik.dirty);
  const isSaving = saveState.step === 'saving';
  const isDisabled = isLocked || isSaving;
  const fieldErrors = listFieldErrors(formik.values, errors);
  const changeField = (name: string, value: unknown) =>
    void formik.setFieldValue(name, value);

  const footer = (
    <>
      {fieldErrors.length > 0 && (
        <Banner
          tone="danger"
          title={`Not saved: fix ${formatCount(fieldErrors.length, 'field')}`}
          message={fieldErrors[0]}
        />
      )}
      {saveState.step === 'failed' && (
        <Banner
          tone="danger"
          title="Save was not confirmed"
          message={saveState.message}
          onDismiss={resumeEditing}
        />
      )}
      <ButtonRow>
        {formik.dirty && !isSaving && (
          <PillButton
            label="Undo changes"
            variant="outline"
            onPress={() => formik.resetForm()}
          />
        )}
        <PillButton
          label={isSaving ? 'Saving' : 'Save'}
          icon={isLocked ? 'lock' : 'check'}
          isBusy={isSaving}
          disabled={isLocked}
          onPress={submitForm}
        />
      </ButtonRow>
    </>
  );

  return (
    <ScreenLayout {...header} footer={footer}>
      {children}
      {formik.values.channels.map((values, listIndex) => (
        <ChannelCard
          key={values.index}
          values={values}
          channel={parseChannelValues(values, config, units)}
          errors={getChannelErrors(errors, listIndex)}
          units={units}
          isDisabled={isDisabled}
          onChange={(field, value) =>
            changeField(`channels[${listIndex}].${field}`, value)
          }
        />
      ))}
      <AbortCard
        values={formik.values}
        errors={errors}
        isDisabled={isDisabled}
        onChange={changeField}
      />
      {saveState.step === 'confirming' && (
        <WarningsDialog
          config={saveState.config}
          units={units}
          onConfirm={() => void saveConfig(saveState.config)}
          onCancel={resumeEditing}
        />
      )}
      {saveState.step === 'mismatch' && (
        <MismatchDialog
          result={saveState.result}
          units={units}
          onClose={resumeEditing}
        />
      )}
      <ConfirmDialog
        {...leaveGuard}
        isDestructive
        icon="content-save-alert-outline"
        title="Leave without saving?"
        message={
          isSaving
            ? 'The device has not confirmed your changes yet.'
            : 'Your changes are not on the flight computer yet.'
        }
        cancelLabel="Keep editing"
        confirmLabel="Leave"
      />
    </ScreenLayout>
  );
};
