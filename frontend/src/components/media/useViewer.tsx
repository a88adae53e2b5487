import type { MediaFile } from '@dormer/domain';
import { useState } from 'react';
import { Lightbox } from './Lightbox';

/** A full-screen viewer over `files`, drawn where `viewer` is put. */
export function useViewer(files: MediaFile[]) {
  const [open, setOpen] = useState<{ id: string; place: number }>();
  const view = (id?: string) =>
    setOpen(id ? { id, place: files.findIndex((each) => each.id === id) } : undefined);
  // When the open file is deleted, the viewer goes on to the one that takes its place.
  const file =
    open && (files.find(({ id }) => id === open.id) ?? files[open.place] ?? files.at(-1));
  if (open && file?.id !== open.id) view(file?.id);
  return { view, viewer: file && <Lightbox files={files} file={file} onView={view} /> };
}
