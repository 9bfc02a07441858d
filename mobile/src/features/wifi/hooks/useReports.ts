import { useFocusEffect } from '@react-navigation/native';
import { networkReportText } from '@workforce/domain';
import type { NetworkReport } from '@workforce/domain';
import { useCallback, useState } from 'react';
import { shareText } from '../../../services/device/share';
import { listReports, readReport, saveReport } from '../../../services/lan/savedReports';
import { useAccount } from '../../../services/session';
import { useAppNavigation, useFeedback, useOrgTime } from '../../../shared';

interface Stored<Data> {
  data: Data | undefined;
  error: unknown;
  reload: () => void;
}

function useStored<Data>(read: () => Promise<Data>): Stored<Data> {
  const [result, setResult] = useState<{ data?: Data; error?: unknown }>({});
  const reload = useCallback((): void => {
    read().then(
      data => setResult({ data }),
      error => setResult({ error }),
    );
  }, [read]);
  useFocusEffect(reload);
  return { data: result.data, error: result.error, reload };
}

export function useReports(): Stored<NetworkReport[]> {
  const account = useAccount();
  return useStored(useCallback(() => listReports(account), [account]));
}

export function useReport(id: string): Stored<NetworkReport | null> {
  const account = useAccount();
  return useStored(useCallback(() => readReport(account, id), [account, id]));
}

interface ReportAction {
  perform: (report: NetworkReport) => Promise<void>;
  failed: boolean;
}

function useReportAction(action: (report: NetworkReport) => Promise<void>): ReportAction {
  const [failed, setFailed] = useState(false);
  return {
    failed,
    perform: report =>
      action(report).then(
        () => setFailed(false),
        () => setFailed(true),
      ),
  };
}

export function useCreateReport(): ReportAction {
  const account = useAccount();
  const navigation = useAppNavigation();
  return useReportAction(async report => {
    await saveReport(account, report);
    navigation.navigate('WifiReport', { reportId: report.id });
  });
}

export function useShareReport(): ReportAction {
  const { date, time } = useOrgTime();
  const { toast } = useFeedback();
  return useReportAction(async report => {
    const text = networkReportText(report, `${date(report.createdAt)}, ${time(report.createdAt)}`);
    if ((await shareText({ title: 'Wi-Fi network report', text })) === 'copied') {
      toast('Copied');
    }
  });
}
