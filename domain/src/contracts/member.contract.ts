import * as z from 'zod';
import { noInput, noOutput, OWNERS, TEAM, type ContractTable } from '../api/contract';
import { byId, id, pageOf, requiredText } from '../schemas/common.schema';
import { invite, inviteDraft, member, memberChanges } from '../schemas/member.schema';
import { membership } from './company.contract';

export const memberContracts = {
  listMembers: {
    method: 'GET',
    path: '/members',
    summary: 'The team',
    access: TEAM,
    input: noInput,
    output: pageOf(member),
    topics: ['member'],
  },
  updateMember: {
    method: 'PATCH',
    path: '/members/:id',
    summary: 'Change your own details or, as an owner, anyone’s details and role',
    access: TEAM,
    input: memberChanges.extend({ id }),
    output: member,
    topics: ['member'],
  },
  removeMember: {
    method: 'DELETE',
    path: '/members/:id',
    summary: 'Remove a member, keeping their history',
    access: OWNERS,
    input: byId,
    output: member,
    topics: ['member', 'job', 'task'],
    afterTrial: true,
  },
  listInvites: {
    method: 'GET',
    path: '/invites',
    summary: 'The invites that can still be accepted',
    access: OWNERS,
    input: noInput,
    output: pageOf(invite),
    topics: ['invite'],
  },
  createInvite: {
    method: 'POST',
    path: '/invites',
    summary: 'Make an invite code, and mail it if an address is given',
    access: OWNERS,
    input: inviteDraft,
    output: invite,
    topics: ['invite'],
  },
  revokeInvite: {
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Revoke an invite',
    access: OWNERS,
    input: byId,
    output: noOutput,
    topics: ['invite'],
    afterTrial: true,
  },
  acceptInvite: {
    method: 'POST',
    path: '/invites/accept',
    summary: 'Join the company that an invite code belongs to',
    access: 'account',
    input: z.object({ code: requiredText(40, 'Enter the invite code') }),
    output: membership,
    topics: ['company'],
  },
} as const satisfies ContractTable;
