import type { Company } from '../schemas/company.schema';

/** Follows what a client cannot do online with how to reach the company, if it has said how. */
export function withContact(
  sentence: string,
  { name, contactEmail, contactPhone }: Pick<Company, 'name' | 'contactEmail' | 'contactPhone'>,
) {
  const ways = [contactPhone, contactEmail].filter(Boolean).join(' or ');
  return ways ? `${sentence} Please contact ${name} at ${ways}.` : sentence;
}
