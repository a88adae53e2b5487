import type { JobDetail } from '@dormer/domain';
import type { ComponentType } from 'react';
import { useMembership } from '../../hooks/useMembership';
import { useRead } from '../../hooks/useRead';
import { QuietContext } from '../common/Section';
import { EditTasksCard } from '../edits/EditTasksCard';
import { InvoiceCard } from '../invoices/InvoiceCard';
import { PinCard } from '../map/PinCard';
import { FinalsCard } from '../media/FinalsCard';
import { SourcesCard } from '../media/SourcesCard';
import { ReelScriptsCard } from '../reel/ReelScriptsCard';
import { VoiceNotesCard } from '../voice/VoiceNotesCard';
import { workOrder, type WorkPart } from './workOrder';

const CARDS: Record<WorkPart, ComponentType<{ job: JobDetail }>> = {
  pin: PinCard,
  voice: VoiceNotesCard,
  reels: ReelScriptsCard,
  sources: SourcesCard,
  edits: EditTasksCard,
  finals: FinalsCard,
  invoice: InvoiceCard,
};

/** The cards are keyed, so a recording or an open sheet outlasts a change of their order. */
export function JobWork({ job, without }: { job: JobDetail; without?: WorkPart }) {
  const { member } = useMembership();
  const hasSources = !!useRead('getSourceSummary', { id: job.id }).data?.count;
  return workOrder(job, member.id, hasSources).map(({ part, isQuiet }) => {
    const Card = CARDS[part];
    return (
      <QuietContext key={part} value={isQuiet}>
        {part !== without && <Card job={job} />}
      </QuietContext>
    );
  });
}
