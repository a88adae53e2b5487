import { CURRENCIES, showWhen } from '@dormer/domain';
import { isTimeZone } from '@dormer/domain/zones';
import { getCalendars, getLocales } from 'expo-localization';

export function deviceTimeZone() {
  const zone = getCalendars()[0]?.timeZone;
  return zone && isTimeZone(zone) ? zone : 'UTC';
}

/** Browsers do not tell their currency. */
export function deviceCurrency() {
  const code = getLocales()[0]?.currencyCode;
  return code && code in CURRENCIES ? code : 'USD';
}

/** "Wed, Jun 16, 5:00 AM your time", unless the device's clock agrees with the company's. */
export function deviceTimeNote(at: string, companyZone: string) {
  const here = showWhen(at, deviceTimeZone());
  return here === showWhen(at, companyZone) ? undefined : `${here} your time`;
}
