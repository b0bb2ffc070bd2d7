import {
  formatTurn,
  getDeclinationDeg,
  getTrueHeadingDeg,
  getTurnDeg,
  getWalkingDirectionDeg,
  unwrapAngleDeg,
} from './pointer';

describe('pointer angle', () => {
  it('points straight up at true bearing 0°, magnetic heading 345° and declination +15°', () => {
    expect(getTurnDeg(getTrueHeadingDeg(345, 15), 0)).toBe(0);
  });

  it.each([
    [350, 10, 20],
    [10, 350, -20],
  ])('turns from %d° to %d° by %d°', (fromDeg, toDeg, expectedDeg) => {
    expect(getTurnDeg(fromDeg, toDeg)).toBe(expectedDeg);
  });

  it.each([
    [359, 1, 361],
    [1, 359, -1],
    [725, 355, 715],
  ])(
    'animates from %d° to %d° the short way, to %d°',
    (previousDeg, angleDeg, expectedDeg) => {
      expect(unwrapAngleDeg(previousDeg, angleDeg)).toBe(expectedDeg);
    },
  );

  it.each([
    [3, 'Straight ahead'],
    [27.2, 'Turn 27° right'],
    [-90, 'Turn 90° left'],
    [-175, 'Turn around'],
  ])('describes a turn of %d° as "%s"', (turnDeg, expectedText) => {
    expect(formatTurn(turnDeg)).toBe(expectedText);
  });
});

describe('getDeclinationDeg', () => {
  const wallTimeMs = Date.UTC(2026, 8, 12);

  it('is about 11° east in the Mojave Desert', () => {
    expect(
      getDeclinationDeg({lat: 35.35, lon: -117.8}, wallTimeMs),
    ).toBeCloseTo(11, -0.5);
  });

  it('is about 14° west in Boston', () => {
    expect(
      getDeclinationDeg({lat: 42.36, lon: -71.06}, wallTimeMs),
    ).toBeCloseTo(-14, -0.5);
  });
});

describe('getWalkingDirectionDeg', () => {
  const position = {
    lat: 35,
    lon: -117,
    accuracyM: 5,
    altitude: null,
    courseDeg: 80,
  };

  it('is the course while walking', () => {
    expect(getWalkingDirectionDeg({...position, speedMps: 1.2})).toBe(80);
  });

  it.each([0.1, null])('is unknown at a speed of %s m/s', speedMps => {
    expect(getWalkingDirectionDeg({...position, speedMps})).toBeNull();
  });
});
