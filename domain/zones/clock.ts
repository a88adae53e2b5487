import moment from 'moment-timezone';

function rulesOf(zone: string) {
  const rules = moment.tz.zone(zone);
  if (!rules) throw new RangeError(`Invalid time zone: ${zone}`);
  return rules;
}

/** How far a zone's clocks are ahead of UTC. Both the instant and the answer are in milliseconds. */
export const zoneOffset = (at: number, zone: string) =>
  Math.round(rulesOf(zone).utcOffset(at) * -60_000);

/** "EDT", or "+07" where the zone has no abbreviation. */
export const zoneAbbreviation = (at: number, zone: string) => rulesOf(zone).abbr(at);
