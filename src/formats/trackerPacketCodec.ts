import {
  GPS_FIX_TYPES,
  type TrackerPacket,
} from '../domain/tracking/trackerPacket';
import type {Codec} from '../utils/binary/Codec';
import {
  boolean,
  enumeration,
  nullable,
  struct,
} from '../utils/binary/compositeCodecs';
import {
  bounded,
  fixedPoint,
  int8,
  int16,
  uint8,
  uint16,
  zeroAsNull,
} from '../utils/binary/numberCodecs';
import {
  altitudeMCodec,
  batteryVCodec,
  latitudeCodec,
  longitudeCodec,
  serialCodec,
  unixTimeMsCodec,
  withRadioChannel,
} from './fieldCodecs';

/** The layout on the wire and inside a track file. */
export const trackerPacketCodec: Codec<TrackerPacket> = struct({
  trackerSerial: serialCodec,
  sequence: uint16,
  transmitIntervalMs: bounded(uint16, {min: 20, max: 60_000}),
  fixTimeMs: zeroAsNull(unixTimeMsCodec),
  lat: latitudeCodec,
  lon: longitudeCodec,
  altitudeM: altitudeMCodec,
  verticalSpeedMps: fixedPoint(int16, 10),
  horizontalSpeedMps: fixedPoint(uint16, 10),
  fix: enumeration(GPS_FIX_TYPES),
  satelliteCount: uint8,
  batteryV: batteryVCodec,
  isRelayed: boolean,
  isSimulated: boolean,
  radio: nullable(
    withRadioChannel({
      rssiDbm: bounded(int16, {min: -200, max: 30}),
      snrDb: fixedPoint(int8, 4),
    }),
  ),
});
