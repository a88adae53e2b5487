import { isOwner, planAt, type Company } from '@dormer/domain';
import type { MemberContext } from '../context';
import { asCompany } from '../services/caller.service';
import { createCompany, updateCompany } from '../services/company.service';
import { deleteCompany } from '../services/leaving.service';
import { openLogo } from '../services/logo.service';
import { logoUrl, portalUrl } from '../utils/addresses';
import type { Controller } from './controller';

function showCompany(ctx: MemberContext): Company {
  const { revenueGoalYear, revenueGoalAmount, ...company } = ctx.company;
  return {
    ...company,
    ...(isOwner(ctx.member) && { revenueGoalYear, revenueGoalAmount }),
    plan: planAt(company, ctx.now()),
    logoUrl: logoUrl(ctx),
    portalUrl: portalUrl(ctx),
  };
}

export const showMembership = (ctx: MemberContext) => ({
  company: showCompany(ctx),
  member: ctx.member,
});

export const create: Controller<'createCompany'> = async (ctx, draft) =>
  showMembership({ ...ctx, ...(await createCompany(ctx, draft)) });

export const get: Controller<'getCompany'> = showCompany;

export const update: Controller<'updateCompany'> = async (ctx, changes) =>
  showCompany({ ...ctx, company: await updateCompany(ctx, changes) });

export const remove: Controller<'deleteCompany'> = (ctx, { name }) => deleteCompany(ctx, name);

export const logo: Controller<'getLogo'> = async (ctx, { id }, { res }) => {
  const inCompany = await asCompany(ctx, id);
  // Webmail shows it from another site.
  res.set('Cross-Origin-Resource-Policy', 'cross-origin');
  return {
    contentType: 'image/png',
    version: inCompany.company.logoKey ?? undefined,
    open: () => openLogo(inCompany),
  };
};
