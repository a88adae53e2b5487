import type { VoiceNote } from '@dormer/domain';
import type { MemberContext } from '../context';

export const voiceNotesOfJob = async (
  _ctx: MemberContext,
  _jobId: string,
): Promise<VoiceNote[]> => [];
