import type { ReactElement } from 'react';
import {
  ActionButton,
  IconAction,
  Loaded,
  Notice,
  Row,
  Screen,
  useAppNavigation,
} from '../../../shared';
import { PrinterTroubleNotice } from '../components/PrinterTroubleNotice';
import { ReceiptSlip } from '../components/ReceiptSlip';
import { useReceipt } from '../hooks/useReceipt';

export function ReceiptScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { receipt, printing, print, share, sendAgain } = useReceipt();
  const { data } = receipt;
  return (
    <Screen
      actions={
        <IconAction
          icon="cog-outline"
          label="Printer settings"
          onPress={() => navigation.navigate('PrinterSettings')}
        />
      }
      footer={
        data && (
          <>
            {printing.stage}
            <PrinterTroubleNotice trouble={printing.trouble} />
            <Row wrap>
              <ActionButton
                grow
                kind="outline"
                icon="share-variant-outline"
                label="Share"
                onPress={() => share(data)}
              />
              <ActionButton
                grow
                icon="printer-outline"
                label="Print"
                busy={printing.busy}
                onPress={() => print(data)}
              />
            </Row>
          </>
        )
      }
    >
      <Loaded data={data} error={receipt.error} onRetry={receipt.refresh}>
        {collection => (
          <>
            {collection.rejection !== null && (
              <Notice
                tone="danger"
                title="This payment was not recorded"
                message={collection.rejection}
                action={{ label: 'Send again', onPress: sendAgain }}
              />
            )}
            <ReceiptSlip collection={collection} />
            {collection.syncState === 'pending' && (
              <Notice
                tone="warning"
                icon="cloud-upload-outline"
                message="Saved on this phone. It gets its number when it reaches the server."
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
