import { describeDeviceCount, MAX_NETWORK_REPORTS } from '@workforce/domain';
import type { ReactElement } from 'react';
import {
  AppText,
  Icon,
  PagedList,
  RecordCard,
  Screen,
  useAppNavigation,
  useOrgTime,
} from '../../../shared';
import { networkTitle } from '../components/NetworkPanel';
import { useReports } from '../hooks/useReports';

export function WifiReportsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { dayAndTime } = useOrgTime();
  const { data, error, reload } = useReports();

  return (
    <Screen scroll={false}>
      <PagedList
        items={data}
        error={error}
        onRefresh={reload}
        keyOf={report => report.id}
        header={
          data?.length ? (
            <AppText variant="meta">{`This phone keeps your latest ${MAX_NETWORK_REPORTS} reports.`}</AppText>
          ) : null
        }
        empty={{
          icon: 'file-document-outline',
          title: 'No reports yet',
          hint: 'Scan a Wi-Fi network, then create a report.',
          action: {
            label: 'Open Wi-Fi scan',
            onPress: () => navigation.navigate('WifiScan', undefined, { pop: true }),
          },
        }}
        renderItem={report => (
          <RecordCard
            icon="wifi"
            title={networkTitle(report.ssid)}
            meta={`${dayAndTime(report.createdAt)} · ${describeDeviceCount(report.devices.length)}`}
            trailing={<Icon name="chevron-right" />}
            onPress={() => navigation.navigate('WifiReport', { reportId: report.id })}
          />
        )}
      />
    </Screen>
  );
}
