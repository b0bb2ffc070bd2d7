import {
  allocateSamples,
  QUANTITIES,
  type Quantity,
  type SampleColumns,
} from '../../domain/flights/samples';
import {createCursor} from '../../utils/binary/Codec';

export const SAMPLE_BYTE_COUNT = 18;

interface SampleField {
  offset: number;
  isInt32: boolean;
  decimalCount: number;
}

/** Each quantity is a signed fixed-point integer after the int32 time. */
export const SAMPLE_FIELDS: Record<Quantity, SampleField> = {
  altitudeM: {offset: 4, isInt32: true, decimalCount: 2},
  verticalSpeedMps: {offset: 8, isInt32: false, decimalCount: 1},
  speedMps: {offset: 10, isInt32: false, decimalCount: 1},
  accelAxialG: {offset: 12, isInt32: false, decimalCount: 2},
  accelLateralG: {offset: 14, isInt32: false, decimalCount: 2},
  tiltDeg: {offset: 16, isInt32: false, decimalCount: 1},
};

const getFieldLayout = (quantity: Quantity) => {
  const {offset, isInt32, decimalCount} = SAMPLE_FIELDS[quantity];
  const maxSteps = isInt32 ? 2 ** 31 - 1 : 2 ** 15 - 1;
  return {
    offset,
    isInt32,
    stepsPerUnit: 10 ** decimalCount,
    maxSteps,
    absentSteps: -maxSteps - 1,
  };
};

/** A value beyond a field's range saturates, as a sensor does. */
export const encodeSamples = (samples: SampleColumns): Uint8Array => {
  const {timeMs} = samples;
  const sampleCount = timeMs.length;
  const bytes = new Uint8Array(sampleCount * SAMPLE_BYTE_COUNT);
  const {view} = createCursor(bytes);
  const {round} = Math;
  for (let index = 0; index < sampleCount; index++) {
    view.setInt32(index * SAMPLE_BYTE_COUNT, timeMs[index] ?? 0, true);
  }
  for (const quantity of QUANTITIES) {
    const {offset, isInt32, stepsPerUnit, maxSteps, absentSteps} =
      getFieldLayout(quantity);
    const values = samples[quantity];
    for (let index = 0; index < sampleCount; index++) {
      let steps = round((values[index] ?? NaN) * stepsPerUnit);
      if (!(steps >= -maxSteps && steps <= maxSteps)) {
        steps = steps > 0 ? maxSteps : steps < 0 ? -maxSteps : absentSteps;
      }
      if (isInt32) {
        view.setInt32(index * SAMPLE_BYTE_COUNT + offset, steps, true);
      } else {
        view.setInt16(index * SAMPLE_BYTE_COUNT + offset, steps, true);
      }
    }
  }
  return bytes;
};

/** Throws RangeError when the times decrease. */
export const decodeSamples = (bytes: Uint8Array): SampleColumns => {
  const sampleCount = Math.floor(bytes.length / SAMPLE_BYTE_COUNT);
  const samples = allocateSamples(sampleCount);
  const {view} = createCursor(bytes);
  const {timeMs} = samples;
  let previousTimeMs = -Infinity;
  for (let index = 0; index < sampleCount; index++) {
    const sampleTimeMs = view.getInt32(index * SAMPLE_BYTE_COUNT, true);
    if (sampleTimeMs < previousTimeMs) {
      throw new RangeError(
        `Sample time ${sampleTimeMs} ms precedes ${previousTimeMs} ms`,
      );
    }
    timeMs[index] = previousTimeMs = sampleTimeMs;
  }
  for (const quantity of QUANTITIES) {
    const {offset, isInt32, stepsPerUnit, absentSteps} =
      getFieldLayout(quantity);
    const values = samples[quantity];
    for (let index = 0; index < sampleCount; index++) {
      const steps = isInt32
        ? view.getInt32(index * SAMPLE_BYTE_COUNT + offset, true)
        : view.getInt16(index * SAMPLE_BYTE_COUNT + offset, true);
      if (steps !== absentSteps) {
        values[index] = steps / stepsPerUnit;
      }
    }
  }
  return samples;
};
