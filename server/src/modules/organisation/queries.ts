import type { Organisation, OrganisationChanges } from '@workforce/domain';
import { sql } from 'kysely';
import type { Tx } from '../../db';

export function readOrganisation(tx: Tx): Promise<Organisation> {
  return tx
    .selectFrom('organisations')
    .select([
      'orgId as id',
      'name',
      'currency',
      'currencyDecimals',
      'timeZone',
      'country',
      'autoStopHours',
      'geofence',
      'pauseFenceDuringVisits',
      'pingRetentionDays',
      'visitChecklist',
      'samplePosition',
    ])
    .executeTakeFirstOrThrow();
}

export async function changeOrganisation(tx: Tx, changes: OrganisationChanges): Promise<void> {
  const { geofence, visitChecklist, name, ...plain } = changes;
  await tx
    .updateTable('organisations')
    .set({
      ...plain,
      name: name ?? sql.ref<string>('name'),
      geofence: geofence && JSON.stringify(geofence),
      visitChecklist: visitChecklist && JSON.stringify(visitChecklist),
    })
    .execute();
}
