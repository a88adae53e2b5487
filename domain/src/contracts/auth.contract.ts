import * as z from 'zod';
import { noInput, noOutput, type ContractTable } from '../api/contract';
import { email, text } from '../schemas/common.schema';
import { company } from '../schemas/company.schema';
import { member, personName } from '../schemas/member.schema';
import { account, signInCode } from '../schemas/session.schema';

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string().optional() });
const heldToken = z.object({ refreshToken: text(2000).optional() });

export const authContracts = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Mail a code that creates an account',
    access: 'anyone',
    input: z.object({ email, name: personName }),
    output: noOutput,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Mail a code or, given one, sign in. With `cookie`, the refresh token is a cookie',
    access: 'anyone',
    input: z.object({ email, code: signInCode.optional(), cookie: z.boolean().optional() }),
    output: tokens.partial(),
  },
  renewSession: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token, from the body or the cookie, for new tokens',
    access: 'anyone',
    input: heldToken,
    output: tokens,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the session that a refresh token belongs to',
    access: 'anyone',
    input: heldToken,
    output: noOutput,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The caller’s account and, once they have joined one, their company',
    access: 'account',
    input: noInput,
    output: z.object({
      account,
      member: member.nullable(),
      company: company.nullable(),
      /** Whether this server has a model to write reel scripts with. */
      hasAssistant: z.boolean().optional(),
    }),
    topics: ['company', 'member'],
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the caller’s account. Their work stays with their company',
    access: 'account',
    input: noInput,
    output: noOutput,
    afterTrial: true,
  },
} as const satisfies ContractTable;
