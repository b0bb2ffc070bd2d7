import mapValues from 'lodash/mapValues';
import type {ChartData} from '../../../domain/flights/chartData';
import {
  describePressureSpikes,
  describeShocks,
  describeSpeedDrift,
} from './describeArtifacts';

const FLIGHT = {apogeeM: 1000, maxAxialG: 10, hasLanded: true};
const CLEAN_VALUES = {
  altitudeM: [0, 1005, 0],
  verticalSpeedMps: [0, 200, -6],
  speedMps: [0, 205, 0],
  accelAxialG: [1, 10.2, 1],
  accelLateralG: [0, 1, 0],
  tiltDeg: [],
};

const createSeries = (overrides = {}): ChartData['series'] =>
  mapValues({...CLEAN_VALUES, ...overrides}, (values: number[]) =>
    values.map((value, index) => ({timeMs: index * 1000, value})),
  );

test.each([describePressureSpikes, describeSpeedDrift, describeShocks])(
  '%p reports nothing for a clean flight',
  describeArtifact => {
    expect(describeArtifact(FLIGHT, createSeries())).toBeNull();
  },
);

test('an altitude above the apogee is explained', () => {
  const series = createSeries({altitudeM: [0, 1400, 0]});
  expect(describePressureSpikes(FLIGHT, series)).toMatch(/pressure pulses/);
});

test('a high speed after the landing is explained as drift', () => {
  const series = createSeries({speedMps: [0, 205, 160]});
  expect(describeSpeedDrift(FLIGHT, series)).toMatch(/drifts/);
});

test('a high final speed is not drift when the log ends in the air', () => {
  const series = createSeries({speedMps: [0, 205, 160]});
  expect(describeSpeedDrift({...FLIGHT, hasLanded: false}, series)).toBeNull();
});

test('a negative spike beyond the top acceleration is explained', () => {
  const series = createSeries({accelAxialG: [1, 10, -80]});
  expect(describeShocks(FLIGHT, series)).toMatch(/shocks/);
});
