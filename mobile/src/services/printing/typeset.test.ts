import fc from 'fast-check';
import { readPaper } from '../../../test/paper';
import type { TextToDraw } from '../device/printer/types';
import { PAPER, PAPER_WIDTHS, paperText, type PaperLine, type PaperMm } from './paper';
import { typeset } from './typeset';

/** A diagonal line, one pixel wider than asked for and taller than one band. */
async function diagonal({ width: dots }: TextToDraw) {
  const [width, height] = [dots + 1, 100];
  const rgba = new Uint8Array(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) rgba.fill(0, (y * width + y) * 4, (y * width + y) * 4 + 3);
  return { width, height, rgba };
}

const print = async (lines: PaperLine[], paperMm: PaperMm = 58, draw = diagonal) =>
  readPaper(await typeset(lines, paperMm, draw));

test('a long name wraps between words, and a longer word is broken', async () => {
  const { rows } = await print([
    { label: 'Customer', value: 'Mohammad Abdur Rahman Chowdhury Enterprise' },
    { text: `${'x'.repeat(33)} y` },
  ]);

  expect(rows).toEqual([
    'Customer',
    ' Mohammad Abdur Rahman Chowdhury',
    '                      Enterprise',
    'x'.repeat(32),
    'x y',
  ]);
});

test('a picture reaches the paper dot for dot', async () => {
  const { pictures } = await print([{ text: 'রহিম' }]);

  expect(pictures).toEqual([
    Array.from({ length: 100 }, (_, y) => `${'.'.repeat(y)}#`.padEnd(384, '.')),
  ]);
});

test('commands inside a note are printed as harmless text', async () => {
  const lines = [{ label: 'Note', value: 'a\x1bp\x00\x19\x1dVB\n\u202eb\x10\x14\x9b' }];

  expect(await print(lines)).toMatchObject({ rows: ['Note                    a p VB b'], cuts: 1 });
  expect(paperText(lines)).toBe('Note: a p VB b');
});

test('any text fits the paper, loses no letter and sends no command', async () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary-ascii', maxLength: 120, size: 'max' }),
    fc.string({ unit: fc.constantFrom('a', 'bbbbbbbbbbbbbbb', ' '), maxLength: 40, size: 'max' }),
    fc.string({ unit: 'binary' }),
  );
  await fc.assert(
    fc.asyncProperty(texts, fc.constantFrom(...PAPER_WIDTHS), async (value, paperMm) => {
      let drawn = '';
      const { rows, cuts } = await print([{ label: 'Note', value }], paperMm, async request => {
        drawn += request.text;
        return { width: 1, height: 1, rgba: new Uint8Array(4) };
      });

      const letters = (text: string) => text.replace(/[^!-~\p{L}]/gu, '');
      expect(letters(rows.join('') + drawn)).toBe(letters(`Note${value}`));
      expect(Math.max(...rows.map(row => row.length))).toBeLessThanOrEqual(PAPER[paperMm].columns);
      expect(cuts).toBe(1);
    }),
    { seed: 58, numRuns: 200 },
  );
});
