import kebabCase from 'lodash/kebabCase';
import type {DeviceIdentity, DeviceKind, Generation} from '../devices/device';

export type Hardware = Pick<DeviceIdentity, 'kind' | 'generation'>;

export interface BundledFirmware {
  /** The file's name in assets/firmware. */
  fileName: string;
  build: number;
}

/** Each must equal the build in the header of the matching image. */
const BUNDLED_BUILDS: Record<DeviceKind, Record<Generation, number>> = {
  flightComputer: {original: 148, new: 214},
  tracker: {original: 96, new: 131},
  groundStation: {original: 88, new: 127},
};

export const getBundledFirmware = ({
  kind,
  generation,
}: Hardware): BundledFirmware => ({
  fileName: `${kebabCase(kind)}-${generation}.bin`,
  build: BUNDLED_BUILDS[kind][generation],
});

/** A device in recovery mode needs the image whatever build it reports. */
export const hasFirmwareUpdate = (device: DeviceIdentity): boolean =>
  device.isInRecoveryMode ||
  device.firmwareBuild < getBundledFirmware(device).build;

export const isSameHardware = (first: Hardware, second: Hardware): boolean =>
  first.kind === second.kind && first.generation === second.generation;
