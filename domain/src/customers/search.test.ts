import { expect, test } from 'vitest';
import { customerTerms, matchesSearch, searchWays } from './search';

const finds = (fields: object, text: string) =>
  matchesSearch(
    customerTerms({ name: 'Ana', accountNo: 'X', phone: '', ...fields }, 'BD'),
    searchWays(text, 'BD'),
  );

const PHONES = [
  '01712345678',
  '+880 1712-345678',
  '8801712345678',
  '1712345678',
  '008801712345678',
  '০১৭১২৩৪৫৬৭৮',
];

test.each(PHONES)('the phone %s is found however it is typed', phone => {
  expect(PHONES.filter(typed => !finds({ phone }, typed))).toEqual([]);
  expect(finds({ phone }, '01713')).toBe(false);
});

test.each([
  [{ phone: '01711000000 / 01811000000' }, '01811', true],
  [{ name: '王小明' }, '小明', true],
  [{ name: 'Işık Yılmaz' }, 'YILMAZ', true],
  [{ name: 'أَحْمَد' }, 'احمد', true],
  [{ name: 'র\u200d্যাব অফিস' }, 'র্যাব', true],
  [{ name: 'Abdur-Rahim' }, 'rahim', true],
  [{ name: 'Ibrahim' }, 'rahim', false],
  [{ accountNo: 'DHK/0042' }, 'dhk0042', true],
  [{}, '--', false],
])('%j searched for with %s: %s', (fields, text, found) => {
  expect(finds(fields, text)).toBe(found);
});
