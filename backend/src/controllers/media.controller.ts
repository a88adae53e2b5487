import type { MediaFile } from '@dormer/domain';
import type { MemberContext } from '../context';

export const filesOfJob = async (_ctx: MemberContext, _jobId: string): Promise<MediaFile[]> => [];
