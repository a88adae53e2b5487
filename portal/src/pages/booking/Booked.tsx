import type { PortalJob } from '@dormer/domain';
import { mdiCalendarCheckOutline } from '@mdi/js';
import { LinkButton } from '../../components/Button';
import { EmptyState } from '../../components/States';
import { Notice, Page, Section } from '../../components/Surfaces';
import { OrderSummary } from '../../components/OrderSummary';

export interface Confirmation {
  job: PortalJob;
  /** The job comes from a Confirm whose reply was lost, and the form has changed since. */
  isEarlier: boolean;
}

export function Booked({ job, isEarlier }: Confirmation) {
  return (
    <Page title="Your shoot is booked" heading={null} width="narrow">
      <div role="alert">
        <EmptyState
          icon={mdiCalendarCheckOutline}
          tone="success"
          title="Your shoot is booked"
          message="A confirmation with a calendar entry is on its way to your inbox."
        />
      </div>
      {isEarlier && (
        <Notice tone="warning">
          Your first try had already gone through, so it is booked as below, without your later
          changes.
        </Notice>
      )}
      <Section>
        <OrderSummary order={job} />
      </Section>
      <LinkButton href={`/jobs/${job.id}`}>See this job</LinkButton>
      <LinkButton kind="outlined" href="/">
        Book another shoot
      </LinkButton>
    </Page>
  );
}
