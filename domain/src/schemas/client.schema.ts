import * as z from 'zod';
import { email, id, optionalText } from './common.schema';
import { personName } from './member.schema';

export const clientDraft = z.object({
  name: personName,
  email,
  phone: optionalText(40),
  brokerage: optionalText(200),
});

/** What a client may change of their own record. */
export const ownDetails = clientDraft.omit({ email: true });

export const client = z.object({
  id,
  companyId: id,
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  brokerage: z.string().nullable(),
  importedFrom: z.string().nullable(),
});
export type Client = z.infer<typeof client>;

export const clientDetail = client.extend({
  /** Without the cancelled ones. */
  jobCount: z.int(),
  /** Paid invoices, with their tax, plus `importedRevenue`. */
  lifetimeRevenue: z.int(),
  /** The amounts of imported past orders that are neither cancelled nor invoiced here. */
  importedRevenue: z.int(),
  /** Invoices that are sent and not yet paid. */
  unpaid: z.int(),
});
export type ClientDetail = z.infer<typeof clientDetail>;
