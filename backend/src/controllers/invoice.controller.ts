import type { Invoice } from '@dormer/domain';
import type { MemberContext } from '../context';

export const invoiceOfJob = async (_ctx: MemberContext, _jobId: string): Promise<Invoice | null> =>
  null;
