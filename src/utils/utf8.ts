import {Buffer} from 'buffer/';

export const decodeUtf8 = (bytes: Uint8Array): string =>
  Buffer.from(bytes).toString();

export const encodeUtf8 = (text: string): Uint8Array =>
  new Uint8Array(Buffer.from(text));
