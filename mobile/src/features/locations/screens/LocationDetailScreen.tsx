import { type LocationTask, isManager } from '@workforce/domain';
import { useState, type ReactElement } from 'react';
import { useTask } from '../../../services/records';
import { useAccount } from '../../../services/state';
import {
  ActionButton,
  ErrorNotice,
  ListRow,
  Loaded,
  Row,
  RowGroup,
  Screen,
  useRouteParams,
} from '../../../shared';
import { FixProgress } from '../../../shared/location';
import { DataAgeLine, RejectedNotice } from '../../sync';
import { Assignment } from '../components/Assignment';
import { PinPlacer } from '../components/PinPlacer';
import { SkipPrompt } from '../components/SkipPrompt';
import { TaskCustomer } from '../components/TaskCustomer';
import { TaskOutcome } from '../components/TaskOutcome';
import { type Pin, usePin } from '../hooks/usePin';
import { type TaskWork, useTaskWork } from '../hooks/useTaskWork';

interface FooterProps {
  task: LocationTask;
  work: TaskWork;
  pin: Pin;
}

function CaptureControls({ task, work, pin }: FooterProps): ReactElement {
  const captureHere = (): Promise<void> => work.captureHere(task);

  async function savePin(): Promise<void> {
    const point = pin.take();
    if (point && (await work.savePin(task, point))) {
      pin.end();
    }
  }

  return (
    <>
      <ErrorNotice error={work.error} />
      {pin.placing ? (
        <Row wrap>
          <ActionButton grow kind="outline" label="Cancel" onPress={pin.end} />
          <ActionButton grow label="Save pin" onPress={savePin} />
        </Row>
      ) : (
        <ActionButton
          icon="crosshairs-gps"
          label="Capture here"
          busy={work.fix.waiting}
          onPress={captureHere}
        />
      )}
    </>
  );
}

export function LocationDetailScreen(): ReactElement {
  const { taskId } = useRouteParams<'LocationDetail'>();
  const { user } = useAccount();
  const loaded = useTask(taskId);
  const work = useTaskWork();
  const pin = usePin();
  const [skipping, setSkipping] = useState(false);
  const open = loaded.data?.status === 'captured' ? undefined : loaded.data;
  const placing = open && pin.placing;

  function placePin(): void {
    const near = work.fix.state.best;
    work.fix.cancel();
    pin.begin(near);
  }

  return (
    <Screen
      onRefresh={placing ? undefined : loaded.refresh}
      footer={open && <CaptureControls task={open} work={work} pin={pin} />}
    >
      <DataAgeLine of={loaded} />
      <RejectedNotice recordId={taskId} />
      {open && <FixProgress fix={work.fix} onRetry={() => work.captureHere(open)} />}
      {placing && <PinPlacer pin={pin} />}
      <Loaded data={loaded.data} error={loaded.error} onRetry={loaded.refresh}>
        {task => (
          <>
            <TaskCustomer task={task} />
            <TaskOutcome task={task} />
          </>
        )}
      </Loaded>
      {open && !placing && (
        <>
          <RowGroup>
            <ListRow
              icon="map-marker-plus-outline"
              title="Place a pin"
              meta="When GPS is poor, or you are not there"
              onPress={placePin}
            />
            {open.status === 'pending' && (
              <ListRow
                icon="debug-step-over"
                title="Skip for now"
                onPress={() => setSkipping(true)}
              />
            )}
          </RowGroup>
          {isManager(user.role) && <Assignment task={open} />}
          <SkipPrompt
            visible={skipping}
            error={work.error}
            onSkip={async reason => setSkipping(!(await work.skip(open, reason)))}
            onClose={() => setSkipping(false)}
          />
        </>
      )}
    </Screen>
  );
}
