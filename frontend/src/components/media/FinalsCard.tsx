import type { JobDetail } from '@dormer/domain';

export function FinalsCard(_props: { job: JobDetail }) {
  return null;
}
