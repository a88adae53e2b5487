import type { DeliveredFile, PortalJobDetail } from '@dormer/domain';
import { mdiShareVariantOutline } from '@mdi/js';
import { useState } from 'react';
import { useParams } from 'wouter';
import { Address } from '../../components/Address';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/States';
import { Page } from '../../components/Surfaces';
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

export function JobPage() {
  const { id } = useParams<{ id: string }>();
  return (
    <Loaded from={useRead('getPortalJob', { id })}>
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
  const [isSharing, setSharing] = useState(false);
  const [revising, setRevising] = useState<DeliveredFile>();
  const takesRevisions = takingBookings && job.status !== 'cancelled';
  return (
    <>
      <Cover gallery={job} byline={`Shot on ${dateText(job.startAt, timeZone)}`} />
      <Page title={job.address} heading={null} width="wide">
        <Gallery
          gallery={job}
          prepare={(choice) => call('prepareDownload', { id: job.id, ...choice })}
          revisingIds={job.revisingFileIds}
          onRevise={takesRevisions ? setRevising : undefined}
        >
          <Button kind="outlined" icon={mdiShareVariantOutline} onClick={() => setSharing(true)}>
            Share
          </Button>
        </Gallery>
        <JobInvoice job={job} />
        <JobDetails job={job} />
      </Page>
      {isSharing && <ShareSheet job={job} onClose={() => setSharing(false)} />}
      {revising && (
        <RevisionSheet jobId={job.id} photo={revising} onClose={() => setRevising(undefined)} />
      )}
    </>
  );
}
