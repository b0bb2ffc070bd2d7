/** A position in a byte buffer that advances as fields are read or written. */
export interface Cursor {
  view: DataView;
  offset: number;
}

/** One declaration of a binary layout, used in both directions. Invalid data throws RangeError. */
export interface Codec<Value> {
  read(cursor: Cursor): Value;
  write(cursor: Cursor, value: Value): void;
}

export const createCursor = (bytes: Uint8Array, offset = 0): Cursor => ({
  view: new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength),
  offset,
});

/** Bytes after the last field are ignored. */
export const decodeBytes = <Value>(
  codec: Codec<Value>,
  bytes: Uint8Array,
): Value => codec.read(createCursor(bytes));

export const encodeValue = <Value>(
  codec: Codec<Value>,
  value: Value,
  maxByteCount: number,
): Uint8Array => {
  const bytes = new Uint8Array(maxByteCount);
  const cursor = createCursor(bytes);
  codec.write(cursor, value);
  return bytes.slice(0, cursor.offset);
};
