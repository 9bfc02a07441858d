import { Refusal } from '../../common';
import { type Currency, type DecimalMark, parseAmount } from '../../money/amounts';
import { type Cell, cellText, plainFigures, quoted, readText } from './cells';
import { RowFault } from './refusals';

/** "1.500" and "1,500": one mark, which could set off thousands or decimals. */
const TWO_WAYS = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/;
const EXPONENT = /^-?\d(\.\d+)?e[-+]?\d+$/i;
const ACCOUNTING_MINUS = /^\((.*)\)$|^(.*\d)-$/;

/** A column of balances. It sees every cell before it reads one, to learn the decimal mark. */
export class AmountColumn {
  private readonly money: Currency;
  private readonly chosen: DecimalMark | undefined;
  /** The decimal marks that amounts prove by themselves, as "1.500,00" and "1,500,000" do. */
  private readonly proven = new Set<string>();
  /** The marks of the amounts that read two ways. */
  private readonly doubtful = new Set<string>();

  constructor(money: Currency, chosen?: DecimalMark) {
    this.money = money;
    this.chosen = chosen;
  }

  see(cell: Cell): void {
    const text = typeof cell === 'string' ? plainFigures(cellText(cell)) : '';
    const [last, previous] = (text.match(/\d[.,](?=\d)/g) ?? []).map(pair => pair[1]).reverse();
    if (last === undefined || EXPONENT.test(text)) {
      return;
    }
    if (TWO_WAYS.test(text)) {
      this.doubtful.add(last);
    } else {
      const other = last === '.' ? ',' : '.';
      this.proven.add(last === previous ? other : last);
    }
  }

  /** Whether some amount reads two ways, and neither its column nor the currency decides. */
  get isUnclear(): boolean {
    const { proven, doubtful, provenMark } = this;
    const { currencyDecimals } = this.money;
    if (provenMark) {
      // Three decimals where the currency has fewer may be thousands typed by another hand.
      return doubtful.has(provenMark) && currencyDecimals < 3;
    }
    return (
      (doubtful.size > 0 && proven.size > 1) ||
      (doubtful.has('.') && currencyDecimals > 0) ||
      (doubtful.has(',') && currencyDecimals > 2)
    );
  }

  /** Minor units, or undefined for an empty cell. */
  read(cell?: Cell): number | undefined {
    const text = plainFigures(readText(cell));
    try {
      if (text === '') {
        return undefined;
      }
      if (typeof cell === 'number' || EXPONENT.test(text)) {
        return parseAmount(Number(text).toFixed(6), this.money, '.');
      }
      if (!this.chosen && this.isUnclear && TWO_WAYS.test(text)) {
        throw new RowFault(
          `${quoted(text)} could have thousands or decimals. Say which decimal mark the file uses`,
        );
      }
      return parseAmount(
        text.replace(ACCOUNTING_MINUS, '-$1$2'),
        this.money,
        this.chosen ?? this.provenMark,
      );
    } catch (error) {
      throw error instanceof Refusal
        ? new RowFault(`${quoted(text)} cannot be read. ${error.message}`)
        : error;
    }
  }

  private get provenMark(): DecimalMark | undefined {
    if (this.proven.size !== 1) {
      return undefined;
    }
    return this.proven.has('.') ? '.' : ',';
  }
}
