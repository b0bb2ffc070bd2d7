import {Hero, RingGauge} from '../../components';
import type {Device} from '../../domain/devices/device';
import {createQuantity} from '../../domain/format';
import {
  getBundledFirmware,
  hasFirmwareUpdate,
} from '../../domain/transfers/bundledFirmware';
import type {FirmwareJob} from '../../domain/transfers/firmwareJob';
import {
  estimateRemainingMs,
  type TransferProgress,
} from '../../domain/transfers/transferProgress';
import {HeroMessage} from '../shared/transfers/HeroMessage';
import {
  formatProgress,
  getTimeLeftReading,
} from '../shared/transfers/transferReadings';
import {describeFirmwareState} from './describeFirmwareState';

interface FirmwareHeroProps {
  device: Device;
  isConnected: boolean;
  job: FirmwareJob | null;
  progress: TransferProgress | null;
}

const getBuildReading = (label: string, build: number) => ({
  label,
  quantity: createQuantity(String(build)),
});

const getJobGaugeProps = (job: FirmwareJob, byteCount: number) => {
  const progress = byteCount / job.totalBytes;
  const {state} = job.status;
  return state === 'done' || state === 'failed'
    ? {progress: 1, value: String(job.toBuild), label: 'Build'}
    : {progress, value: formatProgress(progress)};
};

export const FirmwareHero = ({
  device,
  isConnected,
  job,
  progress,
}: FirmwareHeroProps) => {
  const {tone, status, title, message} = describeFirmwareState(
    device,
    isConnected,
    job,
  );
  const {build} = getBundledFirmware(device);
  const liveProgress = job?.status.state === 'transferring' ? progress : null;
  const isOutdated = hasFirmwareUpdate(device);
  const gaugeProps = job
    ? getJobGaugeProps(job, liveProgress?.byteCount ?? job.bytesSent)
    : {
        progress: isOutdated ? 0 : 1,
        value: String(isOutdated ? build : device.firmwareBuild),
        label: 'Build',
      };

  return (
    <Hero
      gauge={<RingGauge {...gaugeProps} tone={tone} caption={status} />}
      left={
        job?.status.state === 'done'
          ? getBuildReading('Old build', job.fromBuild)
          : getBuildReading('Current', device.firmwareBuild)
      }
      right={
        job && liveProgress
          ? getTimeLeftReading(
              estimateRemainingMs(
                job.totalBytes - liveProgress.byteCount,
                liveProgress.bytesPerS,
              ),
            )
          : getBuildReading(job ? 'New build' : 'In this app', build)
      }>
      <HeroMessage
        title={title}
        message={message}
        tone={tone === 'info' ? undefined : tone}
      />
    </Hero>
  );
};
