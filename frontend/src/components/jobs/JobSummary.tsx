import { showDuration, showSqft, type JobDetail } from '@dormer/domain';
import { addressTitles } from '../../utils/addressTitles';
import { Fact } from '../common/Fact';
import { Notice } from '../common/Notice';
import { Stack } from '../common/Stack';
import { SummaryCard } from '../common/SummaryCard';
import { CrewFact, useShootTime } from './JobCard';
import { StageButtons } from './StageButtons';
import { StagePill } from './StagePill';

export function JobSummary({ job }: { job: JobDetail }) {
  return (
    <SummaryCard {...addressTitles(job.address)} pill={<StagePill job={job} />}>
      <Stack gap="xs">
        <Fact icon="calendar-clock-outline">{`${useShootTime(job)} · ${showDuration(job.durationMin)}`}</Fact>
        <Fact icon="account-tie-outline">{job.clientName}</Fact>
        <CrewFact job={job} />
        {job.lines.length > 0 && (
          <Fact icon="tag-outline">{job.lines.map(({ name }) => name).join(', ')}</Fact>
        )}
        {job.sqft !== null && <Fact icon="floor-plan">{showSqft(job.sqft)}</Fact>}
      </Stack>
      {!!job.accessNotes && (
        <Notice tone="info" icon="key-outline">
          {job.accessNotes}
        </Notice>
      )}
      <StageButtons job={job} />
    </SummaryCard>
  );
}
