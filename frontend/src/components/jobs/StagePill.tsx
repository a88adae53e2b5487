import { STAGE_LABELS, type Job, type Stage } from '@dormer/domain';
import { useWaitingStage } from '../../hooks/useMoves';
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
  const waiting = useWaitingStage(job.id);
  return waiting ? (
    <Pill label={`${STAGE_LABELS[waiting]}, waiting`} tone="warning" icon="cloud-clock-outline" />
  ) : (
    <Pill label={STAGE_LABELS[job.stage]} tone={STAGE_TONES[job.stage]} />
  );
}
