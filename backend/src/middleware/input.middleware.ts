import { Refusal, type Contract } from '@dormer/domain';
import type { Request } from 'express';

const MAX_FAULTS_NAMED = 20;

const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export function readInput({ method, input }: Contract, req: Request) {
  const given = (method === 'GET' ? withoutBlanks(req.query) : req.body) as object | undefined;
  const result = input.safeParse({ ...given, ...req.params });
  if (result.success) return result.data;

  const faults = result.error.issues
    .slice(0, MAX_FAULTS_NAMED)
    .map(({ path, message }) => [path.join('.'), message] as const);
  throw new Refusal('INVALID_INPUT', faults.map((fault) => fault.join(': ')).join('; '), {
    fields: Object.fromEntries(faults),
  });
}
