import {AppState} from 'react-native';
import type {AppLifecycle} from './device-services';

export const appLifecycle: AppLifecycle = {
  onForegroundChange(listener) {
    let wasInForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      // iOS is "inactive" behind a system prompt or Control Centre, and keeps running.
      const isInForeground = state !== 'background';
      if (isInForeground !== wasInForeground) {
        wasInForeground = isInForeground;
        listener(isInForeground);
      }
    });
    return () => subscription.remove();
  },
};
