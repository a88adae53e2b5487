import type { JobDetail } from '@dormer/domain';

export function VoiceNotesCard(_props: { job: JobDetail }) {
  return null;
}
