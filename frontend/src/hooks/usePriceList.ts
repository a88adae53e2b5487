import type { Service } from '@dormer/domain';
import { useRead, type Reading } from './useRead';

/** The services, for an owner, from whom no price is left out. */
export function usePriceList(): Reading<Service[]> {
  const reading = useRead('listServices', {});
  return { ...reading, data: reading.data?.items as Service[] | undefined };
}
