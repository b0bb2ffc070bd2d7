import {act, renderHook} from '@testing-library/react-native';
import {useAsyncAction} from './useAsyncAction';

test('a second call is ignored until the first has finished', async () => {
  let finishAction = () => undefined;
  const action = jest.fn(
    () =>
      new Promise(resolve => {
        finishAction = resolve;
      }),
  );
  const {result} = renderHook(() => useAsyncAction(action, 'Failed'));

  act(() => {
    result.current.run();
    result.current.run();
  });
  expect(action).toHaveBeenCalledTimes(1);
  expect(result.current.isBusy).toBe(true);

  await act(async () => finishAction());
  expect(result.current.isBusy).toBe(false);
});
