// A browser knows the zones' rules already, so it need not wait for their data.
import type * as Clock from './clock';

function zoneNamer(timeZoneName: 'longOffset' | 'short') {
  const formats = new Map<string, Intl.DateTimeFormat>();
  return (at: number, timeZone: string) => {
    const format =
      formats.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName });
    formats.set(timeZone, format);
    return format.formatToParts(at).find(({ type }) => type === 'timeZoneName')?.value ?? '';
  };
}
const [offsetName, shortName] = [zoneNamer('longOffset'), zoneNamer('short')];

export const zoneOffset: typeof Clock.zoneOffset = (at, zone) => {
  const name = offsetName(at, zone);
  const [hours = 0, minutes = 0, seconds = 0] = name.match(/\d+/g)?.map(Number) ?? [];
  return ((hours * 60 + minutes) * 60 + seconds) * (name.includes('+') ? 1000 : -1000);
};

export const zoneAbbreviation: typeof Clock.zoneAbbreviation = (at, zone) =>
  shortName(at, zone).replace(/^GMT(?=.)/, '');
