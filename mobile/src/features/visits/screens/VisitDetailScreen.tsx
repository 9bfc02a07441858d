import { type Visit, isVisitUnfinished } from '@workforce/domain';
import type { ReactElement } from 'react';
import type { Freshness } from '../../../services/api';
import { type Shown, useVisit } from '../../../services/records';
import {
  ActionButton,
  ErrorNotice,
  ListRow,
  RowGroup,
  Screen,
  useAppNavigation,
  useRouteParams,
} from '../../../shared';
import { AbsentJob, CustomerPanel } from '../../../shared/work';
import { DataAgeLine, RejectedNotice } from '../../sync';
import { VisitChecklist } from '../components/VisitChecklist';
import { ResolveFooter, StepFooter } from '../components/VisitFooter';
import { VisitHistory } from '../components/VisitHistory';
import { VisitSummary } from '../components/VisitSummary';
import { useVisitWork } from '../hooks/useVisitWork';

interface Props {
  visit: Shown<Visit>;
  freshness: Freshness;
}

function OpenedVisit({ visit, freshness }: Props): ReactElement {
  const navigation = useAppNavigation();
  const work = useVisitWork(visit);
  const { ticketId, customerId } = visit;
  const working = work.own && isVisitUnfinished(visit);
  const checklist = <VisitChecklist visit={visit} work={work} />;
  const history = <VisitHistory visit={visit} audit={work.manages} />;
  const onSite = working && visit.status === 'on_site';

  return (
    <Screen
      onRefresh={freshness.refresh}
      actions={
        work.mayChange && (
          <ActionButton
            kind="plain"
            icon="pencil-outline"
            label="Edit"
            onPress={() => navigation.navigate('VisitEdit', { visitId: visit.id })}
          />
        )
      }
      footer={
        working ? (
          <StepFooter visit={visit} work={work} />
        ) : (
          work.offersResolve && <ResolveFooter visit={visit} work={work} />
        )
      }
    >
      <DataAgeLine of={freshness} />
      <RejectedNotice recordId={visit.id} />
      <VisitSummary visit={visit} own={work.own} />
      {onSite && checklist}
      <CustomerPanel customer={visit.customer} />
      {ticketId && (
        <RowGroup>
          <ListRow
            icon="ticket-outline"
            title={`Ticket #${visit.ticketNumber}`}
            meta={work.ticket?.subject}
            onPress={() => navigation.navigate('TicketDetail', { ticketId })}
          />
        </RowGroup>
      )}
      {!working && history}
      {!onSite && checklist}
      {working && history}
      {work.mayChange && (
        <>
          {!working && <ErrorNotice error={work.failure} />}
          <ActionButton kind="tinted" tone="danger" label="Cancel visit" onPress={work.cancel} />
        </>
      )}
      {work.manages && visit.status === 'failed' && (
        <ActionButton
          icon="calendar-plus"
          label="Schedule another visit"
          onPress={() => navigation.navigate('VisitEdit', ticketId ? { ticketId } : { customerId })}
        />
      )}
    </Screen>
  );
}

export function VisitDetailScreen(): ReactElement {
  const { visitId } = useRouteParams<'VisitDetail'>();
  const loaded = useVisit(visitId);
  return loaded.data && !loaded.data.withdrawn ? (
    <OpenedVisit key={visitId} visit={loaded.data} freshness={loaded} />
  ) : (
    <AbsentJob noun="visit" of={loaded} />
  );
}
