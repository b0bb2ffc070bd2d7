import {
  type LiveFlightSample,
  PYRO_CHANNEL_INDEXES,
  type PyroChannelState,
} from '../../domain/flightComputer/liveSample';
import {FLIGHT_PHASES} from '../../domain/flightPhase';
import {
  altitudeMCodec,
  batteryVCodec,
  serialCodec,
} from '../../formats/fieldCodecs';
import type {Codec} from '../../utils/binary/Codec';
import {
  enumeration,
  struct,
  transform,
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

const getChannelBit = (index: number): number => 1 << (index - 1);

/** Bit 0 is channel 1. */
export const channelIndexesCodec: Codec<number[]> = transform(
  bounded(uint8, {min: 0, max: 0b1111}),
  mask => PYRO_CHANNEL_INDEXES.filter(index => mask & getChannelBit(index)),
  (indexes: number[]) =>
    indexes.reduce((mask, index) => mask | getChannelBit(index), 0),
);

const getIndexesWhere = (
  channels: PyroChannelState[],
  flag: 'continuity' | 'armed' | 'fired',
): number[] =>
  channels.filter(channel => channel[flag]).map(({index}) => index);

const channelsCodec: Codec<PyroChannelState[]> = transform(
  struct({
    continuity: channelIndexesCodec,
    armed: channelIndexesCodec,
    fired: channelIndexesCodec,
  }),
  ({continuity, armed, fired}): PyroChannelState[] =>
    PYRO_CHANNEL_INDEXES.map(index => ({
      index,
      continuity: continuity.includes(index),
      armed: armed.includes(index),
      fired: fired.includes(index),
    })),
  channels => ({
    continuity: getIndexesWhere(channels, 'continuity'),
    armed: getIndexesWhere(channels, 'armed'),
    fired: getIndexesWhere(channels, 'fired'),
  }),
);

const accelerationGCodec = fixedPoint(int16, 100);

export const liveSampleCodec: Codec<LiveFlightSample> = struct({
  serial: serialCodec,
  timeMs: uint32,
  altitudeM: altitudeMCodec,
  pressurePa: bounded(uint32, {min: 0, max: 200_000}),
  accelXG: accelerationGCodec,
  accelYG: accelerationGCodec,
  accelZG: accelerationGCodec,
  accelAxialG: accelerationGCodec,
  accelLateralG: fixedPoint(uint16, 100),
  tiltDeg: bounded(fixedPoint(uint16, 10), {min: 0, max: 180}),
  batteryV: batteryVCodec,
  phase: enumeration(FLIGHT_PHASES),
  channels: channelsCodec,
  lastArmingSequence: zeroAsNull(uint16),
});
