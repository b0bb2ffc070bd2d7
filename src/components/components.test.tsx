import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {formatHeight} from '../domain/format';
import {AppText} from './AppText';
import {ErrorBoundary} from './ErrorBoundary';
import {StatusPill} from './StatusPill';
import {getBalancedColumnCount} from './useColumnWidth';
import {ValueTile} from './ValueTile';

afterEach(() => jest.restoreAllMocks());

test('an old value shows its age', () => {
  const quantity = formatHeight(412, 'metric');
  render(<ValueTile label="Height" quantity={quantity} ageMs={240_000} />);
  expect(screen.getByText('4 min ago')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Height, 412 m, 4 minutes ago'),
  ).toBeOnTheScreen();
});

test('a status is announced when it changes, and not when it first appears', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  render(<StatusPill tone="good" icon="check" label="Armed" />);
  screen.rerender(<StatusPill tone="unknown" icon="help" label="Unknown" />);
  expect(announce.mock.calls).toEqual([['Unknown']]);
});

test.each([
  [4, 340, 4],
  [4, 270, 2],
  [5, 340, 3],
  [3, 50, 1],
])('%d tiles in a width of %d take %d columns', (count, width, expected) => {
  expect(getBalancedColumnCount(count, width, 82)).toBe(expected);
});

test('a screen that throws is replaced until Try again renders it', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  const UnstableScreen = () => {
    if (shouldThrow) {
      throw new Error('Render failure');
    }
    return <AppText>Recovered</AppText>;
  };
  const Stack = createNativeStackNavigator();
  render(
    <NavigationContainer>
      <Stack.Navigator
        screenLayout={({children}) => (
          <ErrorBoundary>{children}</ErrorBoundary>
        )}>
        <Stack.Screen name="Unstable" component={UnstableScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
