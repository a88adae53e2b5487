import { pipeline } from 'node:stream/promises';
import { safeFileName } from '@dormer/domain';
import contentDisposition from 'content-disposition';
import type { Request, Response } from 'express';
import type { FileReply } from '../controllers/controller';

const UNSATISFIABLE = -1;

function rangeAskedFor(req: Request, { ranges, bytes, version }: FileReply) {
  const ifRange = req.get('If-Range');
  if (!ranges || bytes === undefined || (ifRange && ifRange !== `"${version}"`)) return undefined;
  const asked = req.range(bytes, { combine: true });
  if (asked === UNSATISFIABLE) return asked;
  return Array.isArray(asked) && asked.length === 1 ? asked[0] : undefined;
}

export async function sendFile(req: Request, res: Response, file: FileReply) {
  // A browser asks again before using its copy, so taking a file back works at once.
  res.set('Cache-Control', 'private, no-cache, no-transform');
  if (file.version) res.set('ETag', `"${file.version}"`);
  if (req.fresh) return void res.status(304).end();

  const range = rangeAskedFor(req, file);
  if (range === UNSATISFIABLE)
    return void res.status(416).set('Content-Range', `bytes */${file.bytes}`).end();

  const content = await file.open(range);
  const length = range ? range.end - range.start + 1 : file.bytes;
  // Whatever the file holds, it cannot run as a page of ours.
  res.set({
    'Content-Type': file.contentType,
    'Content-Security-Policy': "default-src 'none'; sandbox",
  });
  if (file.downloadAs)
    res.set('Content-Disposition', contentDisposition(safeFileName(file.downloadAs)));
  if (file.ranges) res.set('Accept-Ranges', 'bytes');
  if (length !== undefined) res.set('Content-Length', String(length));
  if (range)
    res.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${file.bytes}`);

  if (req.method === 'HEAD') {
    content.destroy();
    res.end();
  } else {
    await pipeline(content, res);
  }
}
