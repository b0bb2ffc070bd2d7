import {getSignalTrend, isApproaching, isTargetNear} from './approach';
import type {SightLine} from './sightLine';

const createSightLine = (
  distanceM: number,
  changes?: Partial<SightLine>,
): SightLine => ({
  originKind: 'phone',
  distanceM,
  bearingDeg: 0,
  elevationDeg: 0,
  combinedErrorM: 13,
  ...changes,
});

describe('isTargetNear', () => {
  it('is true within the combined GPS error', () => {
    expect(isTargetNear(createSightLine(12), false)).toBe(true);
  });

  it('keeps its state just outside the combined GPS error', () => {
    expect(isTargetNear(createSightLine(15), false)).toBe(false);
    expect(isTargetNear(createSightLine(15), true)).toBe(true);
  });

  it('ends well outside the combined GPS error', () => {
    expect(isTargetNear(createSightLine(20), true)).toBe(false);
  });

  it('is false with approximate location', () => {
    expect(
      isTargetNear(createSightLine(900, {combinedErrorM: 2000}), false),
    ).toBe(false);
  });
});

describe('isApproaching', () => {
  it('starts earlier by the search radius', () => {
    expect(isApproaching(createSightLine(180))).toBe(false);
    expect(isApproaching(createSightLine(180), 90)).toBe(true);
  });
});

describe('getSignalTrend', () => {
  const NOW_MS = 20_000;
  const createSamples = (getRssiDbm: (second: number) => number) =>
    Array.from({length: 20}, (_, second) => ({
      receivedAtMs: (second + 1) * 1000,
      rssiDbm: getRssiDbm(second),
    }));

  it.each([
    ['stronger', (second: number) => -90 + second / 2],
    ['weaker', (second: number) => -70 - second / 2],
    ['steady', (second: number) => -80 + (second % 2) * 4],
  ])('finds a %s signal', (expectedTrend, getRssiDbm) => {
    expect(getSignalTrend(createSamples(getRssiDbm), NOW_MS)).toBe(
      expectedTrend,
    );
  });

  it('has no trend once packets stop', () => {
    expect(
      getSignalTrend(
        createSamples(second => second),
        NOW_MS + 8000,
      ),
    ).toBeNull();
  });
});
