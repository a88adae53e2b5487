import type { JobDetail } from '@dormer/domain';

export function ConversationCard(_props: { job: JobDetail }) {
  return null;
}
