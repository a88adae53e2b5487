import type { Service } from '../schemas/service.schema';

/** Whether a quote for these would be too low without the property's size. */
export const needsSize = (services: Pick<Service, 'tiers'>[]) =>
  services.some(({ tiers }) => tiers.length > 0);
