import { moveProblem, PIPELINE_STAGES, STAGE_LABELS, type Job, type Stage } from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useMoveJob } from '../../hooks/useMoves';
import { OptionSheet } from '../common/OptionSheet';

export function StageMenu({ job, onClose }: { job: Job; onClose(): void }) {
  const { role } = useMembership().member;
  const moveJob = useMoveJob();
  const options = PIPELINE_STAGES.map((stage) => {
    const problem = stage === job.stage ? undefined : moveProblem(role, job.stage, stage);
    const detail = problem?.code === 'STAGE_SKIPPED' ? 'One stage at a time' : problem?.message;
    return { value: stage, label: STAGE_LABELS[stage], detail, disabled: !!problem };
  });
  return (
    <OptionSheet<Stage>
      title={`Move ${job.address}`}
      options={options}
      value={job.stage}
      onPick={(to) => to !== job.stage && void moveJob(job, to)}
      onClose={onClose}
    />
  );
}
