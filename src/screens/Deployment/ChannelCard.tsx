import type {FormikErrors} from 'formik';
import upperFirst from 'lodash/upperFirst';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Card,
  IconAvatar,
  type IconName,
  SegmentedControl,
} from '../../components';
import {
  type ChannelDeployment,
  DEPLOYMENT_TRIGGERS,
  type DeploymentTrigger,
  TIMER_EVENTS,
} from '../../domain/flightComputer/deploymentConfig';
import type {ChannelFormValues} from '../../domain/flightComputer/deploymentForm';
import {
  describeChannel,
  TRIGGER_LABELS,
} from '../../domain/flightComputer/describeDeployment';
import {getLengthUnit} from '../../domain/format';
import type {UnitSystem} from '../../domain/settings';
import {SPACING} from '../../theme';
import {FieldRow} from './FieldRow';
import {NumberField} from './NumberField';

interface ChannelCardProps {
  values: ChannelFormValues;
  /** Null while a field is invalid. */
  channel: ChannelDeployment | null;
  errors: FormikErrors<ChannelFormValues>;
  units: UnitSystem;
  isDisabled: boolean;
  onChange: (field: keyof ChannelFormValues, value: string) => void;
}

const TRIGGER_OPTIONS = DEPLOYMENT_TRIGGERS.map(value => ({
  value,
  label: TRIGGER_LABELS[value],
}));
const EVENT_OPTIONS = TIMER_EVENTS.map(value => ({
  value,
  label: upperFirst(value),
}));

const TRIGGER_ICONS: Record<DeploymentTrigger, IconName> = {
  off: 'power-plug-off-outline',
  apogee: 'arrow-collapse-up',
  descentAltitude: 'parachute',
  timeAfterEvent: 'timer-outline',
  burnout: 'fire',
};

export const ChannelCard = ({
  values,
  channel,
  errors,
  units,
  isDisabled,
  onChange,
}: ChannelCardProps) => {
  const {index, trigger} = values;
  const name = `Channel ${index}`;
  const renderField = (
    field: 'threshold' | 'delay',
    label: string,
    unit: string,
  ) => (
    <NumberField
      label={label}
      accessibilityLabel={`${name} ${label.toLowerCase()}`}
      unit={unit}
      value={values[field]}
      error={errors[field]}
      disabled={isDisabled}
      onChangeText={text => onChange(field, text)}
    />
  );
  return (
    <Card>
      <View style={styles.titleRow}>
        <IconAvatar
          icon={TRIGGER_ICONS[trigger]}
          tone={trigger === 'off' ? 'unknown' : undefined}
          size={44}
        />
        <View style={styles.title}>
          <AppText variant="heading" role="heading">
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {channel
              ? describeChannel(channel, units)
              : 'Complete the fields below'}
          </AppText>
        </View>
      </View>
      <SegmentedControl
        label={`${name} trigger`}
        options={TRIGGER_OPTIONS}
        value={trigger}
        disabled={isDisabled}
        onChange={value => onChange('trigger', value)}
      />
      {trigger === 'timeAfterEvent' && (
        <View style={styles.event}>
          <AppText variant="label" color="textSecondary">
            Timer starts at
          </AppText>
          <SegmentedControl
            label={`${name} timer starts at`}
            options={EVENT_OPTIONS}
            value={values.event}
            disabled={isDisabled}
            onChange={value => onChange('event', value)}
          />
        </View>
      )}
      {trigger !== 'off' && (
        <FieldRow>
          {trigger === 'descentAltitude' &&
            renderField(
              'threshold',
              'Altitude above pad',
              getLengthUnit(units),
            )}
          {renderField('delay', 'Delay', 's')}
        </FieldRow>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  title: {flex: 1},
  event: {gap: SPACING.xs},
});
