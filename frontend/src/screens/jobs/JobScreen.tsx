import { ConversationCard } from '../../components/booking/ConversationCard';
import { Columns, Page } from '../../components/common/Page';
import { Loaded } from '../../components/common/States';
import { EditTasksCard } from '../../components/edits/EditTasksCard';
import { InvoiceCard } from '../../components/invoices/InvoiceCard';
import { JobActions } from '../../components/jobs/JobActions';
import { ClientCard, ServicesCard, StageHistoryCard } from '../../components/jobs/JobCards';
import { JobSummary } from '../../components/jobs/JobSummary';
import { PinCard } from '../../components/map/PinCard';
import { FinalsCard } from '../../components/media/FinalsCard';
import { SourcesCard } from '../../components/media/SourcesCard';
import { ReelScriptsCard } from '../../components/reel/ReelScriptsCard';
import { VoiceNotesCard } from '../../components/voice/VoiceNotesCard';
import { useWaitingMoves } from '../../hooks/useMoves';
import { useRead } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/screen';

export function JobScreen({ route }: ScreenProps<'Job'>) {
  const reading = useRead('getJob', { id: route.params.id });
  const moved = useWaitingMoves();
  return (
    <Loaded from={{ ...reading, data: reading.data && moved(reading.data) }}>
      {(job) => (
        <Page width="wide">
          <Columns
            main={
              <>
                <JobSummary job={job} />
                <JobActions job={job} />
                <VoiceNotesCard job={job} />
                <SourcesCard job={job} />
                <EditTasksCard job={job} />
                <FinalsCard job={job} />
                <InvoiceCard job={job} />
              </>
            }
            side={
              <>
                <PinCard job={job} />
                <ClientCard job={job} />
                <ServicesCard job={job} />
                <ReelScriptsCard job={job} />
                <ConversationCard job={job} />
                <StageHistoryCard job={job} />
              </>
            }
          />
        </Page>
      )}
    </Loaded>
  );
}
