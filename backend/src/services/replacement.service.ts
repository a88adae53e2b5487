import { revisedPhotos } from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as finalModel from '../models/final.model';
import type { FinalRow } from '../models/final.model';
import * as galleryModel from '../models/jobGallery.model';
import * as editTaskModel from '../models/task.model';
import { idsOf, listFinals } from './final.service';

export const findRevisedPhotos = async (tx: CompanyContext, jobId: string, fileIds: string[]) =>
  revisedPhotos(fileIds, {
    files: await listFinals(tx, jobId),
    editTasks: await editTaskModel.listForJob(tx, jobId),
  });

/** The old photo stays, unpublished, just behind the new one. Every version points at the newest. */
export async function replacePhoto(tx: CompanyContext, old: FinalRow, fix: FinalRow) {
  const { jobId } = old;
  const others = (await listFinals(tx, jobId)).filter(({ id }) => id !== fix.id);
  const versions = others.filter(({ id, replacedById }) => [id, replacedById].includes(old.id));
  await finalModel.update(tx, idsOf(versions), { published: false, replacedById: fix.id });
  await finalModel.reorder(
    tx,
    idsOf(others).flatMap((id) => (id === old.id ? [fix.id, id] : id)),
  );
  if ((await galleryModel.find(tx, jobId))?.coverId === old.id) {
    await galleryModel.save(tx, jobId, { coverId: fix.id });
  }
}
