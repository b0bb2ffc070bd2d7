import {DEVICE_KINDS, GENERATIONS} from '../../domain/devices/device';
import type {Vector3} from '../../domain/flightComputer/accelerometerCalibration';
import {deploymentConfigCodec} from '../../formats/deploymentConfigCodec';
import {
  altitudeMCodec,
  batteryVCodec,
  latitudeCodec,
  longitudeCodec,
  serialCodec,
  unixTimeMsCodec,
  withRadioChannel,
} from '../../formats/fieldCodecs';
import type {Codec} from '../../utils/binary/Codec';
import {
  boolean,
  enumeration,
  list,
  nullable,
  struct,
  text,
} from '../../utils/binary/compositeCodecs';
import {
  bounded,
  fixedPoint,
  int16,
  uint8,
  uint16,
  uint32,
  zeroAsNull,
} from '../../utils/binary/numberCodecs';
import type {
  Section,
  SectionEntry,
  SectionValues,
  WritableSectionValues,
} from '../messages';

export const sectionIdCodec = enumeration<Section>([
  'identity',
  'status',
  'deployment',
  'radioChannel',
  'channelActivity',
  'trackerOptions',
  'calibration',
]);
export const deviceKindCodec = enumeration(DEVICE_KINDS);
export const generationCodec = enumeration(GENERATIONS);

type SectionCodecs<Values> = {[Key in keyof Values]: Codec<Values[Key]>};

const createVectorCodec = (axis: Codec<number>): Codec<Vector3> =>
  struct({x: axis, y: axis, z: axis});

const WRITE_CODECS: SectionCodecs<WritableSectionValues> = {
  deployment: deploymentConfigCodec,
  radioChannel: withRadioChannel({}),
  trackerOptions: struct({
    isRelayEnabled: boolean,
    isSimulatingFlight: boolean,
    isRecordingEnabled: boolean,
  }),
  calibration: struct({
    offsetG: createVectorCodec(fixedPoint(int16, 10_000)),
    scale: createVectorCodec(
      bounded(fixedPoint(uint16, 10_000), {min: 0.5, max: 2}),
    ),
  }),
};

const READ_CODECS: SectionCodecs<SectionValues> = {
  ...WRITE_CODECS,
  identity: struct({
    kind: deviceKindCodec,
    generation: generationCodec,
    // Serial 0 decodes, so that the connection can reject it and read again.
    serial: uint32,
    firmwareBuild: uint32,
    isInRecoveryMode: boolean,
    name: text,
  }),
  status: struct({
    batteryV: zeroAsNull(batteryVCodec),
    gpsTimeMs: zeroAsNull(unixTimeMsCodec),
    fix: nullable(
      struct({
        lat: latitudeCodec,
        lon: longitudeCodec,
        altitudeM: altitudeMCodec,
        fixTimeMs: unixTimeMsCodec,
      }),
    ),
  }),
  radioChannel: withRadioChannel({isWaitingForOpenChannel: boolean}),
  channelActivity: list(
    struct({channel: uint8, rssiDbm: int16, lastHeardSerial: serialCodec}),
  ),
};

/** Stores the sequence number, the section id and the section's value. */
const createSectionMessageCodec = <Values, Type extends string>(
  type: Type,
  codecs: SectionCodecs<Values>,
): Codec<{type: Type; sequence: number} & SectionEntry<Values>> => {
  const getValueCodec = (section: Section): Codec<unknown> => {
    if (!(section in codecs)) {
      throw new RangeError(`Section ${section} is not valid in ${type}`);
    }
    return codecs[section as keyof Values];
  };
  return {
    read: cursor => {
      const sequence = uint16.read(cursor);
      const section = sectionIdCodec.read(cursor);
      const value = getValueCodec(section).read(cursor);
      return {type, sequence, ...({section, value} as SectionEntry<Values>)};
    },
    write: (cursor, {sequence, section, value}) => {
      uint16.write(cursor, sequence);
      sectionIdCodec.write(cursor, section as Section);
      getValueCodec(section as Section).write(cursor, value);
    },
  };
};

export const configReplyCodec = createSectionMessageCodec<
  SectionValues,
  'config'
>('config', READ_CODECS);

export const configWriteCodec = createSectionMessageCodec<
  WritableSectionValues,
  'writeConfig'
>('writeConfig', WRITE_CODECS);
