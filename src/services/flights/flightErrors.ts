import {UnsupportedVersionError} from '../../formats/recording/recordingCodec';
import {StorageFullError} from '../../platform/FileStore';
import {UserFacingError} from '../../utils/errors';

/** The stored bytes differ in size or CRC-32 from the recording that they should be. */
export class ChecksumMismatchError extends UserFacingError {
  constructor() {
    super(
      "This flight's data is damaged. Delete the flight, then download or import it again.",
    );
  }
}

export const toUserFacingError = (error: unknown): UserFacingError => {
  if (error instanceof UserFacingError) {
    return error;
  }
  if (error instanceof StorageFullError) {
    return new UserFacingError(
      "The phone's storage is full. Free some space, then try again.",
    );
  }
  if (error instanceof UnsupportedVersionError) {
    return new UserFacingError(
      'This flight was recorded in a newer format. Update Downrange to open it.',
    );
  }
  return new UserFacingError(
    error instanceof RangeError
      ? "This flight's data is damaged and cannot be read."
      : "The phone's storage could not be read or written. Try again.",
  );
};

/** Runs `task`, and rejects with UserFacingError whatever fails in it. */
export const runWithUserErrors = async <Result>(
  task: () => Promise<Result>,
): Promise<Result> => {
  try {
    return await task();
  } catch (error) {
    throw toUserFacingError(error);
  }
};

export const requireFlight = <Found>(flight: Found | null): Found => {
  if (flight === null) {
    throw new UserFacingError('This flight is not on the phone.');
  }
  return flight;
};
