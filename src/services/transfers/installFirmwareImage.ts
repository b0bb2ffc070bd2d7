import {CommandRefusedError} from '../bluetooth/commandErrors';
import type {DeviceChannel} from '../bluetooth/DeviceChannel';
import type {FirmwareImage} from './loadFirmwareImage';
import {sendFirmwareBlocks} from './sendFirmwareBlocks';
import {TransferSession} from './TransferSession';

interface InstallListener {
  /** The device has accepted the update. Returns the receiver of the confirmed byte counts. */
  onTransferStart: (startOffset: number) => (byteCount: number) => void;
  /** Can throw to prevent the installation. */
  onVerificationStart: () => void;
}

/** After this failure the device has discarded the bytes that it received. */
export const isVerificationFailure = (error: unknown): boolean =>
  error instanceof CommandRefusedError && error.status === 'verificationFailed';

const transferAndVerify = async (
  channel: DeviceChannel,
  {bytes, crc32}: FirmwareImage,
  listener: InstallListener,
): Promise<void> => {
  const {receivedByteCount} = await channel.requestReply(
    {type: 'beginFirmware', byteCount: bytes.length, crc32},
    'firmwareProgress',
  );
  const startOffset = Math.min(receivedByteCount, bytes.length);
  const onProgress = listener.onTransferStart(startOffset);
  const session = new TransferSession(channel);
  try {
    await sendFirmwareBlocks(session, {image: bytes, startOffset, onProgress});
  } finally {
    session.close();
  }
  listener.onVerificationStart();
  await channel.requestReply({type: 'verifyFirmware'}, 'ack');
};

/** Resolves once the device has verified the image. A failed verification restarts from offset 0, once. */
export const installFirmwareImage = async (
  channel: DeviceChannel,
  image: FirmwareImage,
  listener: InstallListener,
): Promise<void> => {
  try {
    await transferAndVerify(channel, image, listener);
  } catch (error) {
    if (!isVerificationFailure(error)) {
      throw error;
    }
    await transferAndVerify(channel, image, listener);
  }
};
