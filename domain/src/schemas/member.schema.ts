import * as z from 'zod';
import { blankOr, email, id, point, requiredText, timestamp } from './common.schema';

const role = z.enum(['owner', 'photographer', 'editor'], 'Choose a role');
export type Role = z.infer<typeof role>;

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  photographer: 'Photographer',
  editor: 'Editor',
};

export const personName = requiredText(200, 'Enter a name');

export const member = z.object({
  id,
  companyId: id,
  authSubject: id,
  name: z.string(),
  email: z.string(),
  role,
  /** Shown to owners, and to the member. */
  homeBase: point.nullish(),
  pushEnabled: z.boolean(),
});
export type Member = z.infer<typeof member>;

export const memberChanges = z
  .object({ name: personName, role, homeBase: point.nullable(), pushEnabled: z.boolean() })
  .partial();

export const inviteDraft = z.object({ role, email: blankOr(email) });

export const invite = z.object({
  id,
  code: z.string(),
  role,
  email: z.string().nullable(),
  expiresAt: timestamp,
});
export type Invite = z.infer<typeof invite>;
