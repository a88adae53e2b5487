import type { JobDetail } from '@dormer/domain';

export function ShareLinkCard(_props: { job: JobDetail }) {
  return null;
}
