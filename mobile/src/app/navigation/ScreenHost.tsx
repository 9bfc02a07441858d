import { useMemo, type ReactElement } from 'react';
import { ScreenPlaceContext, useAppNavigation, type ScreenEntry } from '../../shared';
import { CrashBoundary } from './CrashBoundary';
import { ScreenStore } from './ScreenStore';

interface Props {
  entry: ScreenEntry;
  aboveTabs: boolean;
}

/** Tells a screen where it stands, and keeps its failure from taking the app down. */
export function ScreenHost({ entry, aboveTabs }: Props): ReactElement {
  const navigation = useAppNavigation();
  const place = useMemo(
    () => ({
      title: entry.title,
      aboveTabs,
      goBack: aboveTabs ? undefined : () => navigation.goBack(),
    }),
    [entry, aboveTabs, navigation],
  );
  return (
    <ScreenPlaceContext value={place}>
      <CrashBoundary>
        <ScreenStore>
          <entry.component />
        </ScreenStore>
      </CrashBoundary>
    </ScreenPlaceContext>
  );
}
