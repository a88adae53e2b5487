import type { JobDetail } from '@dormer/domain';

export function ReelScriptsCard(_props: { job: JobDetail }) {
  return null;
}
