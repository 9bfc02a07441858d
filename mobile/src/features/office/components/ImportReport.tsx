import type { ImportResult } from '@workforce/domain';
import { type ReactElement, useState } from 'react';
import { ActionButton, AppText, Column, CountTiles, Panel, Section } from '../../../shared';
import { countText } from '../wording';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 100;

/** The counts of a preview or of a finished import, and the rows that need a look. */
export function ImportReport({ result }: { result: ImportResult }): ReactElement {
  const { created, updated, unchanged, skipped, problems } = result;
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <>
      <CountTiles
        counts={[
          { label: 'New', value: countText(created), tone: 'success' },
          { label: 'Changed', value: countText(updated - unchanged), tone: 'info' },
          { label: 'Skipped', value: countText(skipped), tone: skipped > 0 ? 'danger' : 'neutral' },
        ]}
      />
      {unchanged > 0 && <AppText variant="meta">{countText(unchanged)} already up to date</AppText>}
      {problems.length > 0 && (
        <Section title="Needs a look">
          <Panel>
            {problems.slice(0, shown).map(({ row, message }, place) => (
              <Column key={place} gap="xs">
                <AppText variant="label" tone="warning">
                  Row {row}
                </AppText>
                <AppText selectable>{message}</AppText>
              </Column>
            ))}
            {shown < problems.length && (
              <ActionButton
                kind="plain"
                label="Show more"
                onPress={() => setShown(shown + MORE_SHOWN)}
              />
            )}
            {shown >= problems.length && skipped > problems.length && (
              <AppText variant="meta">Correct these and import again to see the rest.</AppText>
            )}
          </Panel>
        </Section>
      )}
    </>
  );
}
