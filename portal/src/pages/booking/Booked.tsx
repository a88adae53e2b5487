import type { PortalJob } from '@dormer/domain';
import { mdiCalendarCheckOutline } from '@mdi/js';
import { Button, LinkButton } from '../../components/Button';
import { EmptyState } from '../../components/States';
import { Page, Section } from '../../components/Surfaces';
import { OrderSummary } from '../../components/OrderSummary';

export function Booked({ job, onBookAnother }: { job: PortalJob; onBookAnother(): void }) {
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
      <Section>
        <OrderSummary order={job} />
      </Section>
      <LinkButton href={`/jobs/${job.id}`}>See this job</LinkButton>
      <Button kind="outlined" onClick={onBookAnother}>
        Book another shoot
      </Button>
    </Page>
  );
}
