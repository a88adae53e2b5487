import * as z from 'zod';
import { email, id, optionalText } from './common.schema';
import { personName } from './member.schema';

export const clientDraft = z.object({
  name: personName,
  email,
  phone: optionalText(40),
  brokerage: optionalText(200),
});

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
