import { Refusal } from '../api/refusal';
import type { Job, JobLine } from '../schemas/job.schema';
import { MAX_JOB_MINUTES, type Service } from '../schemas/service.schema';
import { sum } from './money';

const MIN_JOB_MINUTES = 15;

type Sellable = Omit<Service, 'companyId' | 'description'>;

interface Quote {
  lines: JobLine[];
  total: number;
  durationMin: number;
}

/** An imported order's line is no service. */
export const serviceIdsOf = ({ lines }: Pick<Job, 'lines'>) =>
  lines.flatMap((line) => line.serviceId ?? []);

/** Whether a quote for these would be too low without the property's size. */
export const needsSize = (services: Pick<Service, 'tiers'>[]) =>
  services.some(({ tiers }) => tiers.length > 0);

/** A service's price and duration for a property. With no size, its own. */
export function lineFor(service: Sellable, sqft?: number | null): JobLine {
  const reached = service.tiers.filter((tier) => tier.minSqft <= (sqft ?? 0));
  const { price, durationMin } = reached.sort((a, b) => b.minSqft - a.minSqft)[0] ?? service;
  return { serviceId: service.id, name: service.name, price, durationMin };
}

export const durationOf = (lines: JobLine[]) =>
  Math.min(sum(lines.map((line) => line.durationMin)) || MIN_JOB_MINUTES, MAX_JOB_MINUTES);

/**
 * The one quote, for the app, the portal and the assistant. When a job is changed, what was
 * `booked` keeps its price unless the new size falls in another tier.
 */
export function quote(
  services: Sellable[],
  sqft?: number | null,
  booked?: Pick<Job, 'lines' | 'sqft'>,
): Quote {
  const lines = services.map((service) => {
    const line = lineFor(service, sqft);
    const sold = booked?.lines.find(({ serviceId }) => serviceId === service.id);
    return sold && lineFor(service, booked?.sqft).price === line.price
      ? { ...line, ...sold }
      : line;
  });
  return {
    lines,
    total: sum(lines.map((line) => line.price)),
    durationMin: durationOf(lines),
  };
}

/** The services that `ids` name, if they can be sold together. A job may keep retired ones. */
export function pickServices<S extends Sellable>(all: S[], ids: string[], kept: string[] = []) {
  const picked = [...new Set(ids)].map((id) => {
    const service = all.find((each) => each.id === id);
    if (!service) throw Refusal.ofField('NOT_FOUND', 'serviceIds', 'That service is not offered.');
    if (service.active || kept.includes(id)) return service;
    throw Refusal.ofField('SERVICE_RETIRED', 'serviceIds', `${service.name} is no longer offered.`);
  });
  if (picked.every((service) => service.addOn)) {
    throw Refusal.ofField(
      'ADD_ON_ALONE',
      'serviceIds',
      'An add-on needs a main service beside it.',
    );
  }
  return picked;
}
