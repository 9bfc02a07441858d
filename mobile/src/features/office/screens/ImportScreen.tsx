import type { ReactElement } from 'react';
import {
  ActionButton,
  AppText,
  EmptyView,
  ErrorNotice,
  ListRow,
  Notice,
  Row,
  RowGroup,
  Screen,
  useAppNavigation,
} from '../../../shared';
import { ImportColumns } from '../components/ImportColumns';
import { ImportPreview } from '../components/ImportPreview';
import { ImportProgressPanel } from '../components/ImportProgressPanel';
import { ImportQuestions } from '../components/ImportQuestions';
import { ImportReport } from '../components/ImportReport';
import { awaitsMeaning, useImport } from '../hooks/useImport';
import { counted } from '../wording';

export function ImportScreen(): ReactElement {
  const {
    draft,
    obstacle,
    progress,
    outcome,
    busy,
    failure,
    interrupted,
    choose,
    answer,
    setRole,
    start,
  } = useImport();
  const navigation = useAppNavigation();

  if (progress) {
    return (
      <Screen key="progress">
        <ImportProgressPanel progress={progress} />
      </Screen>
    );
  }
  if (outcome) {
    return (
      <Screen
        key="outcome"
        footer={
          <Row wrap>
            <ActionButton grow kind="outline" label="Another file" onPress={choose} />
            <ActionButton
              grow
              label="See customers"
              onPress={() => navigation.popTo('OfficeCustomers')}
            />
          </Row>
        }
      >
        <Notice
          tone="success"
          title="Import finished"
          message="Customers without coordinates are now under Missing locations."
        />
        <ImportReport result={outcome} />
      </Screen>
    );
  }
  if (!draft) {
    return (
      <Screen
        footer={
          <>
            <ErrorNotice error={failure} />
            <ActionButton
              icon="file-upload-outline"
              label="Choose a file"
              busy={busy}
              onPress={choose}
            />
          </>
        }
      >
        <EmptyView
          icon="file-table-outline"
          title="Bring in your customer list"
          hint="A CSV or xlsx file of up to 20 MB, with an account number and a name in each row. You see a preview before anything is saved, and importing twice duplicates nothing."
        />
      </Screen>
    );
  }

  const { preview } = draft;
  return (
    <Screen
      footer={
        <>
          {interrupted ? (
            <Notice
              tone="danger"
              title={failure?.message}
              message="Some rows may be saved. Import again to finish; nothing is duplicated."
            />
          ) : (
            <ErrorNotice error={failure} />
          )}
          {obstacle && (
            <AppText variant="meta" centred>
              {obstacle}
            </AppText>
          )}
          <ActionButton
            label={`Import ${counted(preview.created + preview.updated, 'customer')}`}
            busy={busy}
            disabled={obstacle !== undefined}
            onPress={start}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon="file-table-outline"
          tone="info"
          title={draft.name}
          meta="Choose another file"
          onPress={busy ? undefined : choose}
        />
      </RowGroup>
      <ImportQuestions draft={draft} onAnswer={answer} />
      <ImportColumns columns={preview.columns} disabled={busy} onChange={setRole} />
      {!awaitsMeaning(preview) && !preview.encodingUnclear && <ImportPreview result={preview} />}
    </Screen>
  );
}
