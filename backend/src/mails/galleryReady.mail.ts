import { showFinalCounts, type Client } from '@dormer/domain';
import type { CompanyContext } from '../context';
import type { FinalRow } from '../models/final.model';
import type { JobRow } from '../models/job.model';
import { clientLetter } from './letter';

export const galleryReadyLetter = (
  ctx: CompanyContext,
  client: Pick<Client, 'name' | 'email'>,
  job: JobRow,
  { files, isHeld }: { files: FinalRow[]; isHeld: boolean },
) =>
  clientLetter(ctx, {
    to: client.email,
    subject: `Your gallery for ${job.address} is ready`,
    heading: 'Your gallery is ready',
    paragraphs: [
      `Hi ${client.name},`,
      `Ready to ${isHeld ? 'preview' : 'view and download'} for ${job.address}: ${showFinalCounts(files)}.`,
      ...(isHeld ? ['Downloads open once the invoice is paid.'] : []),
    ],
    button: { label: 'Open the gallery', path: `/jobs/${job.id}` },
  });
