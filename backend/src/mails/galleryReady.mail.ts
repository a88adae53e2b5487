import { showFinalCounts, type Client } from '@dormer/domain';
import type { Mail } from '../adapters/mail.adapter';
import type { CompanyContext } from '../context';
import type { FinalRow } from '../models/final.model';
import type { JobRow } from '../models/job.model';
import { clientLetter } from './letter';

export type GalleryLetter = (
  ctx: CompanyContext,
  client: Pick<Client, 'name' | 'email'>,
  job: JobRow,
  news: { files: FinalRow[]; isHeld: boolean },
) => Mail;

const readyLetter =
  (what: string, describe: (address: string, files: FinalRow[]) => string): GalleryLetter =>
  (ctx, client, job, { files, isHeld }) =>
    clientLetter(ctx, {
      to: client.email,
      subject: `Your ${what} for ${job.address} is ready`,
      heading: `Your ${what} is ready`,
      paragraphs: [
        `Hi ${client.name},`,
        describe(job.address, files),
        isHeld
          ? 'You can preview the gallery now. Downloads open once the invoice is paid.'
          : 'Everything is ready to view and download.',
      ],
      button: { label: 'Open the gallery', path: `/jobs/${job.id}` },
    });

export const galleryReadyLetter = readyLetter(
  'gallery',
  (address, files) => `Your gallery for ${address} has ${showFinalCounts(files)}.`,
);

export const changeReadyLetter = readyLetter(
  'change',
  (address, files) =>
    `We have made the change that you asked for. Look for ${files.map(({ name }) => name).join(', ')} in your gallery for ${address}.`,
);
