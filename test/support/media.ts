import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import type { Actor } from './actor';

export const plainPhoto = ({ width = 60, height = 40, background = 'teal' } = {}) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** Random bytes behind an MP4's opening box. It is taken for a video, and does not play. */
export function videoOfBytes(bytes: number) {
  const video = randomBytes(bytes);
  video.write('\0\0\0\x18ftypmp42\0\0\0\0mp42isom\0\0\0\0mdat', 'latin1');
  return video;
}

/** Uploads a final. A photo stays "processing" until the queued work is done. */
export async function addFinal(
  person: Actor,
  jobId: string,
  name = 'front.jpg',
  content?: Buffer,
  editTaskId?: string,
) {
  const fileKey = await person.upload(name, content ?? (await plainPhoto()));
  return person.call('addFinal', { id: jobId, fileKey, editTaskId });
}

export const addSource = async (
  person: Actor,
  jobId: string,
  name = 'DSC_0001.NEF',
  content: Buffer = randomBytes(100),
) => person.call('addSource', { id: jobId, fileKey: await person.upload(name, content) });
