import { STAGE_LABELS, type Job, type Stage } from '@dormer/domain';
import { useIsWaiting } from '../../hooks/useMoves';
import type { Tone } from '../../styles/theme';
import { Pill } from '../common/Pill';

export const STAGE_TONES: Record<Stage, Tone> = {
  pending: 'neutral',
  shot: 'info',
  edited: 'accent',
  invoiced: 'warning',
  delivered: 'success',
  cancelled: 'danger',
};

export function StagePill({ job }: { job: Pick<Job, 'id' | 'stage'> }) {
  const label = STAGE_LABELS[job.stage];
  return useIsWaiting(job.id) ? (
    <Pill label={`${label}, waiting`} tone="warning" icon="cloud-clock-outline" />
  ) : (
    <Pill label={label} tone={STAGE_TONES[job.stage]} />
  );
}
