import { ConversationCard } from '../../components/booking/ConversationCard';
import { Columns, Page } from '../../components/common/Page';
import { Loaded } from '../../components/common/States';
import { ClientCard, ServicesCard, StageHistoryCard } from '../../components/jobs/BookingCards';
import { JobActions } from '../../components/jobs/JobActions';
import { JobSummary } from '../../components/jobs/JobSummary';
import { JobWork } from '../../components/jobs/JobWork';
import { PinCard } from '../../components/map/PinCard';
import { useWaitingMoves } from '../../hooks/useMoves';
import { useRead } from '../../hooks/useRead';
import { useWidth } from '../../hooks/useWidth';
import type { ScreenProps } from '../../navigation/screen';

export function JobScreen({ route }: ScreenProps<'Job'>) {
  const reading = useRead('getJob', { id: route.params.id });
  const moved = useWaitingMoves();
  const { isDesk } = useWidth();
  return (
    <Loaded from={{ ...reading, data: reading.data && moved(reading.data) }}>
      {(job) => (
        <Page width="wide">
          <Columns
            main={
              <>
                <JobSummary job={job} />
                <JobActions job={job} />
                <JobWork job={job} without={isDesk ? 'pin' : undefined} />
              </>
            }
            side={
              <>
                {isDesk && <PinCard job={job} />}
                <ClientCard job={job} />
                <ServicesCard job={job} />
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
