// ISO 4217 minor units. Intl is no substitute: it gives IDR none, and differs from phone to phone.
const CURRENCIES_BY_DIGITS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF
      CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG
      HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU
      MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR
      SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VED
      VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const digitsByCurrency = new Map(
  Object.entries(CURRENCIES_BY_DIGITS).flatMap(([digits, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(digits)] as const),
  ),
);

export const CURRENCIES: string[] = [...digitsByCurrency.keys()].sort();

export type Money = { currency: string; amount: string };

export function currencyDigits(currency: string): number {
  const digits = digitsByCurrency.get(currency);
  if (digits === undefined) throw new RangeError(`${currency} is not an ISO 4217 currency`);
  return digits;
}

/** Whether people write prices with three decimals, so that 7.500 is seven and a half. Iraq's fils is out of use. */
export function isPricedInThousandths(currency: string): boolean {
  return digitsByCurrency.get(currency) === 3 && currency !== 'IQD';
}

/** Whole minor units, or nothing when the text is no amount or would need rounding. */
export function parseAmount(text: string, currency: string): number | undefined {
  return /\d{13}/.test(text) ? undefined : toUnits(text, currency);
}

function toUnits(text: string, currency: string): number | undefined {
  const [, sign, whole, fraction = ''] = /^(-?)(\d+)(?:\.(\d+))?$/.exec(text) ?? [];
  const digits = currencyDigits(currency);
  if (whole === undefined || /[1-9]/.test(fraction.slice(digits))) return undefined;
  const units = Number(whole + fraction.slice(0, digits).padEnd(digits, '0'));
  return sign && units > 0 ? -units : units;
}

/** For amounts that were checked when they came in, and for sums of them, which can be longer. */
export function minorUnits({ amount, currency }: Money): number {
  const units = toUnits(amount, currency);
  if (units === undefined) throw new RangeError(`${amount} is not an amount in ${currency}`);
  return units;
}

export function formatAmount(units: number, currency: string): string {
  const digits = currencyDigits(currency);
  const figures = String(Math.abs(units)).padStart(digits + 1, '0');
  const decimal = digits === 0 ? figures : `${figures.slice(0, -digits)}.${figures.slice(-digits)}`;
  return units < 0 ? `-${decimal}` : decimal;
}

export function totalsByCurrency(amounts: readonly Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const money of amounts) totals.set(money.currency, (totals.get(money.currency) ?? 0) + minorUnits(money));
  return [...totals]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([currency, units]) => ({ currency, amount: formatAmount(units, currency) }));
}

const displayFormats = new Map<string, Intl.NumberFormat>();

/** The amount as people read it, such as "€7.50". */
export function displayMoney({ amount, currency }: Money, locale?: string): string {
  const key = `${locale} ${currency}`;
  const digits = currencyDigits(currency);
  const format =
    displayFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  displayFormats.set(key, format);
  return format.format(Number(amount));
}
