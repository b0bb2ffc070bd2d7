import fc from 'fast-check';
import {areOverlapping} from '../map/placeLabels';
import {layOutMarkers} from './layOutMarkers';
import {layOutTimeChart} from './layOutTimeChart';

const POINTS = [
  {timeMs: 0, value: 0},
  {timeMs: 16_000, value: 1250},
  {timeMs: 95_000, value: 0},
];

const createLayout = (startMs = 0, endMs = 95_000) =>
  layOutTimeChart(
    [{key: 'altitude', color: '', points: POINTS}],
    {startMs, endMs},
    'm',
    {width: 350, height: 196},
  );

test('time ticks are round', () => {
  const labels = createLayout(1234, 5321).timeTicks.map(({label}) => label);
  expect(labels).toEqual(['2 s', '3 s', '4 s', '5 s']);
});

test('simultaneous events share one label', () => {
  const markers = [
    {timeMs: 16_000, label: 'Apogee'},
    {timeMs: 16_200, label: 'Ch 1'},
  ];
  const {labels} = layOutMarkers(markers, createLayout());
  expect(labels.map(({text}) => text)).toEqual(['Apogee · Ch 1']);
});

test('an event outside the range has no marker', () => {
  const markers = [{timeMs: 16_000, label: 'Apogee'}];
  expect(layOutMarkers(markers, createLayout(0, 5000)).dots).toEqual([]);
});

test('labels never overlap', () => {
  const layout = createLayout();
  fc.assert(
    fc.property(fc.array(fc.nat(95_000), {maxLength: 9}), timesMs => {
      const markers = timesMs.map(timeMs => ({timeMs, label: 'Burnout'}));
      const frames = layOutMarkers(markers, layout).labels.map(
        ({frame}) => frame,
      );
      return frames.every((frame, index) =>
        frames.slice(index + 1).every(other => !areOverlapping(frame, other)),
      );
    }),
    {seed: 1},
  );
});
