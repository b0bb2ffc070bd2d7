import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {ComponentProps} from 'react';
import {BackHandler} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {AppText} from './AppText';
import {ConfirmDialog} from './ConfirmDialog';
import {DialogHost} from './DialogHost';

type DialogProps = Partial<ComponentProps<typeof ConfirmDialog>>;

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef<{Next: undefined}>();

const DialogApp = (dialogProps: DialogProps) => (
  <PaperProvider>
    <DialogHost>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="First">
            {() => (
              <>
                <AppText>Screen content</AppText>
                <ConfirmDialog
                  isVisible
                  title="Arm?"
                  confirmLabel="Arm"
                  onCancel={jest.fn()}
                  {...dialogProps}
                />
              </>
            )}
          </Stack.Screen>
          <Stack.Screen name="Next">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </DialogHost>
  </PaperProvider>
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('an open dialog hides the screen from screen readers', () => {
  render(<DialogApp />);

  expect(screen.queryByText('Screen content')).toBeNull();
});

test('closing a dialog shows the screen to screen readers again', () => {
  render(<DialogApp />);

  screen.rerender(<DialogApp isVisible={false} />);

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});

test('a dialog is not shown over another screen', () => {
  render(<DialogApp />);

  act(() => navigationRef.navigate('Next'));

  expect(screen.queryByText('Arm?', {includeHiddenElements: true})).toBeNull();
});

test('a dialog returns with its screen', () => {
  render(<DialogApp />);
  act(() => navigationRef.navigate('Next'));

  act(() => navigationRef.goBack());

  expect(screen.getByText('Arm?')).toBeOnTheScreen();
});

test('the back button cancels a dialog', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onCancel = jest.fn();
  render(<DialogApp isVisible={false} />);
  screen.rerender(<DialogApp onCancel={onCancel} />);

  // Android calls the newest listener first.
  addListener.mock.lastCall?.[1]({type: 'hardwareBackPress', timeStamp: 0});

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('a destructive dialog ignores the second half of a double tap', () => {
  const onConfirm = jest.fn();
  render(<DialogApp isDestructive onConfirm={onConfirm} />);

  fireEvent.press(screen.getByRole('button', {name: 'Arm'}));
  expect(onConfirm).not.toHaveBeenCalled();

  act(() => jest.advanceTimersByTime(300));
  fireEvent.press(screen.getByRole('button', {name: 'Arm'}));
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
