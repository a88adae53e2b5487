import type { Briefing, OwnerNumbers } from '../schemas/briefing.schema';
import type { Company } from '../schemas/company.schema';
import type { RouteStop } from '../schemas/schedule.schema';
import { dayOf, showTime, showWhen, showZone, timeOf } from './calendar';
import { showMoney } from './money';
import { showLeg, showShortfall } from './route';
import { plural } from './words';

const SENT_FROM = '07:00';
const SENT_UNTIL = '12:00';
const MAX_EDITS_LISTED = 10;

type Stop = Pick<RouteStop, 'address' | 'startAt' | 'leg'>;

/** The day whose briefing may be sent at this instant, if any. */
export function briefingDayAt(now: string, zone: string) {
  const time = timeOf(now, zone);
  return SENT_FROM <= time && time < SENT_UNTIL ? dayOf(now, zone) : null;
}

/** Rounded down, so that 100 means reached. */
export const goalPercent = ({ goal, paidThisYear }: Pick<OwnerNumbers, 'goal' | 'paidThisYear'>) =>
  goal ? Math.floor((paidThisYear * 100) / goal) : null;

export const showEditCounts = ({ edits }: OwnerNumbers) =>
  `${plural(edits.due, 'edit')} due, ${edits.overdue} overdue, ${edits.unassigned} unassigned`;

export const showMoneyNews = ({ paidYesterday, overdue }: OwnerNumbers, currency: string) =>
  `${showMoney(paidYesterday.total, currency)} paid yesterday, ${showMoney(overdue.total, currency)} overdue`;

function routeLines(route: Stop[], zone: string) {
  const line = ({ startAt, address, leg }: Stop) =>
    [
      `${showTime(startAt, zone)}, ${address}`,
      leg && showLeg(leg, zone),
      leg?.shortByMin && showShortfall(leg),
    ]
      .filter(Boolean)
      .join('. ');
  return [`Your route: ${plural(route.length, 'shoot')}`, ...route.map(line)];
}

function editLines(edits: Briefing['edits'], zone: string, now: string) {
  const listed = edits.slice(0, MAX_EDITS_LISTED).map(({ address, deadline }) => {
    const due =
      deadline > now
        ? `by ${showTime(deadline, zone)}`
        : `overdue since ${showWhen(deadline, zone)}`;
    return `${address}, ${due} ${showZone(deadline, zone)}`;
  });
  const rest = edits.length > listed.length ? [`and ${edits.length - listed.length} more`] : [];
  return [`Your edits: ${edits.length} due`, ...listed, ...rest];
}

function numberLines(numbers: OwnerNumbers, currency: string) {
  const { shoots, unassignedShoots, paidThisYear } = numbers;
  const crewless = unassignedShoots > 0 ? `, ${unassignedShoots} with no photographer` : '';
  const percent = goalPercent(numbers);
  const progress = percent === null ? '' : `, ${percent}% of the goal`;
  return [
    `The company: ${plural(shoots, 'shoot')} today${crewless}`,
    showEditCounts(numbers),
    showMoneyNews(numbers, currency),
    `${showMoney(paidThisYear, currency)} paid this year${progress}`,
  ];
}

/** Progress to the goal is there every day, so it is not news. */
export const hasOwnerNews = ({ shoots, edits, paidYesterday, overdue }: OwnerNumbers) =>
  [shoots, ...Object.values(edits), paidYesterday.count, overdue.count].some((count) => count > 0);

/** A briefing as the text of a notification. With nothing for the day, it has no lines. */
export const briefingLines = (
  { route, edits, numbers }: Pick<Briefing, 'edits' | 'numbers'> & { route: Stop[] },
  { timeZone, currency }: Pick<Company, 'timeZone' | 'currency'>,
  now: string,
) => [
  ...(route.length > 0 ? routeLines(route, timeZone) : []),
  ...(edits.length > 0 ? editLines(edits, timeZone, now) : []),
  ...(numbers && hasOwnerNews(numbers) ? numberLines(numbers, currency) : []),
];
