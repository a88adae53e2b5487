import type { DeliveredFile, MediaKind } from '@dormer/domain';

const LONG_EDGES = { thumbnail: 512, '1024': 1024, '2048': 2048 };

export const filesOfKind = (files: DeliveredFile[], kind: MediaKind) =>
  files.filter((file) => file.kind === kind);

export const aspectOf = ({ width, height }: DeliveredFile) =>
  width && height ? width / height : 16 / 9;

/** Lets the browser fetch the smallest of these previews that is sharp on its screen. */
export const sourcesOf = (photo: DeliveredFile, sizes: (keyof typeof LONG_EDGES)[]) =>
  sizes
    .map((size) => {
      const width = Math.ceil(LONG_EDGES[size] * Math.min(aspectOf(photo), 1));
      return `${photo.previews?.[size]} ${width}w`;
    })
    .join(', ');
