import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView, View} from 'react-native';
import {SPACING} from '../theme';
import {FormScrollView} from './FormScrollView';
import {TextField} from './TextField';

const FIELD_TOP = 400;
const FIELD_HEIGHT = 100;

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

const getField = () => screen.getByLabelText('Delay');
const getScrollView = () => screen.UNSAFE_getByType(ScrollView);
const resizeViewport = (height: number) =>
  fireEvent(getScrollView(), 'layout', {nativeEvent: {layout: {height}}});

beforeEach(() => {
  jest.useFakeTimers();
  scrollTo.mockClear();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_ancestor, onSuccess) =>
      onSuccess(0, FIELD_TOP, 300, FIELD_HEIGHT),
    );
  render(
    <FormScrollView contentStyle={null}>
      <TextField label="Delay" />
    </FormScrollView>,
  );
  resizeViewport(700);
  fireEvent(getField(), 'focus');
});
afterEach(() => jest.useRealTimers());

test('scrolls the focused field above the keyboard', () => {
  resizeViewport(300);

  expect(scrollTo.mock.calls).toEqual([
    [{y: FIELD_TOP + FIELD_HEIGHT + SPACING.xs - 300}],
  ]);
});

test('does not scroll while the focused field stays in view', () => {
  fireEvent.scroll(getScrollView(), {nativeEvent: {contentOffset: {y: 350}}});

  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('does not scroll to a field that has lost focus', () => {
  fireEvent(getField(), 'blur');

  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});
