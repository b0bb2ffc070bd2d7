import {Card, NumberedSteps} from '../../components';
import {
  type FirmwareJob,
  isJobConfirmed,
  isJobStopped,
} from '../../domain/transfers/firmwareJob';

const RECOVERY_STEPS = [
  'Restart the device: switch it off, or unplug its battery, for 10 seconds.',
  'Power it on, even if its lights stay dark, and keep it next to the phone.',
  'When it has reconnected, tap Retry to continue the update.',
];

const getCurrentStepIndex = (job: FirmwareJob): number => {
  if (job.status.state === 'done') {
    return isJobConfirmed(job) ? 3 : 2;
  }
  return job.status.state === 'verifying' ? 1 : 0;
};

export const FirmwareSteps = ({job}: {job: FirmwareJob}) =>
  isJobStopped(job) ? (
    <Card title="Recovery steps">
      <NumberedSteps steps={RECOVERY_STEPS} />
    </Card>
  ) : (
    <Card title="Progress">
      <NumberedSteps
        steps={[
          'Send the firmware',
          'Verify it on the device',
          `Confirm build ${job.toBuild} after the restart`,
        ]}
        currentIndex={getCurrentStepIndex(job)}
      />
    </Card>
  );
