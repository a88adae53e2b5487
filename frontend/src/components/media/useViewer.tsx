import type { MediaFile } from '@dormer/domain';
import { useState } from 'react';
import { Lightbox } from './Lightbox';

/** A full-screen viewer over `files`, drawn where `viewer` is put. */
export function useViewer(files: MediaFile[]) {
  const [id, view] = useState<string>();
  const file = files.find((each) => each.id === id);
  return { view, viewer: file && <Lightbox files={files} file={file} onView={view} /> };
}
