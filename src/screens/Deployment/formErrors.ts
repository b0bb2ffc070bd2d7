import type {FormikErrors} from 'formik';
import compact from 'lodash/compact';
import type {
  ChannelFormValues,
  DeploymentFormValues,
} from '../../domain/flightComputer/deploymentForm';

export const getChannelErrors = (
  errors: FormikErrors<DeploymentFormValues>,
  listIndex: number,
): FormikErrors<ChannelFormValues> => {
  const channelErrors = errors.channels?.[listIndex];
  return typeof channelErrors === 'object' ? channelErrors : {};
};

/** Each error with the name of its field, since the field can be scrolled out of view. */
export const listFieldErrors = (
  {channels}: DeploymentFormValues,
  errors: FormikErrors<DeploymentFormValues>,
): string[] =>
  compact([
    ...channels.flatMap(({index}, listIndex) => {
      const {threshold, delay} = getChannelErrors(errors, listIndex);
      return [
        threshold && `Channel ${index} altitude: ${threshold}`,
        delay && `Channel ${index} delay: ${delay}`,
      ];
    }),
    errors.abortTilt && `Abort tilt: ${errors.abortTilt}`,
    errors.abortWindow && `Abort window: ${errors.abortWindow}`,
  ]);
