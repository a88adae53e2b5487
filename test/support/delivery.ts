import sharp from 'sharp';
import { addFinal } from './media';
import type { Studio } from './studio';

/** Books a job and publishes these files on it, in order. `settle` waits for their sizes. */
export async function publishedJob(
  studio: Studio,
  settle: (jobId: string) => Promise<unknown>,
  finals: [name: string, content?: Buffer][] = [['front.jpg'], ['kitchen.jpg']],
  draft: Parameters<Studio['book']>[0] = {},
) {
  const { id } = await studio.book(draft);
  const fileIds = [];
  for (const [name, content] of finals)
    fileIds.push((await addFinal(studio.owner, id, name, content)).id);
  await settle(id);
  await studio.owner.call('publishFiles', { id });
  return { id, fileIds };
}

/** For a photo that was one flat colour. */
export const isWatermarked = async (photo: Buffer) =>
  (await sharp(photo).stats()).channels[0].stdev > 10;
