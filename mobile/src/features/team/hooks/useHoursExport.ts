import { type HoursQuery, hoursQuerySchema } from '@workforce/domain';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import type { Failure } from '../../../services/api';
import { fetchHoursCsv } from '../../../services/api/endpoints/team.api';
import { exportFile } from '../../../services/device/exportFile';
import { type OrgTime, useFeedback, useOrgTime, useZodForm } from '../../../shared';
import { useAttempt } from '../../../shared/work';

type Days = Pick<HoursQuery, 'from' | 'to'>;

function presetsAt({ at }: OrgTime, now: number): Record<string, Days> {
  const days = (from: ReturnType<OrgTime['at']>, to: ReturnType<OrgTime['at']>): Days => ({
    from: from.format('YYYY-MM-DD'),
    to: to.format('YYYY-MM-DD'),
  });
  const lastMonth = at(now).subtract(1, 'month');
  return {
    'This month': days(at(now).startOf('month'), at(now)),
    'Last month': days(lastMonth.clone().startOf('month'), lastMonth.endOf('month')),
    'Last 7 days': days(at(now).subtract(6, 'days'), at(now)),
  };
}

interface HoursExport {
  form: UseFormReturn<z.input<typeof hoursQuerySchema>, unknown, HoursQuery>;
  presets: string[];
  preset: string | undefined;
  choosePreset(name: string | undefined): void;
  busy: boolean;
  failure: Failure | null;
  start(): Promise<unknown>;
}

export function useHoursExport(): HoursExport {
  const presets = presetsAt(useOrgTime(), Date.now());
  const form = useZodForm(hoursQuerySchema, { ...presets['This month'], per: 'person' });
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  const { busy, failure, run } = useAttempt();
  const { toast } = useFeedback();

  async function deliver(query: HoursQuery): Promise<void> {
    const name = `hours-per-${query.per}-${query.from}-to-${query.to}.csv`;
    const text = await fetchHoursCsv(query);
    if ((await exportFile({ name, type: 'text/csv', text })) === 'saved') {
      toast('Saved to your downloads');
    }
  }

  return {
    form,
    presets: Object.keys(presets),
    preset: Object.entries(presets).find(([, days]) => days.from === from && days.to === to)?.[0],
    choosePreset: name => form.reset({ ...form.getValues(), ...presets[name ?? ''] }),
    busy,
    failure,
    start: form.handleSubmit(query => run(() => deliver(query))),
  };
}
