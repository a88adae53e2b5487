import type { JobDetail } from '@dormer/domain';

export function SourcesCard(_props: { job: JobDetail }) {
  return null;
}
