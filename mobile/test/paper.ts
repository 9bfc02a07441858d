/** A row of letters, or a picture whose rows are strings of `#` and `.`. */
export type Printed = { text: string; bold: boolean; tall: boolean } | { picture: string[] };

/** Reads bytes as an ESC/POS printer does, and throws at any command that a receipt has no use for. */
export function readPaper(bytes: Uint8Array) {
  const printed: Printed[] = [];
  let [at, text, bold, tall, cuts, inPicture] = [0, '', false, false, 0, false];

  function take(count: number) {
    if (at + count > bytes.length) throw new Error('The data ends inside a command');
    return [...bytes.subarray(at, (at += count))];
  }

  function band() {
    const [, , xLow, xHigh, yLow, yHigh] = take(6);
    const rows = Array.from({ length: yLow + 256 * yHigh }, () =>
      take(xLow + 256 * xHigh)
        .map(byte => byte.toString(2).padStart(8, '0'))
        .join('')
        .replace(/./g, bit => (bit === '1' ? '#' : '.')),
    );
    const last = printed.at(-1);
    if (inPicture && last && 'picture' in last) last.picture.push(...rows);
    else printed.push({ picture: rows });
    inPicture = true;
  }

  const commands: Record<string, () => unknown> = {
    '27 64': () => ([bold, tall] = [false, false]),
    '27 69': () => (bold = take(1)[0] === 1),
    '27 100': () => take(1),
    '29 33': () => (tall = take(1)[0] === 1),
    '29 86': () => take(2) && cuts++,
    '29 118': band,
  };

  while (at < bytes.length) {
    const [byte] = take(1);
    if (byte === 10) {
      printed.push({ text, bold, tall });
      [text, inPicture] = ['', false];
    } else if (byte >= 32 && byte < 127) {
      text += String.fromCharCode(byte);
    } else {
      const command = `${byte} ${take(1)}`;
      if (!commands[command]) throw new Error(`An unexpected command: ${command}`);
      commands[command]();
    }
  }

  return {
    printed,
    cuts,
    rows: printed.flatMap(part => ('text' in part ? [part.text] : [])),
    pictures: printed.flatMap(part => ('picture' in part ? [part.picture] : [])),
  };
}
