import { showFinalCounts, type Client } from '@dormer/domain';
import type { CompanyContext } from '../context';
import type { FinalRow } from '../models/final.model';
import type { JobRow } from '../models/job.model';
import { clientLetter } from './letter';

export const galleryReadyLetter = (
  ctx: CompanyContext,
  client: Pick<Client, 'name' | 'email'>,
  job: JobRow,
  files: FinalRow[],
) =>
  clientLetter(ctx, {
    to: client.email,
    subject: `Your gallery for ${job.address} is ready`,
    heading: 'Your gallery is ready',
    paragraphs: [
      `Hi ${client.name},`,
      `Ready to view and download for ${job.address}: ${showFinalCounts(files)}.`,
    ],
    button: { label: 'Open the gallery', path: `/jobs/${job.id}` },
  });
