import {formatDateTime} from '../../../domain/format';

export const formatStartTime = (
  startedAt: number | null,
  formatTime = formatDateTime,
): string => (startedAt === null ? 'Date unknown' : formatTime(startedAt));
