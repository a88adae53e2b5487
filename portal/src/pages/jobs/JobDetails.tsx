import type { PortalJob } from '@dormer/domain';
import { mdiCalendarEditOutline } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/Surfaces';
import { useStorefront } from '../../hooks/useStorefront';
import { ContactButtons } from '../../components/ContactButtons';
import { whenText } from '../../utils/dates';
import { OrderSummary } from '../../components/OrderSummary';
import { CancelSheet, RescheduleSheet } from './ChangeSheets';
import { JobStatus } from './JobStatus';

function Changes({ job }: { job: PortalJob }) {
  const { name, timeZone, takingBookings } = useStorefront();
  const [sheet, setSheet] = useState<'reschedule' | 'cancel'>();
  const close = () => setSheet(undefined);

  if (!job.changeUntil || !takingBookings) {
    return (
      <>
        <p className="small muted">To reschedule or cancel this shoot, please contact {name}.</p>
        <ContactButtons />
      </>
    );
  }
  return (
    <>
      <div className="inline wrap">
        <Button
          kind="outlined"
          icon={mdiCalendarEditOutline}
          onClick={() => setSheet('reschedule')}
        >
          Reschedule
        </Button>
        <Button kind="text" onClick={() => setSheet('cancel')}>
          Cancel shoot
        </Button>
      </div>
      <p className="small muted">You can do either until {whenText(job.changeUntil, timeZone)}.</p>
      {sheet === 'reschedule' && <RescheduleSheet job={job} onClose={close} />}
      {sheet === 'cancel' && <CancelSheet job={job} onClose={close} />}
    </>
  );
}

/** The page around it has the address as its heading. */
export function JobDetails({ job }: { job: PortalJob }) {
  return (
    <Section>
      <div className="inline wrap spread">
        <h2>Your shoot</h2>
        <JobStatus status={job.status} />
      </div>
      <OrderSummary order={{ ...job, address: undefined }} />
      {job.status === 'booked' && <Changes job={job} />}
    </Section>
  );
}
