// US fair-housing law, 42 USC 3604(c), forbids an advertisement to show a preference for who should
// live in a home. This finds the usual English ways of doing so.

const anyOf = (list: string) =>
  `(?:${list
    .trim()
    .split(/\s*,\s*/)
    .join('|')})`;

/** A space in a pattern also stands for a hyphen or a line break. */
const finder = (patterns: string[]) =>
  new RegExp(`\\b(?:${patterns.join('|').replaceAll(' ', '[\\s‐‑-]{1,9}')})\\b`, 'gi');

/** In a listing, these can only be about who lives there. */
const LABEL = anyOf(`
  empty nesters?, newlyweds?, retirees?, bachelor(?:ette)? pad, able bodied, millennials,
  (?:baby )?boomers, senior citizens?, english speak(?:ers|ing),
  (?:young|growing|married|retired|mature|older) (?:couples?|famil(?:y|ies)|professionals?|adults?|people),
  single (?:mothers?|moms?|fathers?|dads?|parents?|m[ae]n|wom[ae]n|people|person|professionals?)`);

const BACKGROUND = anyOf(`
  christian, catholic, protestant, jewish, muslim, hindu, buddhist, mormon, religious, white, black,
  caucasian, african american, asian, hispanic, latin[oax], mexican, chinese, indian, irish, italian,
  ethnic, gay, lesbian, straight, male, female, adult, senior, young, mature, older, disabled`);

const PEOPLE = anyOf(`
  ${LABEL}, ${BACKGROUND} (?:buyers?|tenants?|renters?|residents?|neighbou?rs|people|famil(?:y|ies)|couples?),
  couples?, famil(?:y|ies), child(?:ren)?, kids?, little ones, babies, toddlers, teen(?:ager)?s, parents,
  singles, bachelors?, seniors, elderly, adults, students?, professionals, executives, men, women,
  ladies, gentlemen, males, females, christians, catholics, jews, muslims, hindus, mormons, whites,
  blacks, asians, hispanics, latinos, immigrants, foreigners, disabled, handicapped`);

const WHICH = `(?:${anyOf('an?, the, your, all, any, whole, big, large, small, new, busy, active, modern, working, professional')} ){0,3}`;
const PRAISE = anyOf('perfect, ideal, great, best, made, built, designed, suited, suitable, not');
const VERDICT = anyOf(`
  only, preferred, welcome, wanted, friendly, free, oriented, not (?:allowed|permitted),
  (?:will |would )?(?:love|adore)`);
const PLACE = anyOf('neighbou?rhood, community, enclave');

const PREFERENCE = finder([
  `(?:${PRAISE} ){0,2}for ${WHICH}${PEOPLE}`,
  `(?:suits?|suited to|calling|attention|bring|rais(?:e|ing)|start(?:ing)?) ${WHICH}${PEOPLE}`,
  `no (?:(?:young|small) )?(?:${PEOPLE}|wheelchairs?|section 8|(?:service|assistance) (?:animals|dogs))`,
  `(?:${PEOPLE}|${BACKGROUND}) (?:are )?${VERDICT}`,
  `(?:${PEOPLE}|${BACKGROUND}) ${PLACE}`,
  `(?:${BACKGROUND} )?family home`,
  `(?:adult|christian|catholic|jewish|muslim) (?:home|building|living)`,
  `${PEOPLE}(?:['’]s?)? (?:dream|paradise)`,
  LABEL,
]);

/** Rooms, buildings and fittings that only sound like people. */
const PROPERTY_TERMS = finder([
  '(?:single|multi|two|three|four) family',
  'family (?:rooms?|bath(?:room)?s?|kitchens?|dinners?|meals?|gatherings?|sized?)',
  'bachelor (?:apartment|suite|unit)',
  'wheelchair (?:ramps?|lifts?|access(?:ible)?)',
  'couple of',
]);

/** The phrases in a text that say who should, or should not, live in a home. */
export const fairHousingFlags = (text: string): string[] =>
  text.replace(PROPERTY_TERMS, '…').match(PREFERENCE) ?? [];
