import type { ReelScript } from '@dormer/domain';
import type { MemberContext } from '../context';

export const reelScriptsOfJob = async (
  _ctx: MemberContext,
  _jobId: string,
): Promise<ReelScript[]> => [];
