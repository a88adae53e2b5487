import type { CompanyContext } from '../context';
import type { SourceRow } from '../models/source.model';
import {
  addSource,
  getSource,
  listSources,
  removeSource,
  sourcesArchive,
  sourceTotals,
} from '../services/source.service';
import { storedContent } from '../services/storedFile.service';
import { signedLink } from '../utils/signing';
import type { Controller } from './controller';

const show = (ctx: CompanyContext, source: SourceRow) => ({
  ...source,
  downloadUrl: signedLink(ctx, 'getSourceContent', { id: source.id }),
});

export const add: Controller<'addSource'> = async (ctx, input) =>
  show(ctx, await addSource(ctx, input));

export const list: Controller<'listSources'> = async (ctx, input) => {
  const page = await listSources(ctx, input);
  return { ...page, items: page.items.map((source) => show(ctx, source)) };
};

export const summary: Controller<'getSourceSummary'> = async (ctx, { id }) => ({
  ...(await sourceTotals(ctx, id)),
  archiveUrl: signedLink(ctx, 'getSourcesArchive', { id }),
});

export const remove: Controller<'removeSource'> = (ctx, { id }) => removeSource(ctx, id);

export const content: Controller<'getSourceContent'> = async (ctx, { id }) => {
  const { name, fileKey, bytes } = await getSource(ctx, id);
  return {
    ...storedContent(ctx, fileKey, bytes),
    contentType: 'application/octet-stream',
    downloadAs: name,
  };
};

export const archive: Controller<'getSourcesArchive'> = (ctx, { id }) => sourcesArchive(ctx, id);
