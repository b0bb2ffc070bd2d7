import type {Reading} from '../../../components';
import {
  createQuantity,
  formatByteCount,
  formatDuration,
  formatQuantity,
  MISSING_QUANTITY,
  type Quantity,
} from '../../../domain/format';

/** Rounds down, so that 100% always means finished. */
export const formatProgress = (progress: number): Quantity =>
  formatQuantity(Math.floor(progress * 100), '%');

export const formatByteProgress = (
  byteCount: number,
  totalByteCount: number,
): string =>
  `${formatByteCount(byteCount)} of ${formatByteCount(totalByteCount)}`;

export const getRemainingSizeReading = (byteCount: number): Reading => {
  const [value = '', unit] = formatByteCount(byteCount).split(/\s/);
  return {label: 'Remaining', quantity: createQuantity(value, unit)};
};

export const getTimeLeftReading = (remainingMs: number | null): Reading => ({
  label: 'Time left',
  quantity:
    remainingMs === null
      ? MISSING_QUANTITY
      : createQuantity(formatDuration(remainingMs)),
});
