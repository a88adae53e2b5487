import { found, portalSlug } from '@dormer/domain';
import type {
  AccountContext,
  ClientContext,
  CompanyContext,
  Context,
  MemberContext,
} from '../context';
import * as accountModel from '../models/account.model';
import * as clientModel from '../models/client.model';
import * as companyModel from '../models/company.model';
import * as memberModel from '../models/member.model';
import { notSignedIn, readAccessToken } from '../utils/signing';
import { TEAM_REALM } from './session.service';

// Each of these narrows a context to someone. They read the database every time, so that a
// removal or a change of role counts from the next call.

export async function asCompany(ctx: Context, companyId: string): Promise<CompanyContext> {
  return { ...ctx, company: found(await companyModel.find(ctx, companyId), 'company') };
}

export async function findPortal(ctx: Context, typedSlug: string) {
  const { data: slug } = portalSlug.safeParse(typedSlug);
  return slug ? companyModel.findBySlug(ctx, slug) : undefined;
}

export async function asPortal(ctx: Context, slug: string): Promise<CompanyContext> {
  return { ...ctx, company: found(await findPortal(ctx, slug), 'company') };
}

export async function asAccount(ctx: Context, token?: string): Promise<AccountContext> {
  const account = await accountModel.find(ctx, readAccessToken(ctx, TEAM_REALM, token).subject);
  if (!account) throw notSignedIn();
  return { ...ctx, account };
}

export async function asMember(
  ctx: Context,
  accountId: string,
): Promise<MemberContext | undefined> {
  const [member, company] = await Promise.all([
    memberModel.findByAccount(ctx, accountId),
    companyModel.findByAccount(ctx, accountId),
  ]);
  return member && member.companyId === company?.id ? { ...ctx, company, member } : undefined;
}

export async function asClient(ctx: CompanyContext, token?: string): Promise<ClientContext> {
  const client = await clientModel.find(ctx, readAccessToken(ctx, ctx.company.id, token).subject);
  if (!client) throw notSignedIn();
  return { ...ctx, client };
}
