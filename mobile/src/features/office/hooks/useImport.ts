import {
  type ColumnRole,
  type ImportProgress,
  type ImportQuery,
  type ImportResult,
  MAX_IMPORT_BYTES,
  columnsFault,
  refuseImport,
} from '@workforce/domain';
import { useState } from 'react';
import { type Failure, serverApi } from '../../../services/api';
import { sendImport, useImportProgressQuery } from '../../../services/api/endpoints/office.api';
import { pickSpreadsheet } from '../../../services/device/filePicker';
import { newId } from '../../../services/device/ids';
import { useAppDispatch } from '../../../services/state';
import { useAttempt } from '../../../shared/work';

const PROGRESS_EVERY_MS = 700;

export type Answers = Pick<
  Partial<ImportQuery>,
  'columns' | 'balance' | 'decimalMark' | 'encoding' | 'sheet'
>;

/** A file, what the person has said about it, and what importing it so would do. */
export interface Draft {
  name: string;
  file: Blob;
  answers: Answers;
  preview: ImportResult;
}

interface Importing {
  draft: Draft | null;
  /** What must be settled before the import can start. */
  obstacle: string | undefined;
  /** Set while the import runs; `total` is 0 until the file has been read. */
  progress: ImportProgress | null;
  outcome: ImportResult | null;
  busy: boolean;
  failure: Failure | null;
  /** The import broke off, and may have saved some of its rows. */
  interrupted: boolean;
  choose: () => void;
  answer: (answers: Answers) => void;
  setRole: (place: number, role: ColumnRole) => void;
  start: () => void;
}

export const awaitsMeaning = ({ columns, balance }: ImportResult): boolean =>
  balance === null && columns.some(({ role }) => role === 'balance');

function obstacleOf({ preview, answers }: Draft): string | undefined {
  const { columns, balance, decimalMarkUnclear, created, updated } = preview;
  if (preview.encodingUnclear) return 'Choose the text encoding';
  if (awaitsMeaning(preview)) return 'Say what the balance means';
  if (balance && decimalMarkUnclear && !answers.decimalMark) return 'Say how amounts are written';
  return columnsFault(columns) ?? (created + updated === 0 ? 'No row can be imported' : undefined);
}

export function useImport(): Importing {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [runId, setRunId] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<ImportResult | null>(null);
  const { busy, failure, run } = useAttempt();
  const dispatch = useAppDispatch();
  const running = busy && runId !== null && outcome === null;
  const latest = useImportProgressQuery(undefined, {
    skip: !running,
    pollingInterval: PROGRESS_EVERY_MS,
  }).data;

  async function look(name: string, file: Blob, answers: Answers): Promise<void> {
    setRunId(null);
    const preview = await sendImport(file, { ...answers, dryRun: true });
    setDraft({ name, file, answers, preview });
  }

  async function choose(): Promise<void> {
    const picking = pickSpreadsheet();
    // A failure to pick is shown by the attempt below; backing out changes nothing.
    if ((await picking.catch(() => undefined)) === null) return;
    await run(async () => {
      const { name, size, read } = (await picking)!;
      setDraft(null);
      setOutcome(null);
      setRunId(null);
      if (size > MAX_IMPORT_BYTES) throw refuseImport.tooManyBytes();
      await look(name, await read(), {});
    });
  }

  function answer(answers: Answers): void {
    // Another sheet has other columns.
    const kept = answers.sheet === undefined ? draft?.answers : {};
    if (draft) run(() => look(draft.name, draft.file, { ...kept, ...answers }));
  }

  function setRole(place: number, role: ColumnRole): void {
    const roles = draft?.preview.columns.map(column => column.role) ?? [];
    const movesBalance = role === 'balance' || roles[place] === 'balance';
    roles[place] = role;
    answer({ columns: roles, ...(movesBalance && { balance: undefined, decimalMark: undefined }) });
  }

  async function apply({ file, answers }: Draft): Promise<void> {
    const id = newId();
    setRunId(id);
    try {
      setOutcome(await sendImport(file, { ...answers, runId: id }));
    } finally {
      dispatch(serverApi.util.invalidateTags(['Customer', 'Task', 'Ticket', 'Visit']));
    }
  }

  const progress = latest?.runId === runId ? latest : { runId, done: 0, total: 0 };
  return {
    draft,
    obstacle: draft ? obstacleOf(draft) : undefined,
    progress: running ? progress : null,
    outcome,
    busy,
    failure,
    interrupted: failure !== null && runId !== null,
    choose,
    answer,
    setRole,
    start: () => draft && run(() => apply(draft)),
  };
}
