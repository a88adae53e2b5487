/** Each currency's name and the decimals of its ISO 4217 minor unit. */
export const CURRENCIES: Record<string, { name: string; decimals: number }> = {
  USD: { name: 'US dollar', decimals: 2 },
  CAD: { name: 'Canadian dollar', decimals: 2 },
  EUR: { name: 'Euro', decimals: 2 },
  GBP: { name: 'Pound sterling', decimals: 2 },
  AUD: { name: 'Australian dollar', decimals: 2 },
  NZD: { name: 'New Zealand dollar', decimals: 2 },
  AED: { name: 'UAE dirham', decimals: 2 },
  BHD: { name: 'Bahraini dinar', decimals: 3 },
  BRL: { name: 'Brazilian real', decimals: 2 },
  CHF: { name: 'Swiss franc', decimals: 2 },
  CLP: { name: 'Chilean peso', decimals: 0 },
  CNY: { name: 'Chinese yuan', decimals: 2 },
  CZK: { name: 'Czech koruna', decimals: 2 },
  DKK: { name: 'Danish krone', decimals: 2 },
  HKD: { name: 'Hong Kong dollar', decimals: 2 },
  ILS: { name: 'Israeli shekel', decimals: 2 },
  INR: { name: 'Indian rupee', decimals: 2 },
  JPY: { name: 'Japanese yen', decimals: 0 },
  KRW: { name: 'South Korean won', decimals: 0 },
  KWD: { name: 'Kuwaiti dinar', decimals: 3 },
  MXN: { name: 'Mexican peso', decimals: 2 },
  MYR: { name: 'Malaysian ringgit', decimals: 2 },
  NOK: { name: 'Norwegian krone', decimals: 2 },
  PHP: { name: 'Philippine peso', decimals: 2 },
  PLN: { name: 'Polish złoty', decimals: 2 },
  RON: { name: 'Romanian leu', decimals: 2 },
  SAR: { name: 'Saudi riyal', decimals: 2 },
  SEK: { name: 'Swedish krona', decimals: 2 },
  SGD: { name: 'Singapore dollar', decimals: 2 },
  THB: { name: 'Thai baht', decimals: 2 },
  TRY: { name: 'Turkish lira', decimals: 2 },
  ZAR: { name: 'South African rand', decimals: 2 },
};

export const decimalsOf = (currency: string) => CURRENCIES[currency]?.decimals ?? 2;

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const formatters = new Map<string, Intl.NumberFormat>();

/** 125000 in USD is "$1,250.00". */
export function showMoney(minor: number, currency: string) {
  const decimals = decimalsOf(currency);
  const formatter =
    formatters.get(currency) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formatters.set(currency, formatter);
  return formatter.format(minor / 10 ** decimals);
}

/** 125000 with two decimals is "1250.00". */
export const toDecimalText = (scaled: number, decimals: number) =>
  (scaled / 10 ** decimals).toFixed(decimals);

/**
 * What someone typed into a number field, times 10^decimals, or null if it is no such number.
 * Keypads in much of the world offer only a decimal comma, so either mark is accepted.
 */
export function fromDecimalText(typed: string, decimals: number): number | null {
  const compact = typed.replace(/\s/g, '');
  const forms = [/^(-?\d*)(?:[.,](\d*))?$/, /^(-?[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/];
  for (const form of forms) {
    const [matched, whole = '', fraction = ''] = form.exec(compact) ?? [];
    if (matched && /\d/.test(matched) && fraction.length <= decimals) {
      return Number(whole.replaceAll(',', '') + fraction.padEnd(decimals, '0'));
    }
  }
  return null;
}
