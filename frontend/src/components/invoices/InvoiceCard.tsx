import type { JobDetail } from '@dormer/domain';

export function InvoiceCard(_props: { job: JobDetail }) {
  return null;
}
