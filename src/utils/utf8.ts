import {utf8fromStringLoose, utf8toStringLoose} from '@exodus/bytes/utf8.js';

/** Invalid bytes become the replacement character. A byte-order mark is kept. */
export const decodeUtf8 = (bytes: Uint8Array): string =>
  utf8toStringLoose(bytes);

export const encodeUtf8 = (text: string): Uint8Array =>
  utf8fromStringLoose(text);
