import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';
import { useAppNavigation, type AppNavigation } from '../../shared';

type Store = ReturnType<typeof useStore>;

const CATCH_UP_MS = 1000;

function patientStore(store: Store, navigation: AppNavigation): Store {
  return {
    ...store,
    subscribe(listener) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function tell(): void {
        clearTimeout(timer);
        timer = undefined;
        listener();
      }
      const stops = [
        store.subscribe(() => {
          if (navigation.isFocused()) tell();
          else timer ??= setTimeout(tell, CATCH_UP_MS);
        }),
        navigation.addListener('focus', tell),
        () => clearTimeout(timer),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}

/**
 * Covered screens stay mounted, and would all redraw before a tap on the one in front could show.
 * They hear of changes a moment later, or as they come to the front. What they read is never old.
 */
export function ScreenStore({ children }: { children: ReactNode }): ReactElement {
  const store = useStore();
  const navigation = useAppNavigation();
  const patient = useMemo(() => patientStore(store, navigation), [store, navigation]);
  return <Provider store={patient}>{children}</Provider>;
}
