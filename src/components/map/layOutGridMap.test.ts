import fc from 'fast-check';
import {getDestination, getDistanceM} from '../../domain/geo';
import {type GridMapContent, layOutGridMap} from './layOutGridMap';
import {getRangeRings, getRoundLength} from './mapScale';
import type {MapMarker, MapMarkerKind} from './MapViewProps';
import {areOverlapping} from './placeLabels';

const SITE = {lat: 35.347, lon: -117.808};
const SIZE = {width: 390, height: 700};
const KINDS: MapMarkerKind[] = [
  'tracker',
  'prediction',
  'phone',
  'groundStation',
  'pad',
];

const createMarker = (kind: MapMarkerKind, position = SITE): MapMarker => ({
  id: kind,
  kind,
  position,
  label: kind,
  isStale: false,
});

const layOut = (content: Partial<GridMapContent>) =>
  layOutGridMap(
    {
      markers: [],
      trail: [],
      predictedPath: [],
      region: {center: SITE, metersPerPoint: 4},
      padding: {top: 0, bottom: 0},
      units: 'metric',
      ...content,
    },
    SIZE,
    1,
  );

describe('layOutGridMap', () => {
  it('never lets a label overlap another label or a marker', () => {
    const arbitraryPosition = fc
      .tuple(fc.integer({min: 0, max: 400}), fc.integer({min: 0, max: 359}))
      .map(([distanceM, bearingDeg]) =>
        getDestination(SITE, distanceM, bearingDeg),
      );
    fc.assert(
      fc.property(
        fc.array(arbitraryPosition, {minLength: 5, maxLength: 5}),
        positions => {
          const {labels, markers} = layOut({
            markers: KINDS.map((kind, index) =>
              createMarker(kind, positions[index]),
            ),
          });
          return labels.every(label =>
            [...labels, ...markers].every(
              other =>
                other === label || !areOverlapping(label.frame, other.frame),
            ),
          );
        },
      ),
      {seed: 3007, numRuns: 200},
    );
  });

  it('labels the tracker, phone, ground station and pad when all share one position', () => {
    const kinds = KINDS.filter(kind => kind !== 'prediction');
    const {labels} = layOut({markers: kinds.map(kind => createMarker(kind))});
    expect(labels.map(({text}) => text)).toEqual(expect.arrayContaining(kinds));
  });

  it('centers the region in the area that overlays leave free', () => {
    const {markers} = layOut({
      markers: [createMarker('pad')],
      padding: {top: 50, bottom: 250},
    });
    expect(markers[0]?.point).toEqual({x: 195, y: 250});
  });

  it.each([
    ['metric', 4, '200 m', 50],
    ['metric', 400, '20 km', 50],
    ['imperial', 3.048, '500 ft', 50],
    ['imperial', 32.18688, '1 mi', 50],
  ] as const)(
    'draws a %s scale bar at %d m per point as %s',
    (units, metersPerPoint, label, width) => {
      const {scaleBar} = layOut({
        units,
        region: {center: SITE, metersPerPoint},
      });
      expect(scaleBar).toEqual({label, width: expect.closeTo(width)});
    },
  );

  it('draws only the visible detail of a long trail', () => {
    const trail = Array.from({length: 30_000}, (_, index) => ({
      ...SITE,
      lat: SITE.lat + index * 1e-6,
    }));
    expect(layOut({trail}).trailPath.split('L').length).toBeLessThan(200);
  });

  it('draws a trail segment whose ends are both out of view', () => {
    const trail = [
      getDestination(SITE, 5000, 270),
      getDestination(SITE, 5000, 90),
    ];
    expect(layOut({trail}).trailPath).toMatch(/^M-\d.*L\d/);
  });
});

describe('getRangeRings', () => {
  const center = getDestination(SITE, 120_000, 305);
  const rings = getRangeRings(
    SITE,
    {center, metersPerPoint: 0.5},
    60,
    getRoundLength(40, 'metric'),
  );

  it('labels close rings far from the origin distinctly', () => {
    expect(rings.map(({label}) => label)).toEqual([
      '119.95 km',
      '120 km',
      '120.05 km',
    ]);
  });

  it('keeps a far ring at its true distance and in view', () => {
    const distancesM =
      rings[1]?.arc.map(point => getDistanceM(point, center)) ?? [];
    expect(Math.min(...distancesM)).toBeLessThan(1);
  });
});
