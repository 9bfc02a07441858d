/** The zero of each script's digits: Arabic-Indic, Persian, Devanagari, Bengali, full-width. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

export function toLatinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹०-९০-৯０-９]/g, digit => {
    const code = digit.charCodeAt(0);
    return String(code - Math.max(...ZEROS.filter(zero => zero <= code)));
  });
}
