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

/** Names each invalid field, since it can be scrolled out of view. */
export const listInvalidFields = (
  {channels}: DeploymentFormValues,
  errors: FormikErrors<DeploymentFormValues>,
): string[] =>
  compact([
    ...channels.flatMap(({index}, listIndex) => {
      const {threshold, delay} = getChannelErrors(errors, listIndex);
      return [
        threshold && `channel ${index} altitude`,
        delay && `channel ${index} delay`,
      ];
    }),
    errors.abortTilt && 'abort tilt',
    errors.abortWindow && 'abort window',
  ]);
