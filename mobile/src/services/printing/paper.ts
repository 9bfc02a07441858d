export const PAPER_WIDTHS = [58, 80] as const;
export type PaperMm = (typeof PAPER_WIDTHS)[number];

/** At 203 dots an inch, in the printers' standard font of 12 by 24 dots. */
export const PAPER: Record<PaperMm, { dots: number; columns: number }> = {
  58: { dots: 384, columns: 32 },
  80: { dots: 576, columns: 48 },
};

export interface Paragraph {
  text: string;
  align?: 'left' | 'center' | 'right';
  /** `large` is also bold, and twice as tall. */
  look?: 'bold' | 'large';
}

/** A label at the left edge and its value at the right. */
export interface Pair extends Pick<Paragraph, 'look'> {
  label: string;
  value: string;
}

export type PaperLine = Paragraph | Pair | 'rule';

/** Control characters would be commands to a printer, and direction overrides can disguise text. */
export function harmless(text: string): string {
  return text
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim();
}

/** The same lines as a message to share. */
export function paperText(lines: readonly PaperLine[]): string {
  return lines
    .map(line => {
      if (line === 'rule') {
        return '';
      }
      return harmless('label' in line ? `${line.label}: ${line.value}` : line.text);
    })
    .join('\n');
}
