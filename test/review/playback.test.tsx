import {fireEvent, screen} from '@testing-library/react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {getAnimatedStyle} from 'react-native-reanimated';
import {addTrackerFlight} from '../../dev/scenarios/reviewFlights';
import {GridMap} from '../../src/components/map/GridMap';
import {pressControl} from '../support/renderApp';
import {addShortFlight, openFlightReview} from './openFlightReview';

const getChart = () => screen.getByRole('img', {name: /chart from/});

const getChartSpanS = (): number => {
  const [startS, endS] = getChart()
    .props['aria-label'].replace('−', '-')
    .match(/-?[\d.]+/g);
  return endS - startS;
};

const getCursorTimeS = (): number =>
  parseFloat(screen.getByText(/^At .* s$/).props.children.slice(3));

const createTouchEvent = (...pageXs: number[]) => ({
  nativeEvent: {
    pageX: pageXs[0],
    locationX: pageXs[0],
    touches: pageXs.map(pageX => ({pageX, pageY: 0})),
  },
});

const dragOnChart = (fromPageXs: number[], toPageXs: number[]) => {
  fireEvent(
    getChart(),
    'startShouldSetResponderCapture',
    createTouchEvent(...fromPageXs),
  );
  fireEvent(getChart(), 'responderGrant', createTouchEvent(...fromPageXs));
  fireEvent(getChart(), 'responderMove', createTouchEvent(...fromPageXs));
  fireEvent(getChart(), 'responderMove', createTouchEvent(...toPageXs));
};

test('playing advances the cursor at the chosen speed', async () => {
  const {harness} = await openFlightReview();
  await pressControl(/Replay speed/);
  await pressControl('Play replay');
  await harness.advanceTime(1700);
  expect(Math.round(getCursorTimeS())).toBe(4);
});

test('pausing holds the cursor', async () => {
  const {harness} = await openFlightReview();
  await pressControl('Play replay');
  await pressControl('Pause replay');
  const pausedTimeS = getCursorTimeS();
  await harness.advanceTime(1000);
  expect(pausedTimeS).toBeGreaterThan(0);
  expect(getCursorTimeS()).toBe(pausedTimeS);
});

test('the replay stops at the end and then starts over', async () => {
  const {harness, flight} = await openFlightReview();
  const slider = screen.getByLabelText('Replay position');
  fireEvent(slider, 'valueChange', flight.durationS * 1000 + 1000);
  await pressControl('Play replay');
  await harness.advanceTime(1500);
  await pressControl('Play replay');
  expect(getCursorTimeS()).toBeLessThan(1);
});

test('the slider turns the rocket to the recorded tilt', async () => {
  const {harness, flight} = await openFlightReview();
  const {samples} = await harness.waitForResult(
    harness.services.flights.reader.loadRecording(flight.id),
  );
  const sampleIndex = samples.timeMs.indexOf(6000);
  fireEvent(screen.getByLabelText('Replay position'), 'valueChange', 6000);
  await harness.advanceTime(100);
  const rocket = screen.getByTestId('tilt-rocket', {
    includeHiddenElements: true,
  });
  const [{rotate}] = getAnimatedStyle(rocket).transform;
  expect(samples.tiltDeg[sampleIndex]).toBeGreaterThan(samples.tiltDeg[0] + 3);
  expect(parseFloat(rotate)).toBeCloseTo(samples.tiltDeg[sampleIndex], 0);
});

test('dragging on the chart moves the cursor of the replay', async () => {
  await openFlightReview();
  dragOnChart([100], [300]);
  expect(getCursorTimeS()).toBeGreaterThan(10);
  expect(
    screen.getByText(`Tilt at ${getCursorTimeS().toFixed(1)} s`),
  ).toBeOnTheScreen();
});

test('a screen reader moves the cursor by a twentieth of the range', async () => {
  await openFlightReview();
  fireEvent(
    screen.getByRole('adjustable', {name: 'Chart cursor'}),
    'accessibilityAction',
    {nativeEvent: {actionName: 'increment'}},
  );
  expect(getCursorTimeS()).toBeCloseTo(getChartSpanS() / 20, 0);
});

test('moving the cursor does not draw the chart or the ground track again', async () => {
  await openFlightReview(addTrackerFlight);
  const getDrawnProps = () =>
    [LineChart, GridMap].map(type => screen.UNSAFE_getByType(type).props);
  const [chartProps, mapProps] = getDrawnProps();
  dragOnChart([100], [300]);
  expect(getDrawnProps()[0]).toBe(chartProps);
  expect(getDrawnProps()[1]).toBe(mapProps);
});

test('spreading two fingers to twice their distance halves the range', async () => {
  await openFlightReview();
  const fullSpanS = getChartSpanS();
  dragOnChart([250, 350], [200, 400]);
  expect(getChartSpanS()).toBeCloseTo(fullSpanS / 2, 0);
});

test('Zoom out undoes Zoom in', async () => {
  await openFlightReview();
  const fullSpanS = getChartSpanS();
  await pressControl('Zoom in');
  expect(getChartSpanS()).toBeCloseTo(fullSpanS / 3, 0);
  await pressControl('Zoom out');
  expect(getChartSpanS()).toBeCloseTo(fullSpanS, 0);
});

test('zooming draws samples that the overview left out', async () => {
  const {harness, flight} = await openFlightReview(app =>
    addShortFlight(app, {sampleRateHz: 100}),
  );
  await pressControl('Zoom in');
  await pressControl('Zoom in');
  await harness.advanceTime(300);
  const {series} = await harness.waitForResult(
    harness.services.flights.reader.loadOverview(flight.id),
  );
  const overviewPointCount = series.altitudeM.length / 9;
  expect(screen.UNSAFE_getByType(LineChart).props.data.length).toBeGreaterThan(
    3 * overviewPointCount,
  );
});
