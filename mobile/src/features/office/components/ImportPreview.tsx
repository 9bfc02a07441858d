import type { ImportResult } from '@workforce/domain';
import type { ReactElement } from 'react';
import { Column, Notice, Section } from '../../../shared';
import { counted } from '../wording';
import { CustomerCard } from './CustomerCard';
import { ImportReport } from './ImportReport';

const SHOWN = 5;

export function ImportPreview({ result }: { result: ImportResult }): ReactElement {
  const { preview, balancesReplaced } = result;
  return (
    <>
      <Section title="What will happen">
        <ImportReport result={result} />
      </Section>
      {balancesReplaced > 0 && (
        <Notice
          tone="warning"
          title={`${counted(balancesReplaced, 'balance')} will be replaced`}
          message="Payments collected since the file was saved are not in it. To keep the balances that are here, set that column to Not imported."
        />
      )}
      {preview.length > 0 && (
        <Section title="First customers">
          <Column gap="sm">
            {preview.slice(0, SHOWN).map(customer => (
              <CustomerCard key={customer.accountNo} customer={customer} />
            ))}
          </Column>
        </Section>
      )}
    </>
  );
}
