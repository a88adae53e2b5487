import * as z from 'zod';
import { noOutput, type ContractTable } from '../api/contract';
import { client, ownDetails } from '../schemas/client.schema';
import { email } from '../schemas/common.schema';
import { company, onPortal } from '../schemas/company.schema';
import { personName } from '../schemas/member.schema';
import { service } from '../schemas/service.schema';
import { signInCode } from '../schemas/session.schema';

const storefront = company
  .pick({
    name: true,
    logoUrl: true,
    brandColor: true,
    contactEmail: true,
    contactPhone: true,
    portalSlug: true,
    timeZone: true,
    currency: true,
    taxPercent: true,
    changeCutoffHours: true,
  })
  .extend({ services: z.array(service), takingBookings: z.boolean(), hasAssistant: z.boolean() });
export type Storefront = z.infer<typeof storefront>;

const ownClient = client.pick({
  id: true,
  companyId: true,
  name: true,
  email: true,
  phone: true,
  brokerage: true,
});

export const portalContracts = {
  getStorefront: {
    method: 'GET',
    path: '/portal/:slug',
    summary: 'A company’s brand and services',
    access: 'visitor',
    input: onPortal,
    output: storefront,
  },
  signInClient: {
    method: 'POST',
    path: '/portal/:slug/auth/login',
    summary: 'Mail a code or, given one, sign in. The refresh token is a cookie',
    access: 'visitor',
    input: onPortal.extend({ email, name: personName.optional(), code: signInCode.optional() }),
    output: z.object({ accessToken: z.string().optional() }),
    notAtomic: true,
    afterTrial: true,
  },
  renewClientSession: {
    method: 'POST',
    path: '/portal/:slug/auth/refresh',
    summary: 'Exchange the cookie for a new access token',
    access: 'visitor',
    input: onPortal,
    output: z.object({ accessToken: z.string() }),
    afterTrial: true,
  },
  signOutClient: {
    method: 'POST',
    path: '/portal/:slug/auth/logout',
    summary: 'End the cookie’s session',
    access: 'visitor',
    input: onPortal,
    output: noOutput,
    afterTrial: true,
  },
  getOwnClient: {
    method: 'GET',
    path: '/portal/:slug/me',
    summary: 'The signed-in client',
    access: 'client',
    input: onPortal,
    output: ownClient,
  },
  updateOwnClient: {
    method: 'PATCH',
    path: '/portal/:slug/me',
    summary: 'Change the signed-in client’s name, phone or brokerage',
    access: 'client',
    input: onPortal.extend(ownDetails.partial().shape),
    output: ownClient,
  },
} as const satisfies ContractTable;
