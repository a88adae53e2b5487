import { PORTAL_JOB_LABELS, type PortalJobStatus } from '@dormer/domain';
import { Pill, type Tone } from '../../components/Surfaces';

const TONES: Record<PortalJobStatus, Tone> = {
  booked: 'brand',
  editing: 'warning',
  ready: 'success',
  completed: 'neutral',
  cancelled: 'danger',
};

export function JobStatus({ status }: { status: PortalJobStatus }) {
  return <Pill tone={TONES[status]}>{PORTAL_JOB_LABELS[status]}</Pill>;
}
