import {array, object, string} from 'yup';
import type {UnitSystem} from '../settings';
import type {
  ChannelDeployment,
  DeploymentConfig,
  DeploymentTrigger,
  TimerEvent,
} from './deploymentConfig';
import {
  formatThresholdInput,
  type NumberField,
  parseField,
} from './deploymentFields';

/** Holds every field, so that switching the trigger and back loses no text. */
export interface ChannelFormValues {
  index: number;
  trigger: DeploymentTrigger;
  event: TimerEvent;
  threshold: string;
  delay: string;
}

export interface DeploymentFormValues {
  channels: ChannelFormValues[];
  isAbortOnTiltEnabled: boolean;
  abortTilt: string;
  abortWindow: string;
}

const toChannelFormValues = (
  channel: ChannelDeployment,
  units: UnitSystem,
): ChannelFormValues => ({
  index: channel.index,
  trigger: channel.trigger,
  event: 'event' in channel ? channel.event : 'liftoff',
  threshold:
    'thresholdM' in channel
      ? formatThresholdInput(channel.thresholdM, units)
      : '',
  delay: String('delayS' in channel ? channel.delayS : 0),
});

export const toFormValues = (
  config: DeploymentConfig,
  units: UnitSystem,
): DeploymentFormValues => ({
  channels: config.channels.map(channel => toChannelFormValues(channel, units)),
  isAbortOnTiltEnabled: config.isAbortOnTiltEnabled,
  abortTilt: String(config.abortTiltDeg),
  abortWindow: String(config.abortWindowS),
});

/** Untouched text is a rounded conversion, so it yields the stored value. */
const parseThreshold = (
  {index, threshold}: ChannelFormValues,
  storedConfig: DeploymentConfig,
  units: UnitSystem,
): number | null => {
  const stored = storedConfig.channels.find(channel => channel.index === index);
  return stored?.trigger === 'descentAltitude' &&
    threshold === formatThresholdInput(stored.thresholdM, units)
    ? stored.thresholdM
    : parseField('thresholdM', threshold, units).value;
};

/** Returns null while a field of the channel's trigger is invalid. */
export const parseChannelValues = (
  values: ChannelFormValues,
  storedConfig: DeploymentConfig,
  units: UnitSystem,
): ChannelDeployment | null => {
  const {index, trigger, event} = values;
  if (trigger === 'off') {
    return {index, trigger};
  }
  const delayS = parseField('delayS', values.delay, units).value;
  if (delayS === null) {
    return null;
  }
  if (trigger === 'descentAltitude') {
    const thresholdM = parseThreshold(values, storedConfig, units);
    return thresholdM === null ? null : {index, trigger, thresholdM, delayS};
  }
  return trigger === 'timeAfterEvent'
    ? {index, trigger, event, delayS}
    : {index, trigger, delayS};
};

/** Throws unless `values` satisfy the schema. With the abort off, its hidden fields keep their stored values. */
export const parseFormValues = (
  values: DeploymentFormValues,
  storedConfig: DeploymentConfig,
  units: UnitSystem,
): DeploymentConfig => {
  const requireValid = <Value>(name: string, value: Value | null): Value => {
    if (value === null) {
      throw new RangeError(`Form field ${name} is invalid`);
    }
    return value;
  };
  const {isAbortOnTiltEnabled} = values;
  const parseAbortField = (
    field: 'abortTiltDeg' | 'abortWindowS',
    text: string,
  ): number =>
    isAbortOnTiltEnabled
      ? requireValid(field, parseField(field, text, units).value)
      : storedConfig[field];
  return {
    channels: values.channels.map(channel =>
      requireValid(
        `of channel ${channel.index}`,
        parseChannelValues(channel, storedConfig, units),
      ),
    ),
    isAbortOnTiltEnabled,
    abortTiltDeg: parseAbortField('abortTiltDeg', values.abortTilt),
    abortWindowS: parseAbortField('abortWindowS', values.abortWindow),
  };
};

/** Validates only the fields that the form shows. */
export const createDeploymentSchema = (units: UnitSystem) => {
  const createFieldSchema = <Parent>(
    field: NumberField,
    isShown: (parent: Parent) => boolean,
  ) =>
    string().test(field, (text, context) => {
      const {error} = parseField(field, text ?? '', units);
      return error === null || !isShown(context.parent as Parent)
        ? true
        : context.createError({message: error});
    });
  const isAbortEnabled = (values: DeploymentFormValues) =>
    values.isAbortOnTiltEnabled;
  return object({
    channels: array(
      object({
        threshold: createFieldSchema<ChannelFormValues>(
          'thresholdM',
          ({trigger}) => trigger === 'descentAltitude',
        ),
        delay: createFieldSchema<ChannelFormValues>(
          'delayS',
          ({trigger}) => trigger !== 'off',
        ),
      }),
    ),
    abortTilt: createFieldSchema('abortTiltDeg', isAbortEnabled),
    abortWindow: createFieldSchema('abortWindowS', isAbortEnabled),
  });
};
