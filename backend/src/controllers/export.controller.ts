import { Readable } from 'node:stream';
import { EXPORT_KINDS, wholeList } from '@dormer/domain';
import { countExports, exportFile } from '../services/export.service';
import { signedLink } from '../utils/signing';
import type { Controller, FileReply } from './controller';

export const csvReply = (file: { name: string; content: AsyncIterable<string> }): FileReply => ({
  contentType: 'text/csv; charset=utf-8',
  downloadAs: `${file.name}.csv`,
  open: () => Readable.from(file.content, { objectMode: false }),
});

export const list: Controller<'listExports'> = async (ctx) => {
  const counts = await countExports(ctx);
  return wholeList(
    EXPORT_KINDS.map((kind) => ({
      kind,
      count: counts[kind],
      url: signedLink(ctx, 'downloadExport', { kind }),
    })),
  );
};

export const download: Controller<'downloadExport'> = (ctx, { kind }) =>
  csvReply(exportFile(ctx, kind));
