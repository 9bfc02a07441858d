import type { ReactElement } from 'react';
import {
  ActionButton,
  EmptyView,
  Fact,
  Loaded,
  Notice,
  Screen,
  useOrgTime,
  useRouteParams,
} from '../../../shared';
import { DeviceList } from '../components/DeviceList';
import { NetworkPanel } from '../components/NetworkPanel';
import { useReport, useShareReport } from '../hooks/useReports';

export function WifiReportScreen(): ReactElement {
  const { reportId } = useRouteParams<'WifiReport'>();
  const { dayAndTime } = useOrgTime();
  const { data, error, reload } = useReport(reportId);
  const share = useShareReport();

  return (
    <Screen
      footer={
        data && (
          <>
            {share.failed && <Notice tone="danger" message="Sharing did not open. Try again." />}
            <ActionButton label="Share" icon="share-variant" onPress={() => share.perform(data)} />
          </>
        )
      }
    >
      <Loaded data={data} error={error} onRetry={reload}>
        {report =>
          report ? (
            <>
              <NetworkPanel network={report} meta={dayAndTime(report.createdAt)}>
                <Fact label="Scanned" value={`${report.scanned.first} to ${report.scanned.last}`} />
              </NetworkPanel>
              <DeviceList devices={report.devices} gateway={report.gateway} complete />
            </>
          ) : (
            <EmptyView
              icon="file-question-outline"
              title="Report not found"
              hint="A report stays on the phone that made it."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
