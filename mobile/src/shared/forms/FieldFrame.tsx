import type { ReactElement, ReactNode } from 'react';
import { corner, space, themedStyles, touchTarget, typeScale } from '../../theme';
import { AppText } from '../components/AppText';
import { Column } from '../components/layout';

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldWords & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText variant="label" tone="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : hint ? (
        <AppText variant="meta">{hint}</AppText>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = themedStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: palette.fieldEdge,
    borderRadius: corner.md,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.ink, boxShadow: `0 0 0 1px ${palette.ink}` },
  invalid: { borderColor: palette.tones.danger.ink },
  locked: { backgroundColor: palette.page },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingLeft: 0,
    paddingRight: space.md,
    paddingVertical: space.md,
    fontSize: typeScale.body.fontSize,
    color: palette.ink,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  search: { gap: space.sm },
  picker: { gap: space.sm, paddingRight: space.md, paddingVertical: space.sm },
  fill: { flex: 1 },
}));
