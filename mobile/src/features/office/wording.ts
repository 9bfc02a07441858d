import { type Currency, moneyText } from '@workforce/domain';

export const countText = (count: number): string => count.toLocaleString('en-US');

export const counted = (count: number, one: string, many: string = `${one}s`): string =>
  `${countText(count)} ${count === 1 ? one : many}`;

export function balanceText(dueMinor: number, money: Currency): string {
  if (dueMinor === 0) return 'Nothing due';
  return `${moneyText(Math.abs(dueMinor), money)} ${dueMinor > 0 ? 'due' : 'in credit'}`;
}
