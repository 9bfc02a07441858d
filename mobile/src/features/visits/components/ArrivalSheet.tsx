import { ARRIVAL_RADIUS_M } from '@workforce/domain';
import type { ReactElement } from 'react';
import { ActionButton, ErrorNotice, Notice, Row, Sheet, TextBox } from '../../../shared';
import { FixProgress, distanceText } from '../../../shared/location';
import type { Arrival } from '../hooks/useArrival';

function Override({ arrival }: { arrival: Arrival }): ReactElement {
  const distanceM = arrival.doubt?.distanceM ?? null;
  return (
    <>
      <Notice
        tone="warning"
        icon="map-marker-alert-outline"
        title={
          distanceM === null
            ? 'Your position is not known'
            : `You are ${distanceText(distanceM)} from the customer`
        }
        message={`An arrival should be within ${ARRIVAL_RADIUS_M} m of their saved location. If you are at the job, say why. Your manager will see it.`}
      />
      <TextBox
        multiline
        label="Note for your manager"
        placeholder="For example: the saved location is wrong"
        value={arrival.note}
        onChangeText={arrival.setNote}
        error={arrival.noteError}
      />
    </>
  );
}

export function ArrivalSheet({ arrival }: { arrival: Arrival }): ReactElement {
  const { fix, doubt, busy } = arrival;
  const stopped = !fix.waiting && !busy;
  return (
    <Sheet
      visible={arrival.open}
      title="Record your arrival"
      onClose={arrival.close}
      footer={
        doubt && (
          <Row wrap>
            <ActionButton grow kind="outline" label="Check again" onPress={arrival.start} />
            <ActionButton grow label="Arrive anyway" busy={busy} onPress={arrival.override} />
          </Row>
        )
      }
    >
      <ErrorNotice error={arrival.failure} />
      {doubt ? <Override arrival={arrival} /> : <FixProgress fix={fix} onRetry={arrival.start} />}
      {!doubt && stopped && fix.state.phase === 'idle' && (
        <ActionButton kind="outline" icon="refresh" label="Try again" onPress={arrival.start} />
      )}
      {!doubt && stopped && (
        <ActionButton
          kind="plain"
          label={fix.state.best ? 'Use this rough position' : 'Go on without a position'}
          onPress={arrival.settle}
        />
      )}
    </Sheet>
  );
}
