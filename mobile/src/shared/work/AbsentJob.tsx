import type { ReactElement } from 'react';
import type { Freshness } from '../../services/api';
import { Screen } from '../components/Screen';
import { Skeleton } from '../feedback/Skeleton';
import { EmptyView, ErrorView } from '../feedback/states';

interface Props {
  noun: 'ticket' | 'visit';
  of: Pick<Freshness, 'error' | 'refresh'> & { data?: { withdrawn?: true } };
}

/** Stands in for a job's screen while there is no job to show. */
export function AbsentJob({ noun, of: { data, error, refresh } }: Props): ReactElement {
  const gone = data?.withdrawn || error?.status === 404 || error?.status === 400;
  return (
    <Screen>
      {gone ? (
        <EmptyView
          icon="account-switch-outline"
          title={`This ${noun} is not available`}
          hint="It may have been given to someone else. Ask your manager if you still need it."
        />
      ) : error ? (
        <ErrorView error={error} onRetry={refresh} />
      ) : (
        <Skeleton rows={3} />
      )}
    </Screen>
  );
}
