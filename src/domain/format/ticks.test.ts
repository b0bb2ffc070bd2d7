import {getNiceStep, getTicks} from './ticks';

test.each([
  [1, 1],
  [1.1, 2],
  [0.03, 0.05],
  [501, 1000],
])('the round step for %d is %d', (minStep, expected) => {
  expect(getNiceStep(minStep)).toBeCloseTo(expected, 12);
});

test('ticks include both ends and carry no rounding error', () => {
  expect(getTicks(-0.1, 0.3, 0.1)).toEqual([-0.1, 0, 0.1, 0.2, 0.3]);
});
