import * as z from 'zod';
import { fileOutput, noOutput, SHOOTERS, TEAM, type ContractTable } from '../api/contract';
import { byId, id, pageOf, paging } from '../schemas/common.schema';
import { sourceFile } from '../schemas/media.schema';

export const sourceContracts = {
  addSource: {
    method: 'POST',
    path: '/jobs/:id/sources',
    summary: 'Add an upload to a job as a source file, as an owner or its photographer',
    access: SHOOTERS,
    input: byId.extend({ fileKey: id }),
    output: sourceFile,
    topics: ['file'],
  },
  listSources: {
    method: 'GET',
    path: '/jobs/:id/sources',
    summary: 'A job’s source files, in the order they came',
    access: TEAM,
    input: byId.extend(paging),
    output: pageOf(sourceFile),
    topics: ['file'],
  },
  getSourceSummary: {
    method: 'GET',
    path: '/jobs/:id/sources/summary',
    summary: 'How much source there is, and the address of all of it as one ZIP',
    access: TEAM,
    input: byId,
    output: z.object({ count: z.int(), bytes: z.int(), archiveUrl: z.string() }),
    topics: ['file'],
  },
  removeSource: {
    method: 'DELETE',
    path: '/sources/:id',
    summary: 'Delete a source file, as an owner or the job’s photographer',
    access: SHOOTERS,
    input: byId,
    output: noOutput,
    topics: ['file'],
  },
  getSourceContent: {
    method: 'GET',
    path: '/sources/:id',
    summary: 'A source file, as it was uploaded',
    access: 'link',
    input: byId,
    output: fileOutput,
  },
  getSourcesArchive: {
    method: 'GET',
    path: '/jobs/:id/sources/archive',
    summary: 'A job’s source files as one ZIP',
    access: 'link',
    input: byId,
    output: fileOutput,
  },
} as const satisfies ContractTable;
