import {forEachBlock} from '../../utils/forEachBlock';

/** Sensor noise makes this many equal changes in a row impossible by chance. */
const MIN_CHANGE_COUNT = 50;
const MIN_DISTINCT_COUNT = 25;
/** Only one sample in this many is indexed, which keeps the index small. */
const INDEX_STEP = 16;
const BLOCK_SAMPLE_COUNT = 16_384;

export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

/** Compares the keys around `index` with those `distance` earlier, without going below `minIndex`. */
const findMatchingRun = (
  keys: Float64Array,
  index: number,
  distance: number,
  minIndex: number,
): IndexRange => {
  let startIndex = index;
  let endIndex = index;
  while (
    startIndex > minIndex &&
    keys[startIndex - 1] === keys[startIndex - 1 - distance]
  ) {
    startIndex--;
  }
  while (
    endIndex < keys.length &&
    keys[endIndex] === keys[endIndex - distance]
  ) {
    endIndex++;
  }
  return {startIndex, endIndex};
};

/** A sensor at rest repeats a few values, which is no sign of corruption. */
const isVaried = (keys: Float64Array, run: IndexRange): boolean => {
  const distinctKeys = new Set<number | undefined>();
  let changeCount = 0;
  for (let index = run.startIndex + 1; index < run.endIndex; index++) {
    if (keys[index] !== keys[index - 1]) {
      changeCount++;
      distinctKeys.add(keys[index]);
    }
    if (
      changeCount >= MIN_CHANGE_COUNT &&
      distinctKeys.size >= MIN_DISTINCT_COUNT
    ) {
      return true;
    }
  }
  return false;
};

/**
 * Returns the runs of samples that repeat earlier samples exactly, as an
 * interrupted download from an altimeter leaves them. `keys` holds one hash of
 * the readings per sample; a NaN key is never part of a run.
 */
export const findRepeatedRuns = async (
  keys: Float64Array,
): Promise<IndexRange[]> => {
  const runs: IndexRange[] = [];
  const indexByKey = new Map<number, number>();
  let checkedEndIndex = 0;
  await forEachBlock(keys.length, BLOCK_SAMPLE_COUNT, (start, end) => {
    for (let index = Math.max(start, checkedEndIndex); index < end; index++) {
      const key = keys[index] ?? NaN;
      const earlierIndex = indexByKey.get(key);
      if (earlierIndex === undefined) {
        if (index % INDEX_STEP === 0 && !Number.isNaN(key)) {
          indexByKey.set(key, index);
        }
      } else if (keys[index + 1] === keys[earlierIndex + 1]) {
        const minIndex = runs.at(-1)?.endIndex ?? 0;
        const run = findMatchingRun(
          keys,
          index,
          index - earlierIndex,
          minIndex,
        );
        if (isVaried(keys, run)) {
          runs.push(run);
        }
        checkedEndIndex = run.endIndex;
        index = run.endIndex - 1;
      }
    }
  });
  return runs;
};
