import { type Visit, isVisitUnfinished } from '@workforce/domain';
import type { ReactElement } from 'react';
import { AppText, CheckRow, RowGroup, Section } from '../../../shared';
import type { VisitWork } from '../hooks/useVisitWork';

interface Props {
  visit: Visit;
  work: VisitWork;
}

export function VisitChecklist({ visit, work }: Props): ReactElement | null {
  const { checklist } = visit;
  if (checklist.length === 0) return null;
  const live = work.own && visit.status === 'on_site';
  const progress =
    work.own && !live && isVisitUnfinished(visit)
      ? 'Opens when you arrive'
      : `${checklist.filter(step => step.done).length} of ${checklist.length} done`;
  return (
    <Section title="Checklist" action={<AppText variant="meta">{progress}</AppText>}>
      <RowGroup>
        {checklist.map(({ label, done }, index) => (
          <CheckRow
            inset
            key={index}
            label={label}
            value={done}
            disabled={!live}
            onChange={value => work.tick(index, value)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
