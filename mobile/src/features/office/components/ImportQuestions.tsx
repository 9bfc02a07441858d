import type { ReactElement } from 'react';
import { type Choice, ChoiceBox, Column, FieldFrame, Panel, PillFilter } from '../../../shared';
import type { Answers, Draft } from '../hooks/useImport';

const MEANINGS: Choice<Answers['balance']>[] = [
  { value: 'owed', label: 'Owed by the customer' },
  { value: 'deposit', label: 'On deposit' },
];

const MARKS: Choice<Answers['decimalMark']>[] = [
  { value: '.', label: '1,500.00' },
  { value: ',', label: '1.500,00' },
];

const ENCODINGS: Choice<string>[] = [
  { value: 'windows-1252', label: 'Western European' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'windows-1254', label: 'Turkish' },
  { value: 'windows-1256', label: 'Arabic, Persian, Urdu' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'windows-1257', label: 'Baltic' },
  { value: 'windows-1253', label: 'Greek' },
  { value: 'windows-1255', label: 'Hebrew' },
  { value: 'windows-874', label: 'Thai' },
  { value: 'gb18030', label: 'Simplified Chinese' },
  { value: 'big5', label: 'Traditional Chinese' },
  { value: 'shift_jis', label: 'Japanese' },
  { value: 'euc-kr', label: 'Korean' },
  { value: 'macintosh', label: 'Western European (Mac)' },
  { value: 'cp850', label: 'Western European (MS-DOS)' },
  { value: 'utf-8', label: 'Unicode (UTF-8)' },
];

interface Props {
  draft: Draft;
  onAnswer: (answers: Answers) => void;
}

/** What only the person who saved the file can say. Nothing when the file says it all. */
export function ImportQuestions({
  draft: { preview, answers },
  onAnswer,
}: Props): ReactElement | null {
  const { columns, sheets, legacyEncoding, textSample, encodingUnclear } = preview;
  const balance = columns.find(({ role }) => role === 'balance');
  const asksEncoding = Boolean(legacyEncoding ?? answers.encoding);
  if (!balance && !asksEncoding && sheets.length < 2) return null;

  const meaningLabel = `What is “${balance?.heading}”?`;
  const reading = textSample ? `Row ${textSample.row} reads ${textSample.text}. ` : '';
  const markLabel = 'How are amounts written?';
  return (
    <Panel>
      <Column gap="lg">
        {sheets.length > 1 && (
          <ChoiceBox
            label="Sheet"
            options={sheets.map(name => ({ value: name, label: name }))}
            value={preview.sheet ?? undefined}
            onChange={sheet => onAnswer({ sheet })}
          />
        )}
        {balance && (
          <FieldFrame label={meaningLabel} hint="A deposit is imported as credit">
            <PillFilter
              wrap
              label={meaningLabel}
              options={MEANINGS}
              value={preview.balance ?? undefined}
              onChange={meaning => onAnswer({ balance: meaning })}
            />
          </FieldFrame>
        )}
        {preview.decimalMarkUnclear && (
          <FieldFrame label={markLabel}>
            <PillFilter
              wrap
              label={markLabel}
              options={MARKS}
              value={answers.decimalMark}
              onChange={decimalMark => onAnswer({ decimalMark })}
            />
          </FieldFrame>
        )}
        {asksEncoding && (
          <ChoiceBox
            label="Text encoding"
            hint={`${reading}Choose the one that spells your customers' names correctly.`}
            options={ENCODINGS}
            value={
              answers.encoding ?? (encodingUnclear ? undefined : (legacyEncoding ?? undefined))
            }
            onChange={encoding => onAnswer({ encoding })}
          />
        )}
      </Column>
    </Panel>
  );
}
