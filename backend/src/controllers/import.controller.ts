import {
  commitImport,
  previewImport,
  rejectedRowsFile,
  startImport,
} from '../services/import.service';
import { signedLink } from '../utils/signing';
import type { Controller } from './controller';
import { csvReply } from './export.controller';

export const start: Controller<'startImport'> = (ctx, { fileKey }) => startImport(ctx, fileKey);

export const preview: Controller<'previewImport'> = (ctx, { id, ...choices }) =>
  previewImport(ctx, id, choices);

export const commit: Controller<'commitImport'> = async (ctx, { id, ...choices }) => {
  const result = await commitImport(ctx, id, choices);
  const hasRejected = result.rejected.length > 0;
  return {
    ...result,
    rejectedUrl: hasRejected ? signedLink(ctx, 'downloadRejectedRows', { id }) : null,
  };
};

export const downloadRejected: Controller<'downloadRejectedRows'> = async (ctx, { id }) =>
  csvReply(await rejectedRowsFile(ctx, id));
