import * as accountModel from '../../backend/src/models/account.model';
import { signAccessToken } from '../../backend/src/utils/signing';
import { actor } from './actor';
import type { Host } from './studio';

/** One of the demo company's logins, once it has been seeded. */
export async function demoMember({ origin, ctx }: Host, role: string) {
  const account = await accountModel.findByEmail(ctx, `${role}@example.com`);
  return { account, ...actor(origin, () => signAccessToken(ctx, 'team', account.id)) };
}
