import computeSignedCrc32 from 'crc/calculators/crc32';

/** CRC-32/ISO-HDLC as an unsigned integer. Pass the previous result to continue over more bytes. */
export const computeCrc32 = (bytes: Uint8Array, previousCrc = 0): number =>
  // The library reads a previous value of 0 as a cleared register, not as "no bytes so far".
  computeSignedCrc32(bytes, previousCrc === 0 ? undefined : previousCrc) >>> 0;
