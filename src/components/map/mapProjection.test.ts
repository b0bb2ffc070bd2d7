import {getDestination, getDistanceM} from '../../domain/geo';
import {followPoints} from './followPoints';
import {
  createProjection,
  dragRegion,
  fitRegion,
  zoomRegion,
} from './mapProjection';

const SITE = {lat: 35.347, lon: -117.808};
const REGION = {center: SITE, metersPerPoint: 5};
const SIZE = {width: 300, height: 400};

describe('createProjection', () => {
  it.each([
    [0, 0, -100],
    [90, 100, 0],
  ])('draws 500 m at bearing %d° at (%d, %d)', (bearingDeg, x, y) => {
    expect(
      createProjection(REGION)(getDestination(SITE, 500, bearingDeg)),
    ).toEqual({
      x: expect.closeTo(x, 1),
      y: expect.closeTo(y, 1),
    });
  });

  it('draws a point across the antimeridian beside the center', () => {
    const project = createProjection({
      center: {lat: 0, lon: 179.999},
      metersPerPoint: 1,
    });
    expect(project({lat: 0, lon: -179.999}).x).toBeCloseTo(222, 0);
  });
});

describe('dragRegion', () => {
  it('keeps the position under the fingers while panning and zooming', () => {
    const touched = getDestination(SITE, 400, 60);
    const region = dragRegion(
      REGION,
      createProjection(REGION)(touched),
      {x: -30, y: 90},
      2,
    );
    expect(region.metersPerPoint).toBe(2.5);
    expect(createProjection(region)(touched)).toEqual({
      x: expect.closeTo(-30, 1),
      y: expect.closeTo(90, 1),
    });
  });

  it('wraps the longitude when panning across the antimeridian', () => {
    const region = {center: {lat: 0, lon: 179.999}, metersPerPoint: 5};
    expect(
      dragRegion(region, {x: 100, y: 0}, {x: 0, y: 0}, 1).center.lon,
    ).toBeCloseTo(-179.9965, 4);
  });
});

describe('zoomRegion', () => {
  it('limits the scale in both directions', () => {
    expect(zoomRegion(REGION, 1e9).metersPerPoint).toBe(0.1);
    expect(zoomRegion(REGION, 1e-9).metersPerPoint).toBe(20_000);
  });
});

describe('fitRegion', () => {
  it('fills the limiting dimension', () => {
    const region = fitRegion([SITE, getDestination(SITE, 120_000, 0)], SIZE);
    expect(region?.metersPerPoint).toBeCloseTo(300, 0);
  });

  it('centers on the antimeridian between points on both sides', () => {
    const region = fitRegion(
      [
        {lat: -16, lon: 179.99},
        {lat: -16, lon: -179.99},
      ],
      SIZE,
    );
    expect(
      getDistanceM(region?.center ?? SITE, {lat: -16, lon: 180}),
    ).toBeLessThan(1);
  });

  it('shows the surroundings of a single point', () => {
    expect(fitRegion([SITE], SIZE)?.metersPerPoint).toBe(0.4);
  });
});

describe('followPoints', () => {
  const getPoints = (distanceM: number) => [
    SITE,
    getDestination(SITE, distanceM, 0),
  ];
  const region = followPoints(null, getPoints(1000), SIZE);

  it('keeps the region while every point stays in view', () => {
    expect(followPoints(region, getPoints(1030), SIZE)).toBe(region);
  });

  it('zooms out when a point leaves the view', () => {
    expect(
      followPoints(region, getPoints(2000), SIZE)?.metersPerPoint,
    ).toBeCloseTo(2 * (region?.metersPerPoint ?? 0), 1);
  });

  it('zooms in when the points come together', () => {
    expect(
      followPoints(region, getPoints(250), SIZE)?.metersPerPoint,
    ).toBeCloseTo((region?.metersPerPoint ?? 0) / 4, 1);
  });
});
