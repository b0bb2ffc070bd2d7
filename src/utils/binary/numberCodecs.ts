import type {Codec} from './Codec';

export interface NumberRange {
  min: number;
  max: number;
}

const IS_LITTLE_ENDIAN = true;
const UINT32_RANGE = 2 ** 32;

const assertInRange = (value: number, {min, max}: NumberRange): number => {
  if (!(value >= min && value <= max)) {
    throw new RangeError(`Value ${value} is outside ${min} to ${max}`);
  }
  return value;
};

const createIntegerCodec = (
  viewType: 'Uint8' | 'Int8' | 'Uint16' | 'Int16' | 'Uint32' | 'Int32',
  byteCount: number,
  min: number,
): Codec<number> => {
  const range = {min, max: min + 2 ** (8 * byteCount) - 1};
  const getterName = `get${viewType}` as const;
  const setterName = `set${viewType}` as const;
  return {
    read: cursor => {
      const value = cursor.view[getterName](cursor.offset, IS_LITTLE_ENDIAN);
      cursor.offset += byteCount;
      return value;
    },
    write: (cursor, value) => {
      const integer = assertInRange(Math.round(value), range);
      cursor.view[setterName](cursor.offset, integer, IS_LITTLE_ENDIAN);
      cursor.offset += byteCount;
    },
  };
};

export const uint8 = createIntegerCodec('Uint8', 1, 0);
export const int8 = createIntegerCodec('Int8', 1, -(2 ** 7));
export const uint16 = createIntegerCodec('Uint16', 2, 0);
export const int16 = createIntegerCodec('Int16', 2, -(2 ** 15));
export const uint32 = createIntegerCodec('Uint32', 4, 0);
export const int32 = createIntegerCodec('Int32', 4, -(2 ** 31));

/** Exact within the safe integer range. */
export const int64: Codec<number> = {
  read: cursor => uint32.read(cursor) + int32.read(cursor) * UINT32_RANGE,
  write: (cursor, value) => {
    const integer = Math.round(value);
    const highWord = Math.floor(integer / UINT32_RANGE);
    uint32.write(cursor, integer - highWord * UINT32_RANGE);
    int32.write(cursor, highWord);
  },
};

/** Stores `value * stepsPerUnit` as an integer. */
export const fixedPoint = (
  integer: Codec<number>,
  stepsPerUnit: number,
): Codec<number> => ({
  read: cursor => integer.read(cursor) / stepsPerUnit,
  write: (cursor, value) => integer.write(cursor, value * stepsPerUnit),
});

export const bounded = (
  codec: Codec<number>,
  range: NumberRange,
): Codec<number> => ({
  read: cursor => assertInRange(codec.read(cursor), range),
  write: (cursor, value) => codec.write(cursor, assertInRange(value, range)),
});

/** Stores null as zero. */
export const zeroAsNull = (codec: Codec<number>): Codec<number | null> => ({
  read: cursor => codec.read(cursor) || null,
  write: (cursor, value) => codec.write(cursor, value ?? 0),
});
