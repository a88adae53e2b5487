import * as z from 'zod';
import { fileOutput, noInput, noOutput, OWNERS, TEAM, type ContractTable } from '../api/contract';
import { byId, id } from '../schemas/common.schema';
import { company, companyDraft, companySettings } from '../schemas/company.schema';
import { member } from '../schemas/member.schema';

export const membership = z.object({ company, member });

export const companyContracts = {
  createCompany: {
    method: 'POST',
    path: '/companies',
    summary: 'Create a company, with the caller as its owner, and start its trial',
    access: 'account',
    input: companyDraft,
    output: membership,
    topics: ['company'],
  },
  getCompany: {
    method: 'GET',
    path: '/company',
    summary: 'The caller’s company',
    access: TEAM,
    input: noInput,
    output: company,
    topics: ['company'],
  },
  updateCompany: {
    method: 'PATCH',
    path: '/company',
    summary: 'Change the company’s settings',
    access: OWNERS,
    input: companySettings.partial(),
    output: company,
    topics: ['company'],
  },
  deleteCompany: {
    method: 'DELETE',
    path: '/company',
    summary: 'Delete the company with all its records and files, as its last owner',
    access: OWNERS,
    input: companySettings.pick({ name: true }),
    output: noOutput,
    topics: ['company'],
    afterTrial: true,
  },
  getLogo: {
    method: 'GET',
    path: '/companies/:id/logo',
    summary: 'A company’s logo, as a PNG',
    access: 'anyone',
    input: byId.extend({ version: id.optional() }),
    output: fileOutput,
  },
} as const satisfies ContractTable;
