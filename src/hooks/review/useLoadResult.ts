import {useEffect, useState} from 'react';
import {getUserMessage} from '../../utils/errors';

export type LoadResult<Value> =
  | {status: 'loading'}
  | {status: 'loaded'; value: Value}
  | {status: 'failed'; message: string};

const LOADING = {status: 'loading'} as const;

export const toLoadResult = <Value>(
  promise: Promise<Value>,
): Promise<LoadResult<Value>> =>
  promise.then(
    value => ({status: 'loaded', value}),
    (error: unknown) => ({
      status: 'failed',
      message: getUserMessage(error, 'The file of this flight cannot be read.'),
    }),
  );

/** Calls `load` whenever its identity changes, and ignores the result of an earlier one. */
export const useLoadResult = <Value>(
  load: () => Promise<Value>,
): LoadResult<Value> => {
  const [latest, setLatest] = useState<{
    load: typeof load;
    result: LoadResult<Value>;
  } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void toLoadResult(load()).then(result => {
      if (isCurrent) {
        setLatest({load, result});
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [load]);

  return latest?.load === load ? latest.result : LOADING;
};
