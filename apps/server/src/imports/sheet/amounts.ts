import type { ImportOptions } from '@field-agent/contract';
import { CURRENCIES, currencyDigits, formatAmount, type Money, parseAmount } from '@field-agent/domain';
import { plainFigures } from './cells.ts';
import { ValueFault } from './faults.ts';

export type DecimalMark = NonNullable<ImportOptions['decimalMark']>;

const AMOUNT = /^([\p{L}\p{Sc}]{1,4}\.?)? ?([-(])?([\d.,][\d.,' ’]*?)(?:[.,]-)?\)? ?([\p{L}\p{Sc}]{1,4}\.?)?$/u;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SPELLINGS = {
  point: /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d+))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
};

function partsOf(text: string): { unit: string; isNegative: boolean; figures: string } {
  const [, before, minus, figures = '', after] = AMOUNT.exec(plainFigures(text)) ?? [];
  return { unit: before ?? after ?? '', isNegative: !!minus, figures: figures.replace(/[' ’](?=\d{3})/g, '') };
}

/** What an amount's own spelling shows. 1.234 can be read `either` way, and 1234 shows nothing. */
export function decimalMarkIn(text: string): DecimalMark | 'either' | undefined {
  const { figures } = partsOf(text);
  if (THOUSANDS_OR_DECIMALS.test(figures)) return 'either';
  const [point, comma] = [SPELLINGS.point.test(figures), SPELLINGS.comma.test(figures)];
  if (point === comma) return undefined;
  return point ? 'point' : 'comma';
}

/** A code beside the amount beats `usualCurrency`. */
export function currencyIn(text: string, usualCurrency: string): string {
  const { unit } = partsOf(text);
  return CURRENCIES.find((code) => code === unit.toUpperCase()) ?? usualCurrency;
}

/** As in "Fee (EUR)". */
export function currencyInHeader(name: string): string | undefined {
  const code = /\(([A-Z]{3})\)/.exec(name)?.[1];
  return code && CURRENCIES.includes(code) ? code : undefined;
}

export function readCurrency(text: string): string {
  if (!CURRENCIES.includes(text.toUpperCase())) throw new ValueFault('is not a currency code such as EUR');
  return text.toUpperCase();
}

/** `mark` settles only an amount that can be read either way. */
export function readMoney(text: string, mark: DecimalMark, usualCurrency: string): Money {
  const { unit, isNegative, figures } = partsOf(text);
  const shown = decimalMarkIn(text) ?? 'either';
  const [, whole, fraction = '0'] = SPELLINGS[shown === 'either' ? mark : shown].exec(figures) ?? [];
  if (!figures || whole === undefined) throw new ValueFault('is not an amount');
  if (isNegative) throw new ValueFault('is negative');

  const currency = currencyIn(text, usualCurrency);
  if (unit && !signsOf(currency).includes(unit.replace(/(?<=\p{L})\.$/u, '').toUpperCase())) {
    throw new ValueFault(`is not an amount in ${currency}. Write another currency as its code, such as 7.50 GBP`);
  }
  const units = parseAmount(`${whole.replace(/[.,]/g, '') || 0}.${fraction}`, currency);
  if (units === undefined) {
    throw new ValueFault(`has too many figures: ${currency} has ${currencyDigits(currency) || 'no'} decimals`);
  }
  return { amount: formatAmount(units, currency), currency };
}

const signsByCurrency = new Map<string, string[]>();

function signsOf(currency: string): string[] {
  const signs =
    signsByCurrency.get(currency) ??
    (['code', 'symbol', 'narrowSymbol'] as const).flatMap((currencyDisplay) =>
      new Intl.NumberFormat(`en-${currency.slice(0, 2)}`, { style: 'currency', currency, currencyDisplay })
        .formatToParts(1)
        .flatMap(({ type, value }) => (type === 'currency' ? plainFigures(value).toUpperCase() : [])),
    );
  signsByCurrency.set(currency, signs);
  return signs;
}
