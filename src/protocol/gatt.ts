export const SERVICE_UUID = '6f3a0001-5d2c-4b8e-9a41-d0c7e5b81f26';
/** Device to phone. */
export const NOTIFY_CHARACTERISTIC_UUID =
  '6f3a0002-5d2c-4b8e-9a41-d0c7e5b81f26';
/** Phone to device, with or without response. */
export const WRITE_CHARACTERISTIC_UUID = '6f3a0003-5d2c-4b8e-9a41-d0c7e5b81f26';

const ATT_HEADER_BYTE_COUNT = 3;
const MAX_ATTRIBUTE_BYTE_COUNT = 512;

/** The most bytes that one write or notification carries. */
export const getPacketByteCount = (mtu: number): number =>
  Math.min(mtu - ATT_HEADER_BYTE_COUNT, MAX_ATTRIBUTE_BYTE_COUNT);
