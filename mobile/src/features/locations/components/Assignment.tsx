import type { LocationTask } from '@workforce/domain';
import { useState, type ReactElement } from 'react';
import { toFailure, useLoaded } from '../../../services/api';
import { useStaffQuery } from '../../../services/api/endpoints/staff.api';
import { useAssignTaskMutation } from '../../../services/api/endpoints/tasks.api';
import { ChoiceSheet, ErrorNotice, ListRow, RowGroup, roleNames } from '../../../shared';

/** For managers. */
export function Assignment({ task }: { task: LocationTask }): ReactElement {
  const staff = useLoaded(useStaffQuery());
  const [assign, { error, isLoading }] = useAssignTaskMutation();
  const [open, setOpen] = useState(false);
  const people = staff.data
    ?.filter(user => user.active)
    .map(user => ({ value: user.id, label: user.name, meta: roleNames[user.role] }));
  const now =
    task.status === 'skipped' ? 'Puts it back on the list' : (task.assigneeName ?? 'Anyone');
  return (
    <>
      <RowGroup>
        <ListRow
          icon="account-arrow-right-outline"
          title="Assign"
          meta={isLoading ? 'Saving…' : now}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <ErrorNotice error={error && toFailure(error)} />
      <ChoiceSheet<string | null>
        visible={open}
        title="Assign to"
        options={
          people && [{ value: null, label: 'Anyone', meta: 'Shown to all staff' }, ...people]
        }
        value={task.status === 'pending' ? task.assigneeId : undefined}
        loadError={staff.error}
        onRetry={staff.refresh}
        onChoose={({ value }) => assign({ id: task.id, assigneeId: value })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
