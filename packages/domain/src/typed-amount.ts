import { currencyDigits, formatAmount, isPricedInThousandths, parseAmount } from './money.ts';

export type TypedAmount = { amount: string; fault?: undefined } | { amount?: undefined; fault: string };

const GROUPED = /^(-?[1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
const ONE_MARK_BEFORE_THREE_DIGITS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads "7,50", "€ 7.5" or "1.234,50" as the API's decimal string. Nothing typed is an empty amount. */
export function readTypedAmount(typed: string, currency: string): TypedAmount {
  const text = typed.replace(/[\s'’\p{Sc}+]/gu, '').replace('−', '-');
  if (text === '') return { amount: '' };

  const digits = currencyDigits(currency);
  const mayBeThousands = ONE_MARK_BEFORE_THREE_DIGITS.test(text);
  if (mayBeThousands && digits === 2) {
    return { fault: `Write ${text.replace(/[.,]/, '')} for thousands, or at most 2 decimals` };
  }
  if (mayBeThousands && digits === 3 && text.includes(',') && !isPricedInThousandths(currency)) {
    return { fault: `Write ${text.replace(',', '')} for thousands` };
  }
  const [, whole, , fraction = '0'] = (mayBeThousands && digits === 3 ? null : GROUPED.exec(text)) ?? [];
  const decimal = whole
    ? `${whole.replace(/[.,]/g, '')}.${fraction}`
    : text.replace(',', '.').replace(/^(-?)\./, (_, sign: string) => `${sign}0.`);
  if (!/^-?\d{1,12}(\.\d+)?$/.test(decimal)) return { fault: 'Type an amount in figures' };
  const units = parseAmount(decimal, currency);
  return units === undefined
    ? { fault: `${currency} has ${digits || 'no'} decimals` }
    : { amount: formatAmount(units, currency) };
}
