import type { BoardEntry } from '@workforce/domain';
import type { ReactElement } from 'react';
import { ListRow, RowGroup, Sheet, useAppNavigation, useOrgTime } from '../../../shared';
import { PlaceMap } from '../../../shared/location';

interface Props {
  entry: BoardEntry;
  onClose: () => void;
}

/** Where one person is, and what a manager can do about their duty. */
export function PersonSheet({ entry, onClose }: Props): ReactElement {
  const { userId, name, session, lastPosition, visit } = entry;
  const { navigate } = useAppNavigation();
  const { dayAndTime } = useOrgTime();
  const open = session?.status === 'open';
  const then = (go: () => void) => (): void => {
    onClose();
    go();
  };

  return (
    <Sheet visible title={name} onClose={onClose}>
      {lastPosition && (
        <PlaceMap
          height={160}
          pins={[{ ...lastPosition, id: userId, label: dayAndTime(lastPosition.at) }]}
          circle={session?.geofence ?? undefined}
        />
      )}
      <RowGroup>
        {session && (
          <ListRow
            icon="map-marker-path"
            title={open ? 'Session and trail' : 'Last session'}
            onPress={then(() => navigate('DutySession', { sessionId: session.id }))}
          />
        )}
        {visit && (
          <ListRow
            icon="calendar-check-outline"
            title="Current visit"
            meta={visit.customerName}
            onPress={then(() => navigate('VisitDetail', { visitId: visit.id }))}
          />
        )}
        <ListRow
          icon="history"
          title="Duty history"
          onPress={then(() => navigate('DutyHistory', { userId, name }))}
        />
        {session && (
          <ListRow
            icon="pencil-outline"
            title={open ? 'Correct or end' : 'Correct last session'}
            onPress={then(() => navigate('DutyCorrection', { sessionId: session.id }))}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
