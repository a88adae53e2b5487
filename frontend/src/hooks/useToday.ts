import { dayOf } from '@dormer/domain';
import { useMembership } from './useMembership';
import { useNow } from './useNow';

/** Today, in the company's time zone. */
export const useToday = () => dayOf(useNow(), useMembership().company.timeZone);
