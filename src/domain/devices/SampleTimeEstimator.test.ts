import range from 'lodash/range';
import {SAMPLE_FRESHNESS_MS} from '../flightComputer/liveSample';
import {SampleTimeEstimator} from './SampleTimeEstimator';

const PHONE_OFFSET_MS = 1_000_000;

/** Feeds 10 Hz samples and returns the delay attributed to the last one. */
const feedSamples = (
  estimator: SampleTimeEstimator,
  [startMs, endMs]: [number, number],
  getDelayMs: (uptimeMs: number) => number = () => 0,
): number =>
  range(startMs, endMs + 1, 100)
    .map(uptimeMs => {
      const receivedAtMs = PHONE_OFFSET_MS + uptimeMs + getDelayMs(uptimeMs);
      return (
        receivedAtMs -
        (estimator.estimateSampleTime(uptimeMs, receivedAtMs) ?? NaN)
      );
    })
    .at(-1) ?? NaN;

const createSettledEstimator = (
  getTotalJumpMs = () => 0,
): SampleTimeEstimator => {
  const estimator = new SampleTimeEstimator(getTotalJumpMs);
  feedSamples(estimator, [0, 10_000]);
  return estimator;
};

describe('SampleTimeEstimator', () => {
  it.each([5000, 600_000])(
    'dates the burst after a %d ms stall in the past',
    stallMs => {
      const endMs = 10_000 + stallMs;
      const delayMs = feedSamples(
        createSettledEstimator(),
        [10_100, endMs - 4000],
        uptimeMs => endMs - uptimeMs,
      );
      expect(delayMs).toBe(4000);
    },
  );

  it('reports a backlog that keeps growing in full', () => {
    const delayMs = feedSamples(
      createSettledEstimator(),
      [10_100, 110_000],
      uptimeMs => (uptimeMs - 10_000) / 10,
    );
    expect(delayMs).toBeGreaterThan(8900);
  });

  it.each([1, -1])(
    'follows a clock drift of %d × 1,000 ppm for two hours',
    sign => {
      const delayMs = feedSamples(
        new SampleTimeEstimator(() => 0),
        [0, 7_200_000],
        uptimeMs => (sign * uptimeMs) / 1000,
      );
      expect(delayMs).toBeLessThan(50);
    },
  );

  it('recovers from a phone clock that jumps forward', () => {
    let totalJumpMs = 0;
    const estimator = createSettledEstimator(() => totalJumpMs);
    totalJumpMs = 3_600_000;
    expect(feedSamples(estimator, [10_100, 21_000], () => totalJumpMs)).toBe(0);
  });

  it('keeps a constant delay of 5 s above the freshness limit for three minutes', () => {
    expect(
      feedSamples(createSettledEstimator(), [10_100, 190_000], () => 5000),
    ).toBeGreaterThan(SAMPLE_FRESHNESS_MS);
  });

  it('does not excuse a delay with an earlier sleep', () => {
    let totalJumpMs = 0;
    const estimator = createSettledEstimator(() => totalJumpMs);
    totalJumpMs = 60_000;
    feedSamples(estimator, [70_000, 90_000]);
    expect(
      feedSamples(estimator, [90_100, 150_000], () => 5000),
    ).toBeGreaterThan(SAMPLE_FRESHNESS_MS);
  });

  it.each([10_000, 9900, 5000])(
    'drops a repeated sample of uptime %d ms',
    uptimeMs => {
      expect(
        createSettledEstimator().estimateSampleTime(
          uptimeMs,
          PHONE_OFFSET_MS + 10_050,
        ),
      ).toBeNull();
    },
  );

  it('starts again after a reboot', () => {
    const receivedAtMs = PHONE_OFFSET_MS + 12_000;
    expect(createSettledEstimator().estimateSampleTime(800, receivedAtMs)).toBe(
      receivedAtMs,
    );
  });

  it('continues across the uint32 wrap of the uptime', () => {
    const estimator = new SampleTimeEstimator(() => 0);
    estimator.estimateSampleTime(2 ** 32 - 10, 5000);
    expect(estimator.estimateSampleTime(10, 5020)).toBe(5020);
  });
});
