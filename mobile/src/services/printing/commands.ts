// The few ESC/POS commands that a receipt needs, chosen to work on the cheapest printers.
import type { Picture } from '../device/printer/types';
import type { Paragraph } from './paper';

const ESC = 0x1b;
const GS = 0x1d;
const LINE_FEED = 0x0a;

/** A small printer's buffer cannot hold a tall picture, so it goes in bands. */
const BAND_ROWS = 48;

/** Lighter than half, so that the thin strokes of a script survive on thermal paper. */
const INK_BELOW = 160;

export const RESET = [ESC, 0x40];

/** Feeds the last line past the tear bar, then cuts; a printer with no cutter ignores the cut. */
export const FINISH = [ESC, 0x64, 4, GS, 0x56, 66, 0];

/** ASCII is all that every printer's code page agrees on. */
export const isInCodePage = (text: string): boolean => /^[ -~]*$/.test(text);

export function textLine(text: string, look?: Paragraph['look']): number[] {
  const style = [ESC, 0x45, look ? 1 : 0, GS, 0x21, look === 'large' ? 1 : 0];
  return [...style, ...Array.from(text, letter => letter.charCodeAt(0)), LINE_FEED];
}

/** The picture in black and white, cut or padded to the paper's width. */
export function raster({ width, height, rgba }: Picture, dots: number): number[] {
  const isInk = (x: number, y: number): boolean => {
    const pixel = (y * width + x) * 4;
    return x < width && rgba[pixel + 3]! > 127 && rgba[pixel + 1]! < INK_BELOW;
  };
  const bytes: number[] = [];
  for (let y = 0; y < height; y++) {
    if (y % BAND_ROWS === 0) {
      bytes.push(GS, 0x76, 0x30, 0, dots / 8, 0, Math.min(BAND_ROWS, height - y), 0);
    }
    for (let left = 0; left < dots; left += 8) {
      let byte = 0;
      for (let x = left; x < left + 8; x++) {
        byte = byte * 2 + Number(isInk(x, y));
      }
      bytes.push(byte);
    }
  }
  return bytes;
}
