import {AppState} from 'react-native';
import type {AppLifecycle} from '../PlatformAdapters';

export const appLifecycle: AppLifecycle = {
  watchForeground: listener => {
    // iOS is `inactive` under a system prompt or Control Center, and keeps running.
    let isForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      if (isForeground !== (state !== 'background')) {
        isForeground = !isForeground;
        listener(isForeground);
      }
    });
    listener(isForeground);
    return () => subscription.remove();
  },
};
