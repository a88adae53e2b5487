import { contracts, requestFor } from '@dormer/domain';
import type { CompanyContext, Context } from '../context';

export const teamAppUrl = ({ settings }: Context) => `${settings.PUBLIC_URL}/app`;

export const portalUrl = ({ settings, company }: CompanyContext) =>
  `${settings.PUBLIC_URL}/p/${company.portalSlug}`;

export const logoUrl = ({ settings, company: { id, logoKey } }: CompanyContext) =>
  logoKey && settings.PUBLIC_URL + requestFor(contracts.getLogo, { id, version: logoKey }).url;
