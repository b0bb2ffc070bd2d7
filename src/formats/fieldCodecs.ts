import {
  CHANNEL_PLAN_DETAILS,
  CHANNEL_PLANS,
  type RadioChannel,
} from '../domain/radio/channelPlans';
import type {Codec} from '../utils/binary/Codec';
import {enumeration, struct, transform} from '../utils/binary/compositeCodecs';
import {
  bounded,
  fixedPoint,
  int32,
  int64,
  uint8,
  uint16,
  uint32,
} from '../utils/binary/numberCodecs';

const YEAR_2200_MS = Date.UTC(2200, 0);

export const serialCodec = bounded(uint32, {min: 1, max: 2 ** 32 - 1});
export const unixTimeMsCodec = bounded(int64, {min: 0, max: YEAR_2200_MS});
export const latitudeCodec = bounded(fixedPoint(int32, 1e7), {
  min: -90,
  max: 90,
});
export const longitudeCodec = bounded(fixedPoint(int32, 1e7), {
  min: -180,
  max: 180,
});
export const altitudeMCodec = bounded(fixedPoint(int32, 100), {
  min: -10_000,
  max: 200_000,
});
export const batteryVCodec = bounded(fixedPoint(uint16, 1000), {
  min: 0,
  max: 30,
});
export const channelPlanCodec = enumeration(CHANNEL_PLANS);

const assertChannelInPlan = <Value extends RadioChannel>(
  value: Value,
): Value => {
  const {plan, channel} = value;
  if (channel < 1 || channel > CHANNEL_PLAN_DETAILS[plan].channelCount) {
    throw new RangeError(`Plan ${plan} has no channel ${channel}`);
  }
  return value;
};

/** Stores a plan and a channel of that plan, then `fields`. */
export const withRadioChannel = <Fields extends object>(fields: {
  [Key in keyof Fields]: Codec<Fields[Key]>;
}): Codec<RadioChannel & Fields> =>
  transform(
    struct({plan: channelPlanCodec, channel: uint8, ...fields}) as Codec<
      RadioChannel & Fields
    >,
    assertChannelInPlan,
    assertChannelInPlan,
  );
