// An entry of its own, so that a browser loads the zones' data only with the screens that list them.
import moment from 'moment-timezone';

const ZIP_COUNTRIES = ['US', 'PR', 'VI', 'GU', 'MP', 'AS'];

export const isTimeZone = (name: string) => moment.tz.names().includes(name);

/** The zones that people live in, without their older aliases. */
export const timeZoneNames = () =>
  [...new Set(moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code)))].sort();

/** Other countries have five-digit postcodes too: 10110 is in Bangkok as well as Manhattan. */
export function mayHaveZipCodes(zone: string) {
  const countries = moment.tz.zone(zone)?.countries() ?? [];
  return countries.length === 0 || countries.some((code) => ZIP_COUNTRIES.includes(code));
}
