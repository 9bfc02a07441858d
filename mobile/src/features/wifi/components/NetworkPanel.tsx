import type { NetworkReport } from '@workforce/domain';
import type { ReactElement, ReactNode } from 'react';
import { AppText, Column, Fact, IconTile, Panel, Row } from '../../../shared';

interface Props {
  network: Pick<NetworkReport, 'ssid' | 'localIp' | 'gateway'>;
  meta: string;
  children?: ReactNode;
}

export const networkTitle = (ssid: string | null): string => ssid ?? 'Network name unknown';

export function NetworkPanel({ network, meta, children }: Props): ReactElement {
  return (
    <Panel>
      <Row gap="md">
        <IconTile icon="wifi" size={44} />
        <Column gap="xs" grow>
          <AppText variant="subtitle">{networkTitle(network.ssid)}</AppText>
          <AppText variant="meta">{meta}</AppText>
        </Column>
      </Row>
      <Fact label="This phone" value={network.localIp} />
      <Fact label="Gateway" value={network.gateway ?? 'Unknown'} />
      {children}
    </Panel>
  );
}
