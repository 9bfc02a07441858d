import type { CustomerTables } from './customers';
import type { DutyTables } from './duty';
import type { JobTables } from './jobs';
import type { MoneyTables } from './money';
import type { PeopleTables } from './people';

/** Times are ISO 8601 strings. `orgId` fills itself in, and no query needs to name it. */
export type Tables = PeopleTables & CustomerTables & JobTables & DutyTables & MoneyTables;
