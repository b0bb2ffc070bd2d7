import {clipSeries, createChartRows, getValueAtTime} from './chartSeries';

const POINTS = [
  {timeMs: 0, value: 0},
  {timeMs: 1000, value: 100},
  {timeMs: 2000, value: 50},
];

test.each([
  [-1, null],
  [0, 0],
  [1500, 75],
  [2000, 50],
  [2001, null],
])('the value at %d ms is %s', (timeMs, expected) => {
  expect(getValueAtTime(POINTS, timeMs)).toBe(expected);
});

test('clipping interpolates at an edge and invents nothing past the data', () => {
  expect(clipSeries(POINTS, {startMs: 500, endMs: 3000})).toEqual([
    {timeMs: 500, value: 50},
    ...POINTS.slice(1),
  ]);
});

test('rows interleave the lines in time order and span the range', () => {
  const lines = [
    {key: 'first', color: '', points: [{timeMs: 20, value: 2}]},
    {key: 'second', color: '', points: [{timeMs: 10, value: 1}]},
  ];
  expect(createChartRows(lines, {startMs: 0, endMs: 30})).toEqual([
    {timeMs: 0, first: null, second: null},
    {timeMs: 10, first: null, second: 1},
    {timeMs: 20, first: 2, second: null},
    {timeMs: 30, first: null, second: null},
  ]);
});
