import { isUnpaid, type PortalJobDetail } from '@dormer/domain';
import { mdiShareVariantOutline } from '@mdi/js';
import { useParams } from 'wouter';
import { Address } from '../../components/Address';
import { Button } from '../../components/Button';
import { NotYours } from '../../components/NotYours';
import { Loaded } from '../../components/States';
import { Page } from '../../components/Surfaces';
import { useLayer } from '../../hooks/useLayer';
import { useRead } from '../../hooks/useRead';
import { useStorefront } from '../../hooks/useStorefront';
import { call } from '../../services/api';
import { dateText } from '../../utils/dates';
import { Cover } from '../gallery/Cover';
import { Gallery } from '../gallery/Gallery';
import { RevisionSheet } from '../gallery/RevisionSheet';
import { ShareSheet } from '../gallery/ShareSheet';
import { JobDetails } from './JobDetails';
import { JobInvoice } from './JobInvoice';
import { JobProgress } from './JobProgress';

const awaitsPayment = ({ hold, files, invoice }: PortalJobDetail) =>
  invoice ? isUnpaid(invoice) : !!hold && files.length > 0;

export function JobPage() {
  const { id } = useParams<{ id: string }>();
  return (
    <Loaded from={useRead('getPortalJob', { id }, awaitsPayment)} missing={<NotYours what="job" />}>
      {(job) => (job.files.length > 0 ? <Delivered job={job} /> : <Awaited job={job} />)}
    </Loaded>
  );
}

function Awaited({ job }: { job: PortalJobDetail }) {
  return (
    <Page title={job.address} heading={<Address as="h1">{job.address}</Address>} width="wide">
      <div className="columns">
        <JobDetails job={job} />
        <JobProgress job={job} />
      </div>
      <JobInvoice job={job} />
    </Page>
  );
}

function Delivered({ job }: { job: PortalJobDetail }) {
  const { timeZone, takingBookings } = useStorefront();
  const sharing = useLayer('share');
  const revising = useLayer<string>('revision');
  const revised = job.files.find(({ id }) => id === revising.value);
  const takesRevisions = takingBookings && job.stage !== 'cancelled';
  return (
    <>
      <Cover gallery={job} byline={`Shot on ${dateText(job.startAt, timeZone)}`} />
      <Page title={job.address} heading={null} width="wide">
        <Gallery
          gallery={job}
          prepare={(choice) => call('prepareDownload', { id: job.id, ...choice })}
          heldNote={
            job.hold?.payUrl
              ? 'Downloads open once the invoice is paid.'
              : 'We will e-mail your invoice. Downloads open once it is paid.'
          }
          revisingIds={job.revisingFileIds}
          onRevise={takesRevisions ? ({ id }) => revising.open(id) : undefined}
        >
          <Button kind="outlined" icon={mdiShareVariantOutline} onClick={() => sharing.open(true)}>
            Share
          </Button>
        </Gallery>
        <JobInvoice job={job} />
        <JobDetails job={job} />
      </Page>
      {sharing.value && <ShareSheet job={job} onClose={sharing.close} />}
      {revised && <RevisionSheet job={job} photo={revised} onClose={revising.close} />}
    </>
  );
}
