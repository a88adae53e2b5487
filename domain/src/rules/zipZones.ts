import moment from 'moment-timezone';

const ZIP_COUNTRIES = ['US', 'PR', 'VI', 'GU', 'MP', 'AS'];

/** Other countries have five-digit postcodes too: 10110 is in Bangkok as well as Manhattan. */
export function mayHaveZipCodes(zone: string) {
  const countries = moment.tz.zone(zone)?.countries() ?? [];
  return countries.length === 0 || countries.some((code) => ZIP_COUNTRIES.includes(code));
}
