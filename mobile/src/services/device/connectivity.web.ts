import type { Connectivity, Unsubscribe } from './types';

export const connectivity: Connectivity = {
  isOnline: async (): Promise<boolean> => navigator.onLine,

  onChange(listener: (online: boolean) => void): Unsubscribe {
    const report = (): void => listener(navigator.onLine);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    // The phone's library also starts with the present state.
    report();
    return () => {
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
    };
  },
};
