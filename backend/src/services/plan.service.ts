import type { Plan } from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as companyModel from '../models/company.model';
import { announce, write } from './write';

export function setPlan(ctx: CompanyContext, plan: Plan) {
  return write(ctx, async (tx) => {
    await companyModel.update(tx, { plan });
    await announce(tx, 'company.updated', {});
  });
}
