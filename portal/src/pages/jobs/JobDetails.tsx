import { takesAccessNotes, type PortalJobDetail } from '@dormer/domain';
import { mdiCalendarEditOutline, mdiKeyOutline } from '@mdi/js';
import { Button } from '../../components/Button';
import { ContactButtons } from '../../components/ContactButtons';
import { OrderSummary } from '../../components/OrderSummary';
import { Section } from '../../components/Surfaces';
import { useLayer } from '../../hooks/useLayer';
import { useStorefront } from '../../hooks/useStorefront';
import { whenText } from '../../utils/dates';
import { AccessNotesSheet } from './AccessNotesSheet';
import { CancelSheet, RescheduleSheet } from './ChangeSheets';
import { JobStatus } from './JobStatus';

const SHEETS = { notes: AccessNotesSheet, reschedule: RescheduleSheet, cancel: CancelSheet };
type Change = keyof typeof SHEETS;

function Changes({ job, onOpen }: { job: PortalJobDetail; onOpen(change: Change): void }) {
  const { timeZone, takingBookings } = useStorefront();
  if (!job.changeUntil || !takingBookings) {
    return (
      <>
        <p className="small muted">This shoot can no longer be rescheduled or cancelled online.</p>
        <ContactButtons />
      </>
    );
  }
  return (
    <>
      <div className="inline wrap fill">
        <Button kind="outlined" icon={mdiCalendarEditOutline} onClick={() => onOpen('reschedule')}>
          Reschedule
        </Button>
        <Button kind="outlined" onClick={() => onOpen('cancel')}>
          Cancel shoot
        </Button>
      </div>
      <p className="small muted">
        You can reschedule or cancel until {whenText(job.changeUntil, timeZone)}.
      </p>
    </>
  );
}

/** The page around it has the address as its heading. */
export function JobDetails({ job }: { job: PortalJobDetail }) {
  const { takingBookings } = useStorefront();
  const change = useLayer<Change>('change');
  const ChangeSheet = change.value && SHEETS[change.value];
  const takesChanges = takingBookings && takesAccessNotes(job);
  return (
    <Section>
      <div className="inline wrap spread">
        <h2>Your shoot</h2>
        <JobStatus status={job.status} />
      </div>
      <OrderSummary order={{ ...job, address: undefined }} />
      {takesChanges && (
        <Button kind="outlined" icon={mdiKeyOutline} onClick={() => change.open('notes')}>
          {job.accessNotes ? 'Change access notes' : 'Add access notes'}
        </Button>
      )}
      {job.status === 'booked' && <Changes job={job} onOpen={change.open} />}
      {takesChanges && ChangeSheet && <ChangeSheet job={job} onClose={change.close} />}
    </Section>
  );
}
