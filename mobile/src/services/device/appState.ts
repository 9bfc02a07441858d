import { AppState } from 'react-native';
import type { Unsubscribe } from './types';

export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function onForeground(listener: () => unknown): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
