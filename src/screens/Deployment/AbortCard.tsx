import type {FormikErrors} from 'formik';
import {AppText, Card, SwitchRow} from '../../components';
import type {DeploymentFormValues} from '../../domain/flightComputer/deploymentForm';
import {FieldRow} from './FieldRow';
import {NumberField} from './NumberField';

interface AbortCardProps {
  values: DeploymentFormValues;
  errors: FormikErrors<DeploymentFormValues>;
  isDisabled: boolean;
  onChange: (
    field: keyof DeploymentFormValues,
    value: string | boolean,
  ) => void;
}

export const AbortCard = ({
  values,
  errors,
  isDisabled,
  onChange,
}: AbortCardProps) => {
  const renderField = (
    field: 'abortTilt' | 'abortWindow',
    label: string,
    unit: string,
  ) => (
    <NumberField
      label={label}
      unit={unit}
      value={values[field]}
      error={errors[field]}
      disabled={isDisabled}
      onChangeText={text => onChange(field, text)}
    />
  );
  return (
    <Card>
      <SwitchRow
        label="Abort on tilt"
        description="Gets a parachute out if the rocket tips over just after liftoff"
        value={values.isAbortOnTiltEnabled}
        disabled={isDisabled}
        onChange={isEnabled => onChange('isAbortOnTiltEnabled', isEnabled)}
      />
      {values.isAbortOnTiltEnabled && (
        <FieldRow>
          {renderField('abortTilt', 'Abort tilt', '°')}
          {renderField('abortWindow', 'Abort window', 's')}
        </FieldRow>
      )}
      <AppText variant="caption" color="textSecondary">
        {values.isAbortOnTiltEnabled
          ? 'Past this tilt, this soon after liftoff, apogee channels fire at once. Descent channels stay live. Channels set from liftoff or burnout do not fire.'
          : 'Every channel waits for its own trigger, however the rocket flies.'}
      </AppText>
    </Card>
  );
};
