import {formatDateTime} from '../../domain/format';

export const formatStartTime = (startedAt: number | null): string =>
  startedAt === null ? 'Date unknown' : formatDateTime(startedAt);
