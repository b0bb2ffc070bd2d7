import isEqual from 'lodash/isEqual';
import {boolean, date, type InferType, number, object, string} from 'yup';
import type {DeploymentConfig} from '../../domain/flightComputer/deploymentConfig';
import {
  type CompleteFlight,
  normalizeFlightName,
} from '../../domain/flights/flight';
import {
  RECORDING_KINDS,
  type RecordingInfo,
} from '../../domain/flights/recording';
import {roundToWirePrecision} from '../deploymentConfigCodec';

export const EXPORT_FILE_NAMES = {
  samples: 'flight.csv',
  deploymentSettings: 'deployment-settings.json',
  manifest: 'flight.json',
  gpx: 'track.gpx',
  kml: 'track.kml',
};

const EXPORT_FORMAT_VERSION = 1;
/** Path separators, characters that a file system or a URL reserves, and control characters. */
const UNSAFE_FILE_NAME_CHARACTERS = /[^\w\u00c0-\ud7ff-]+/g;

const manifestSchema = object({
  formatVersion: number().required().oneOf([EXPORT_FORMAT_VERSION]),
  name: string().required().transform(normalizeFlightName),
  kind: string().required().oneOf(RECORDING_KINDS),
  deviceName: string().defined().transform(normalizeFlightName),
  deviceSerial: number()
    .integer()
    .min(1)
    .max(2 ** 32 - 1)
    .nullable()
    .defined(),
  startedAt: date()
    .min(new Date(1))
    .max(new Date(2200, 0))
    .nullable()
    .defined(),
  isSimulated: boolean().required(),
});
type Manifest = InferType<typeof manifestSchema>;

const formatJson = (value: unknown): string =>
  `${JSON.stringify(value, null, 2)}\n`;

export const getZipFileName = (flightName: string): string => {
  const stem = flightName
    .replace(UNSAFE_FILE_NAME_CHARACTERS, '-')
    .replace(/^-+|-+$/g, '');
  return `${stem || 'flight'}.zip`;
};

/** The figures after the manifest's fields are for people; an import computes them again. */
export const formatManifest = (
  flight: CompleteFlight,
  {deviceSerial}: RecordingInfo,
): string => {
  const manifest: Manifest = {
    formatVersion: EXPORT_FORMAT_VERSION,
    name: flight.name,
    kind: flight.kind,
    deviceName: flight.deviceName,
    deviceSerial,
    startedAt: flight.startedAt === null ? null : new Date(flight.startedAt),
    isSimulated: flight.isSimulated,
  };
  const {apogeeM, maxVelMps, maxAxialG, durationS, eventList} = flight;
  return formatJson({
    ...manifest,
    apogeeM,
    maxVelMps,
    maxAxialG,
    durationS,
    events: eventList,
  });
};

/** Throws when `text` is not a manifest of a known version. */
export const parseManifest = (text: string) => {
  const {name, kind, deviceName, deviceSerial, startedAt, isSimulated} =
    manifestSchema.validateSync(JSON.parse(text));
  return {
    flightName: name,
    info: {
      kind,
      deviceName,
      deviceSerial,
      isSimulated,
      startedAt: startedAt?.getTime() ?? null,
    },
  };
};

/** Unknown settings are written as `null`. */
export const formatDeploymentSettings = (
  config: DeploymentConfig | null,
): string => formatJson(config);

/** Throws unless `text` is `null` or exactly the settings that a device can hold. */
export const parseDeploymentSettings = (
  text: string,
): DeploymentConfig | null => {
  const config = JSON.parse(text) as DeploymentConfig | null;
  if (config !== null && !isEqual(roundToWirePrecision(config), config)) {
    throw new RangeError('Deployment settings change when they are encoded');
  }
  return config;
};
