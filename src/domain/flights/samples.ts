/**
 * `altitudeM` is above the pad. `verticalSpeedMps` is positive upward and
 * `speedMps` is the magnitude of the whole velocity. `accelAxialG` reads +1 at
 * rest, nose up. `tiltDeg` is the angle between the nose and the vertical.
 */
export const QUANTITIES = [
  'altitudeM',
  'verticalSpeedMps',
  'speedMps',
  'accelAxialG',
  'accelLateralG',
  'tiltDeg',
] as const;
export type Quantity = (typeof QUANTITIES)[number];

export const MAX_SAMPLE_COUNT = 2_000_000;
export const STANDARD_GRAVITY_MPS2 = 9.80665;

/** `timeMs` counts from liftoff. A quantity that was not measured is omitted. */
export type Sample = {timeMs: number} & Partial<Record<Quantity, number>>;

/** Samples in time order, one array per field. NaN marks a value that was not measured. */
export type SampleColumns = {timeMs: Int32Array} & Record<
  Quantity,
  Float32Array
>;

export const mapQuantities = <Value>(
  getValue: (quantity: Quantity) => Value,
): Record<Quantity, Value> =>
  Object.fromEntries(
    QUANTITIES.map(quantity => [quantity, getValue(quantity)]),
  ) as Record<Quantity, Value>;

export const allocateSamples = (sampleCount: number): SampleColumns => ({
  timeMs: new Int32Array(sampleCount),
  ...mapQuantities(() => new Float32Array(sampleCount).fill(NaN)),
});

export const toSampleColumns = (samples: readonly Sample[]): SampleColumns => ({
  timeMs: Int32Array.from(samples, sample => Math.round(sample.timeMs)),
  ...mapQuantities(quantity =>
    Float32Array.from(samples, sample => sample[quantity] ?? NaN),
  ),
});

/** Returns a view that shares memory with `samples`. */
export const sliceSamples = (
  samples: SampleColumns,
  startIndex: number,
  endIndex: number,
): SampleColumns => ({
  timeMs: samples.timeMs.subarray(startIndex, endIndex),
  ...mapQuantities(quantity =>
    samples[quantity].subarray(startIndex, endIndex),
  ),
});

export const copySamples = (
  source: SampleColumns,
  target: SampleColumns,
  targetIndex: number,
): void => {
  target.timeMs.set(source.timeMs, targetIndex);
  QUANTITIES.forEach(quantity =>
    target[quantity].set(source[quantity], targetIndex),
  );
};

/** Rounds away the noise digits of a 32-bit float. Adding 0 turns -0 into 0. */
export const roundMeasurement = (value: number, decimalCount: number): number =>
  Math.round(value * 10 ** decimalCount) / 10 ** decimalCount + 0;
