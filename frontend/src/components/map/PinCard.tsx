import type { JobDetail } from '@dormer/domain';

export function PinCard(_props: { job: JobDetail }) {
  return null;
}
