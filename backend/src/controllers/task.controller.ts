import type { EditTask } from '@dormer/domain';
import type { MemberContext } from '../context';

export const tasksOfJob = async (_ctx: MemberContext, _jobId: string): Promise<EditTask[]> => [];
