import { found } from '@dormer/domain';
import type { CompanyContext, Context } from '../context';
import { clientLetter, teamLetter } from '../mails/letter';
import { codeLetter, noAccountLetter } from '../mails/signIn.mail';
import * as accountModel from '../models/account.model';
import * as clientModel from '../models/client.model';
import { startSession, TEAM_REALM } from './session.service';
import { CODE_MINUTES, issueCode, mailCode, redeemCode } from './signInCode.service';
import { announce, write } from './write';

/** Only the mailbox, never the caller, learns whether the account exists. */
export async function requestTeamCode(ctx: Context, email: string, newName?: string) {
  const { code, name } = await issueCode(ctx, TEAM_REALM, email, newName);
  const account = await accountModel.findByEmail(ctx, email);
  const letter =
    account || name ? codeLetter(email, 'Dormer', code, CODE_MINUTES) : noAccountLetter(email);
  await mailCode(ctx, teamLetter(ctx, letter));
}

export async function signInToTeam(ctx: Context, email: string, code: string) {
  const { name } = await redeemCode(ctx, TEAM_REALM, email, code);
  return write(ctx, async (tx) => {
    const account =
      (await accountModel.findByEmail(tx, email)) ??
      (await accountModel.insert(tx, { email, name }));
    return startSession(tx, TEAM_REALM, account.id);
  });
}

export async function requestPortalCode(ctx: CompanyContext, email: string, name?: string) {
  const { code } = await issueCode(ctx, ctx.company.id, email, name);
  await mailCode(ctx, clientLetter(ctx, codeLetter(email, ctx.company.name, code, CODE_MINUTES)));
}

/** Someone new becomes a client by proving their address. */
export async function signInToPortal(
  ctx: CompanyContext,
  email: string,
  code: string,
  newName?: string,
) {
  const { name } = await redeemCode(ctx, ctx.company.id, email, code);
  return write(ctx, async (tx) => {
    const created = await clientModel.insert(tx, { email, name: newName ?? name });
    if (created) await announce(tx, 'client.updated', {});
    const client = found(created ?? (await clientModel.findByEmail(tx, email)), 'client');
    return startSession(tx, tx.company.id, client.id);
  });
}
