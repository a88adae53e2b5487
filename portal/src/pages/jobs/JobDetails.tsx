import type { PortalJob } from '@dormer/domain';
import { mdiCameraOutline } from '@mdi/js';
import { Section } from '../../components/Surfaces';
import { JobStatus } from './JobStatus';

export function JobDetails({ job }: { job: PortalJob }) {
  return (
    <Section title="Your shoot" icon={mdiCameraOutline}>
      <JobStatus status={job.status} />
    </Section>
  );
}
