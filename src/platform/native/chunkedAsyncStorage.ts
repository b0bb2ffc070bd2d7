import AsyncStorage from '@react-native-async-storage/async-storage';
import times from 'lodash/times';
import type {KeyValueStore} from '../PlatformAdapters';

/** At most 750 KB of UTF-8. */
const MAX_CHUNK_LENGTH = 250_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

const splitIntoChunks = (value: string): string[] => {
  const chunks: string[] = [];
  let start = 0;
  while (start < value.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if ((value.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) {
      end -= 1;
    }
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
};

const getChunkKey = (key: string, index: number): string => `${key}#${index}`;

/** Returns null when nothing is stored under `key`. */
const readChunkKeys = async (key: string): Promise<string[] | null> => {
  const chunkCount = await AsyncStorage.getItem(key);
  return chunkCount === null
    ? null
    : times(Number(chunkCount), index => getChunkKey(key, index));
};

/**
 * For Android, which writes a row of any size but cannot read one above 2 MB.
 * A key holds the value's chunk count, and each chunk has its own row.
 * `multiSet` writes all of them in one SQLite transaction.
 */
export const chunkedAsyncStorage: KeyValueStore = {
  getItem: async key => {
    const chunkKeys = await readChunkKeys(key);
    if (chunkKeys === null) {
      return null;
    }
    const chunks = await Promise.all(
      chunkKeys.map(chunkKey => AsyncStorage.getItem(chunkKey)),
    );
    return chunks.join('');
  },

  // Chunks beyond the new count stay unread until a longer value overwrites them.
  setItem: (key, value) => {
    const chunks = splitIntoChunks(value);
    return AsyncStorage.multiSet([
      [key, String(chunks.length)],
      ...chunks.map((chunk, index): [string, string] => [
        getChunkKey(key, index),
        chunk,
      ]),
    ]);
  },

  removeItem: async key =>
    AsyncStorage.multiRemove([key, ...((await readChunkKeys(key)) ?? [])]),
};
