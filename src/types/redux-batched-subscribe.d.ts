declare module 'redux-batched-subscribe' {
  import type {StoreEnhancer} from '@reduxjs/toolkit';

  export function batchedSubscribe(
    batch: (notify: () => void) => void,
  ): StoreEnhancer;
}
