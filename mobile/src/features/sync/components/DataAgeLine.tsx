import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Freshness, NO_NETWORK } from '../../../services/api';
import { AppText, Icon, Row, useNow, useOrgTime } from '../../../shared';

interface Props {
  of: Pick<Freshness, 'stale' | 'fetchedAt'>;
}

function Age({ offline, fetchedAt }: { offline: boolean; fetchedAt: number | null }): ReactElement {
  useNow(30_000);
  const { ago } = useOrgTime();
  const age = fetchedAt === null ? '' : ` · updated ${ago(fetchedAt).toLowerCase()}`;
  return (
    <Row>
      <Icon name={offline ? 'cloud-off-outline' : 'cloud-alert-outline'} size={16} />
      <AppText variant="meta" style={styles.words}>
        {`${offline ? 'Offline' : 'Could not refresh'}${age}`}
      </AppText>
    </Row>
  );
}

/** Says how old the data is, whenever it could not be brought up to date. */
export function DataAgeLine({ of: { stale, fetchedAt } }: Props): ReactElement | null {
  return stale && <Age offline={stale.code === NO_NETWORK} fetchedAt={fetchedAt} />;
}

const styles = StyleSheet.create({ words: { flex: 1 } });
