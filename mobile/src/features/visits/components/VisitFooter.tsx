import type { Visit } from '@workforce/domain';
import { type ReactElement, useState } from 'react';
import { ActionButton, AppText, ErrorNotice, Row, useAppNavigation } from '../../../shared';
import { useArrival } from '../hooks/useArrival';
import type { Ending } from '../hooks/useVisitEnd';
import type { VisitWork } from '../hooks/useVisitWork';
import { ArrivalSheet } from './ArrivalSheet';
import { EndVisitSheet } from './EndVisitSheet';

interface Props {
  visit: Visit;
  work: VisitWork;
}

/** The technician's next step. */
export function StepFooter({ visit, work }: Props): ReactElement {
  const arrival = useArrival(visit);
  const [ending, setEnding] = useState<Ending | null>(null);
  const next =
    visit.status === 'scheduled'
      ? { label: 'Start travel', onPress: work.startTravel }
      : visit.status === 'travelling'
        ? { label: 'Arrived', onPress: arrival.start }
        : { label: 'Complete visit', onPress: (): void => setEnding('completed') };
  return (
    <>
      <ErrorNotice error={work.failure} />
      <Row wrap>
        <ActionButton kind="outline" label="Fail visit" onPress={() => setEnding('failed')} />
        <ActionButton grow {...next} busy={work.busy} />
      </Row>
      <ArrivalSheet arrival={arrival} />
      {ending && <EndVisitSheet visit={visit} ending={ending} onClose={() => setEnding(null)} />}
    </>
  );
}

export function ResolveFooter({ visit, work }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <ErrorNotice error={work.failure} />
      <AppText variant="strong" aria-live="polite">
        {`Did this visit fix ticket #${visit.ticketNumber}?`}
      </AppText>
      <Row wrap>
        <ActionButton kind="outline" label="Not yet" onPress={navigation.goBack} />
        <ActionButton
          grow
          tone="success"
          label="Resolve ticket"
          busy={work.busy}
          onPress={work.resolveTicket}
        />
      </Row>
    </>
  );
}
