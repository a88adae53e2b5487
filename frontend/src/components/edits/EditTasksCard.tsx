import type { JobDetail } from '@dormer/domain';

export function EditTasksCard(_props: { job: JobDetail }) {
  return null;
}
