import { MAX_NETWORK_REPORTS, networkReportSchema } from '@workforce/domain';
import type { Account, NetworkReport } from '@workforce/domain';
import { newId } from '../device/ids';
import { accountStorage } from '../storage';
import type { LanFindings } from './scanLan';

const PREFIX = 'networkReport/';

/** Newest first. */
export async function listReports(account: Account): Promise<NetworkReport[]> {
  const stored = await accountStorage(account, 'kept').getAll(PREFIX, networkReportSchema);
  return Object.values(stored).sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export function readReport(account: Account, id: string): Promise<NetworkReport | null> {
  return accountStorage(account, 'kept').get(PREFIX + id, networkReportSchema);
}

export function newReport(findings: LanFindings): NetworkReport {
  return { id: newId(), createdAt: new Date().toISOString(), ...findings };
}

/** Saving a report twice keeps one copy. Past the limit, the oldest of the others make room. */
export async function saveReport(account: Account, report: NetworkReport): Promise<void> {
  const storage = accountStorage(account, 'kept');
  await storage.set(PREFIX + report.id, report);
  const others = (await listReports(account)).filter(({ id }) => id !== report.id);
  await storage.removeMany(others.slice(MAX_NETWORK_REPORTS - 1).map(({ id }) => PREFIX + id));
}
