import type { ReactElement } from 'react';
import { corner, space, touchTarget, typeScale, usePalette } from '../../theme';
import type { WallClockInputProps } from './WallClockInput';

/** The browser's own date or time input. */
export function WallClockInput({
  mode,
  label,
  value,
  onChange,
  invalid,
}: WallClockInputProps): ReactElement {
  const palette = usePalette();
  const style = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: touchTarget + 2,
    padding: `0 ${space.md}px`,
    border: `1px solid ${invalid ? palette.tones.danger.ink : palette.fieldEdge}`,
    borderRadius: corner.md,
    background: palette.card,
    color: palette.ink,
    font: `${typeScale.body.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
  } as const;
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={value}
      onChange={event => onChange(event.target.value)}
      style={style}
    />
  );
}
