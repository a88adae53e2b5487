import {
  goalPercent,
  hasOwnerNews,
  plural,
  showEditCounts,
  showLeg,
  showMoney,
  showMoneyNews,
  showTime,
  type Briefing,
  type Company,
  type OwnerNumbers,
} from '@dormer/domain';
import type { IconName } from '../common/Icon';

export interface Glance {
  icon: IconName;
  title: string;
  detail: string;
}

function atRoute(route: Briefing['route'], zone: string, now: string): Glance {
  const next = route.find(({ stage, endAt }) => stage === 'pending' && endAt > now);
  const detail = `${plural(route.length, 'shoot')} on today’s route`;
  if (!next) return { icon: 'check-circle-outline', title: 'No more shoots today', detail };
  if (next.startAt <= now) {
    const until = `Until ${showTime(next.endAt, zone)}`;
    return { icon: 'camera-outline', title: `Now: ${next.address}`, detail: until };
  }
  return {
    icon: 'car-outline',
    title: `${showTime(next.startAt, zone)}: ${next.address}`,
    detail: next.leg ? showLeg(next.leg, zone) : detail,
  };
}

function atEdits(edits: Briefing['edits'], now: string): Glance {
  const overdue = edits.filter(({ deadline }) => deadline <= now).length;
  return {
    icon: 'image-edit-outline',
    title: `You have ${plural(edits.length, 'edit')} due${overdue > 0 ? `, ${overdue} late` : ''}`,
    detail: `First: ${edits[0]?.address}`,
  };
}

function atNumbers(numbers: OwnerNumbers, currency: string): Glance[] {
  const percent = goalPercent(numbers);
  const progress = percent === null ? '' : `, ${percent}% of the goal`;
  return [
    {
      icon: 'weather-sunset-up',
      title: `${plural(numbers.shoots, 'shoot')} today`,
      detail: showEditCounts(numbers),
    },
    {
      icon: 'chart-line',
      title: `${showMoney(numbers.paidThisYear, currency)} this year${progress}`,
      detail: showMoneyNews(numbers, currency),
    },
  ];
}

/** A briefing in a few words, with what matters most just now first. */
export const glancesAt = ({ route, edits, numbers }: Briefing, company: Company, now: string) => [
  ...(route.length > 0 ? [atRoute(route, company.timeZone, now)] : []),
  ...(edits.length > 0 ? [atEdits(edits, now)] : []),
  ...(numbers && hasOwnerNews(numbers) ? atNumbers(numbers, company.currency) : []),
];
