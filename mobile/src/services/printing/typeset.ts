import type { TextPictures } from '../device/printer/types';
import { FINISH, RESET, isInCodePage, raster, textLine } from './commands';
import { PAPER, type PaperLine, type PaperMm, type Paragraph, harmless } from './paper';

/** In dots. Larger than the printer's own letters, since these scripts have finer detail. */
const PICTURE_TEXT_SIZE = { usual: 28, large: 36 };

/** Breaks between words, and inside a word only when it is longer than a line. */
function wrap(text: string, columns: number): string[] {
  const line = new RegExp(`\\S(?:.{0,${columns - 2}}\\S)?(?= |$)|\\S{${columns}}`, 'g');
  return text.match(line) ?? [];
}

function aligned(text: string, columns: number, align: Paragraph['align'] = 'left'): string {
  const spare = columns - text.length;
  return ' '.repeat({ left: 0, center: Math.floor(spare / 2), right: spare }[align]) + text;
}

function paragraphsOf(line: PaperLine, columns: number): Paragraph[] {
  if (line === 'rule') {
    return [{ text: '-'.repeat(columns) }];
  }
  if ('text' in line) {
    return [{ ...line, text: harmless(line.text) }];
  }
  const { label, look } = line;
  const value = harmless(line.value);
  return isInCodePage(value) && label.length + value.length < columns
    ? [{ text: label + value.padStart(columns - label.length), look }]
    : [{ text: label }, { text: value, align: 'right', look }];
}

/** The bytes that print these lines. Text that the printer has no letters for goes as a picture. */
export async function typeset(
  lines: readonly PaperLine[],
  paperMm: PaperMm,
  draw: TextPictures['draw'],
): Promise<Uint8Array> {
  const { columns, dots } = PAPER[paperMm];
  const parts = [RESET];
  for (const { text, align = 'left', look } of lines.flatMap(line => paragraphsOf(line, columns))) {
    if (isInCodePage(text)) {
      parts.push(...wrap(text, columns).map(row => textLine(aligned(row, columns, align), look)));
    } else {
      const size = PICTURE_TEXT_SIZE[look === 'large' ? 'large' : 'usual'];
      parts.push(raster(await draw({ text, width: dots, size, bold: Boolean(look), align }), dots));
    }
  }
  return Uint8Array.from([...parts, FINISH].flat());
}
