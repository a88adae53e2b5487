import { isOwner, Refusal } from '@dormer/domain';
import type { AccountContext, MemberContext } from '../context';
import * as accountModel from '../models/account.model';
import * as companyModel from '../models/company.model';
import * as idempotencyModel from '../models/idempotency.model';
import * as sessionModel from '../models/session.model';
import { asMember } from './caller.service';
import { holdSchedule } from './job.service';
import { removeMember } from './member.service';
import { listMembers } from './memberLookup.service';
import { removeFolderWork } from './storedFile.service';
import { announce, enqueue, write } from './write';

// Longer than any chunk or photo that was on its way into the store can take.
const SECOND_SWEEP_SECONDS = 30 * 60;

export function deleteAccount(ctx: AccountContext) {
  return write(ctx, async (tx) => {
    const joined = await asMember(tx, tx.account.id);
    if (joined) await removeMember(joined, joined.member.id);
    await sessionModel.removeAll(tx, 'subject', tx.account.id);
    await accountModel.remove(tx, tx.account.id);
  });
}

/** Deletes every record and file. The members keep their accounts. */
export function deleteCompany(ctx: MemberContext, typedName: string) {
  if (typedName.toLowerCase() !== ctx.company.name.toLowerCase()) {
    throw Refusal.ofField('WRONG_NAME', 'name', 'That is not the company’s name.');
  }
  return write(ctx, async (tx) => {
    await holdSchedule(tx);
    const members = await listMembers(tx);
    if (members.filter(isOwner).length > 1) {
      throw new Refusal('OTHER_OWNERS', 'Only a company’s last owner can delete it.');
    }
    for (const { id, authSubject } of members) {
      await idempotencyModel.forgetReplies(tx, authSubject);
      await announce(tx, 'member.access_changed', { memberId: id });
    }
    await idempotencyModel.forgetClientsReplies(tx);
    await sessionModel.removeAll(tx, 'realm', tx.company.id);
    await companyModel.remove(tx);
    for (const delaySeconds of [0, SECOND_SWEEP_SECONDS]) {
      await enqueue(tx, removeFolderWork, { folder: tx.company.id }, { delaySeconds });
    }
  });
}
