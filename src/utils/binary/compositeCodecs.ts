import {decodeUtf8, encodeUtf8} from '../utf8';
import type {Codec, Cursor} from './Codec';
import {uint8} from './numberCodecs';

/** Stores the fields in the order of their declaration. */
export const struct = <Value extends object>(fields: {
  [Key in keyof Value]: Codec<Value[Key]>;
}): Codec<Value> => {
  const keys = Object.keys(fields) as (keyof Value)[];
  return {
    read: cursor => {
      const value = {} as Value;
      keys.forEach(key => {
        value[key] = fields[key].read(cursor);
      });
      return value;
    },
    write: (cursor, value) =>
      keys.forEach(key => fields[key].write(cursor, value[key])),
  };
};

/** Presents the value that `codec` stores in another shape. */
export const transform = <Stored, Value>(
  codec: Codec<Stored>,
  fromStored: (stored: Stored) => Value,
  toStored: (value: Value) => Stored,
): Codec<Value> => ({
  read: cursor => fromStored(codec.read(cursor)),
  write: (cursor, value) => codec.write(cursor, toStored(value)),
});

/** Stores the member's index as a uint8. */
export const enumeration = <Member>(
  members: readonly Member[],
): Codec<Member> =>
  transform(
    uint8,
    index => {
      const member = members[index];
      if (member === undefined) {
        throw new RangeError(`Enumeration has no member at index ${index}`);
      }
      return member;
    },
    member => members.indexOf(member),
  );

export const boolean = enumeration([false, true]);

/** Stores a boolean byte, then the value when it is not null. */
export const nullable = <Value>(codec: Codec<Value>): Codec<Value | null> => ({
  read: cursor => (boolean.read(cursor) ? codec.read(cursor) : null),
  write: (cursor, value) => {
    boolean.write(cursor, value !== null);
    if (value !== null) {
      codec.write(cursor, value);
    }
  },
});

export const fixedList = <Item>(
  itemCodec: Codec<Item>,
  itemCount: number,
): Codec<Item[]> => ({
  read: cursor => Array.from({length: itemCount}, () => itemCodec.read(cursor)),
  write: (cursor, items) => {
    if (items.length !== itemCount) {
      throw new RangeError(`Expected ${itemCount} items, got ${items.length}`);
    }
    items.forEach(item => itemCodec.write(cursor, item));
  },
});

/** Stores a uint8 item count, then the items. */
export const list = <Item>(itemCodec: Codec<Item>): Codec<Item[]> => ({
  read: cursor => fixedList(itemCodec, uint8.read(cursor)).read(cursor),
  write: (cursor, items) => {
    uint8.write(cursor, items.length);
    fixedList(itemCodec, items.length).write(cursor, items);
  },
});

const takeBytes = (cursor: Cursor, byteCount: number): Uint8Array => {
  const {view, offset} = cursor;
  if (offset + byteCount > view.byteLength) {
    throw new RangeError(
      `${byteCount} bytes at offset ${offset} exceed the ${view.byteLength}-byte buffer`,
    );
  }
  cursor.offset += byteCount;
  return new Uint8Array(view.buffer, view.byteOffset + offset, byteCount);
};

/** Stores a byte count with `lengthCodec`, then the bytes. */
export const byteString = (lengthCodec: Codec<number>): Codec<Uint8Array> => ({
  read: cursor => takeBytes(cursor, lengthCodec.read(cursor)),
  write: (cursor, bytes) => {
    lengthCodec.write(cursor, bytes.length);
    takeBytes(cursor, bytes.length).set(bytes);
  },
});

/** UTF-8 text of at most 255 bytes. */
export const text = transform(byteString(uint8), decodeUtf8, encodeUtf8);

/** Stores nothing; used for the discriminant of a union member. */
export const constant = <const Value>(value: Value): Codec<Value> => ({
  read: () => value,
  write: () => undefined,
});
