import type { ReactElement } from 'react';
import { NO_NETWORK } from '../../../services/api';
import { ActionButton, Notice, PagedList, Screen } from '../../../shared';
import { QueueEntryCard } from '../components/QueueEntryCard';
import { useSyncQueue } from '../hooks/useSyncQueue';
import { counted } from '../wording';

export function SyncQueueScreen(): ReactElement {
  const queue = useSyncQueue();
  const { waiting, pings, unreadable, sending, problem } = queue.summary;
  const offline = problem?.code === NO_NETWORK;
  const notices = (
    <>
      {problem && (
        <Notice
          tone="info"
          icon={offline ? 'cloud-off-outline' : 'cloud-alert-outline'}
          title={offline ? 'No connection' : problem.message}
          message="Your work is saved on this phone and will be sent by itself."
        />
      )}
      {unreadable > 0 && (
        <Notice
          tone="danger"
          title={`${counted(unreadable, 'saved item')} cannot be read`}
          message="Update the app. If this stays, check your recent work with your manager."
        />
      )}
    </>
  );
  return (
    <Screen
      scroll={false}
      footer={
        waiting + pings > 0 && (
          <ActionButton
            icon="cloud-upload-outline"
            label="Send now"
            busy={sending}
            onPress={queue.sendNow}
          />
        )
      }
    >
      <PagedList
        items={queue.entries}
        keyOf={entry => entry.key}
        renderItem={entry => <QueueEntryCard entry={entry} actions={queue} />}
        header={problem || unreadable > 0 ? notices : null}
        empty={{
          icon: 'cloud-check-outline',
          title: 'Nothing is waiting',
          hint: 'Work that you do with no signal waits here until it can be sent.',
        }}
      />
    </Screen>
  );
}
