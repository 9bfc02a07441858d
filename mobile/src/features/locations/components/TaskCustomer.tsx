import type { LocationTask } from '@workforce/domain';
import type { ReactElement } from 'react';
import { callPhone } from '../../../services/device/links';
import type { Shown } from '../../../services/records';
import {
  ActionButton,
  AppText,
  Column,
  Icon,
  Panel,
  Row,
  StatusChip,
  useFeedback,
} from '../../../shared';
import { WaitingMark } from '../../sync';

export function TaskCustomer({ task }: { task: Shown<LocationTask> }): ReactElement {
  const { toast } = useFeedback();
  const { name, accountNo, addressText, phone } = task.customer;

  async function call(): Promise<void> {
    if (!(await callPhone(phone))) {
      toast('This device cannot make calls.');
    }
  }

  return (
    <Panel>
      <Row wrap>
        <StatusChip status={task.status} />
        {task.waiting && <WaitingMark />}
      </Row>
      <Column gap="xs">
        <AppText variant="title" selectable>
          {name}
        </AppText>
        <AppText variant="meta">{`Account ${accountNo}`}</AppText>
      </Column>
      <Row>
        <Icon name="home-outline" />
        <Column grow>
          <AppText tone={addressText ? 'ink' : 'muted'} selectable>
            {addressText || 'No address on record'}
          </AppText>
        </Column>
      </Row>
      {phone !== '' && (
        <ActionButton kind="outline" icon="phone-outline" label={`Call ${phone}`} onPress={call} />
      )}
    </Panel>
  );
}
