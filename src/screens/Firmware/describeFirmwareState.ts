import type {Device} from '../../domain/devices/device';
import {
  getBundledFirmware,
  hasFirmwareUpdate,
} from '../../domain/transfers/bundledFirmware';
import type {FirmwareJob} from '../../domain/transfers/firmwareJob';
import type {Tone} from '../../theme';

export interface FirmwareStateDescription {
  tone: Tone;
  /** One word for the gauge. */
  status: string;
  title: string;
  message: string;
}

const describeIdleDevice = (device: Device): FirmwareStateDescription => {
  if (device.isInRecoveryMode) {
    return {
      tone: 'caution',
      status: 'Recovery',
      title: 'In recovery mode',
      message: `An earlier update did not finish. ${device.name} cannot be used until its firmware is installed again.`,
    };
  }
  const {build} = getBundledFirmware(device);
  if (hasFirmwareUpdate(device)) {
    return {
      tone: 'info',
      status: 'Available',
      title: 'Update available',
      message: `Updating is optional: build ${device.firmwareBuild} keeps working with this app.`,
    };
  }
  return {
    tone: 'good',
    status: 'Up to date',
    title: 'Firmware is up to date',
    message:
      device.firmwareBuild > build
        ? `${device.name} has a newer build than the one in this app.`
        : 'New firmware arrives with new versions of this app.',
  };
};

const describeResult = (
  {name}: Device,
  toBuild: number,
  reportedBuild: number | null,
): FirmwareStateDescription => {
  const title = 'Power-cycle the device once.';
  if (reportedBuild === null) {
    const message = `${name} verified the update. Switch it off and on, and build ${toBuild} is confirmed when it reconnects.`;
    return {tone: 'good', status: 'Verified', title, message};
  }
  if (reportedBuild === toBuild) {
    const message = `Update complete: ${name} now runs build ${toBuild}. Switch it off and on before you fly.`;
    return {tone: 'good', status: 'Updated', title, message};
  }
  const message = `${name} verified the update, but still runs build ${reportedBuild}. Switch it off and on to start build ${toBuild}.`;
  return {tone: 'caution', status: 'Verified', title, message};
};

const describeInterruption = (
  {name, isInRecoveryMode}: Device,
  isConnected: boolean,
): string => {
  if (!isConnected) {
    return 'The device may look switched off. The steps below bring it back.';
  }
  return isInRecoveryMode
    ? `${name} is in recovery mode, and cannot be used until you finish the update. Tap Retry.`
    : `${name} is connected again. Tap Retry, and follow the steps below if that fails.`;
};

export const describeFirmwareState = (
  device: Device,
  isConnected: boolean,
  job: FirmwareJob | null,
): FirmwareStateDescription => {
  if (job === null) {
    return describeIdleDevice(device);
  }
  const {status, toBuild} = job;
  switch (status.state) {
    case 'transferring':
      return {
        tone: 'info',
        status: 'Sending',
        title: `Sending build ${toBuild}`,
        message: 'Keep the device switched on and close to the phone.',
      };
    case 'verifying':
      return {
        tone: 'info',
        status: 'Verifying',
        title: 'Verifying the update',
        message: 'The device is checking every byte. Keep it switched on.',
      };
    case 'interrupted':
      return {
        tone: 'caution',
        status: 'Interrupted',
        title: 'Update interrupted',
        message: describeInterruption(device, isConnected),
      };
    case 'failed':
      return {
        tone: 'danger',
        status: 'Failed',
        title: 'Update failed',
        message: status.errorMessage,
      };
    case 'done':
      return describeResult(device, toBuild, status.reportedBuild);
  }
};
