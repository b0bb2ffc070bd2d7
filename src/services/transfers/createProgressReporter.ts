import type {TransferProgress} from '../../domain/transfers/transferProgress';
import type {MonotonicClock} from '../time/MonotonicClock';

const REPORT_INTERVAL_MS = 250;
const RATE_WINDOW_MS = 5000;
const MIN_RATE_DURATION_MS = 750;

/** Reports `startByteCount` at once, then later byte counts with the recent rate, at most every 250 ms. */
export const createProgressReporter = (
  clock: MonotonicClock,
  startByteCount: number,
  onReport: (progress: TransferProgress) => void,
): ((byteCount: number) => void) => {
  let samples: {timeMs: number; byteCount: number}[] = [];
  let nextReportAtMs = -Infinity;

  const reportProgress = (byteCount: number) => {
    const timeMs = clock.getMonotonicMs();
    if (timeMs < nextReportAtMs) {
      return;
    }
    nextReportAtMs = timeMs + REPORT_INTERVAL_MS;
    samples = samples.filter(item => timeMs - item.timeMs <= RATE_WINDOW_MS);
    const oldest = samples[0] ?? {timeMs, byteCount};
    samples.push({timeMs, byteCount});
    const durationMs = timeMs - oldest.timeMs;
    onReport({
      byteCount,
      bytesPerS:
        durationMs < MIN_RATE_DURATION_MS
          ? null
          : ((byteCount - oldest.byteCount) / durationMs) * 1000,
    });
  };

  reportProgress(startByteCount);
  return reportProgress;
};
