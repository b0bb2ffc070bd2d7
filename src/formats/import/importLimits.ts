import {MAX_SAMPLE_COUNT} from '../../domain/flights/samples';
import {UserFacingError} from '../../utils/errors';

export const MAX_IMPORT_BYTE_COUNT = 200 * 1024 * 1024;

export const assertImportableSize = (byteCount: number): void => {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new UserFacingError(
      'This file is over 200 MB, which is more than Downrange can import.',
    );
  }
};

export const assertImportableSampleCount = (sampleCount: number): void => {
  if (sampleCount > MAX_SAMPLE_COUNT) {
    throw new UserFacingError(
      'This log has over 2 million samples, which is more than Downrange can import.',
    );
  }
};
