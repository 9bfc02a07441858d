/** The encoding in which Excel on Windows saves a plain CSV file. */
export interface CodePage {
  encoding: string;
  /** Matches what the country's names do not contain, but text in another encoding soon shows. */
  oddity: RegExp;
}

const PUNCTUATION = '\\0-\\x7f\u00a0‘’“”–—…«»°€№';

/** A dash or a symbol inside a word is how a Mac's accented letters come out. */
const BROKEN_WORD = '[a-z][“”–—…«»°€][a-z]';

/** Another script comes out as words made of accented letters alone. */
const latin = (letters: string): RegExp =>
  new RegExp(
    `[^${PUNCTUATION}${letters}]|${BROKEN_WORD}|(^|[^a-z${letters}])[${letters}]{2,}($|[^a-z${letters}])`,
    'iu',
  );

/** Accented Latin letters come out as this script's letters inside a Latin word. */
const script = (letters: string, alsoUsual: string = ''): RegExp =>
  new RegExp(`[^${PUNCTUATION}${letters}${alsoUsual}]|[a-z][${letters}]|[${letters}][a-z]`, 'iu');

const WESTERN = 'àáâãäçèéêëíîïñóôõöùúûüßœºª';
const HAN = '\u3000-\u303f\u4e00-\u9fff\uff01-\uff5e';

const BY_COUNTRIES: Array<[countries: string, encoding: string, oddity: RegExp]> = [
  ['DK FI FO GL IS NO SE', 'windows-1252', latin(`${WESTERN}åæøðþý`)],
  ['CH IT SM', 'windows-1252', latin(`${WESTERN}ìò`)],
  [
    'AL BA CZ HR HU ME PL RO SI SK',
    'windows-1250',
    latin('áâăäąćčçďđéęëěíîĺľłńňóôőöŕřśšşťţůúűüýźžżß'),
  ],
  ['AZ TR', 'windows-1254', latin('âçéğıİîöşûü')],
  ['EE LT LV', 'windows-1257', latin('āąäčēėęģīįķļņõöšūųüž')],
  ['BG BY KG KZ MK MN RU TJ UA', 'windows-1251', script('\u0400-\u04ff')],
  ['CY GR', 'windows-1253', script('\u0386-\u03ce')],
  ['IL', 'windows-1255', script('\u05b0-\u05f4')],
  [
    'AE AF BH DZ EG IQ IR JO KW LB LY MA OM PK PS QA SA SD SY TN YE',
    'windows-1256',
    script('\u0600-\u06ff', 'àâçèéêëîïôùûü\u200c\u200e\u200f'),
  ],
  ['TH', 'windows-874', script('\u0e01-\u0e5b')],
  ['CN', 'gb18030', script(HAN)],
  ['HK MO TW', 'big5', script(HAN)],
  ['JP', 'shift_jis', script(`${HAN}\u3040-\u30ff`)],
  ['KR', 'euc-kr', script('\uac00-\ud7a3')],
];

const ELSEWHERE: CodePage = { encoding: 'windows-1252', oddity: latin(WESTERN) };

export function codePageOf(country: string): CodePage {
  const found = BY_COUNTRIES.find(([countries]) => countries.includes(country));
  return found ? { encoding: found[1], oddity: found[2] } : ELSEWHERE;
}
