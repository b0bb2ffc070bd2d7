/** The smallest 1, 2 or 5 times a power of ten that is at least `minStep` (positive). */
export const getNiceStep = (minStep: number): number => {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor = [1, 2, 5].find(
    candidate => candidate * magnitude >= minStep * (1 - 1e-9),
  );
  return (factor ?? 10) * magnitude;
};

/** The multiples of `step` from `min` to `max`, inclusive. */
export const getTicks = (min: number, max: number, step: number): number[] => {
  const firstIndex = Math.ceil(min / step - 1e-9);
  const lastIndex = Math.floor(max / step + 1e-9);
  return Array.from(
    {length: Math.max(0, lastIndex - firstIndex + 1)},
    (_, offset) => Number(((firstIndex + offset) * step).toPrecision(12)),
  );
};
