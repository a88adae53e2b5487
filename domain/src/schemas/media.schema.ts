import * as z from 'zod';
import { id, requiredText, timestamp, webAddress } from './common.schema';

export const MAX_FINALS = 1000;
export const MAX_SOURCES = 2000;
export const MAX_TOUR_LINKS = 10;
export const MAX_MEGAPIXELS = 250;

export const DOWNLOAD_SIZES = ['original', '2048', '1024'] as const;
export const downloadSize = z.enum(DOWNLOAD_SIZES);
export type DownloadSize = z.infer<typeof downloadSize>;

export const fileSize = z.enum([...DOWNLOAD_SIZES, 'thumbnail']);
export type FileSize = z.infer<typeof fileSize>;
export type PhotoSize = Exclude<FileSize, 'original'>;
export type SizedBytes = Record<PhotoSize, number>;

export const mediaKind = z.enum(['photo', 'video', 'document']);
export type MediaKind = z.infer<typeof mediaKind>;

/** A final, as the team sees it. */
export const mediaFile = z.object({
  id,
  jobId: id,
  editTaskId: id.nullable(),
  fileKey: id,
  name: z.string(),
  kind: mediaKind,
  status: z.enum(['processing', 'ready', 'failed']),
  /** Why it failed, written for the user. */
  failure: z.string().nullable(),
  bytes: z.int(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  seconds: z.int().nullable(),
  published: z.boolean(),
  /** The revised photo that took its place, which may since have been deleted. */
  replacedById: id.nullish(),
  /** Only a photo that is ready has one. */
  thumbnailUrl: z.string().nullable(),
  /** A ready photo at 2048 px, or a video to play. */
  previewUrl: z.string().nullable(),
  downloadUrl: z.string(),
});
export type MediaFile = z.infer<typeof mediaFile>;

export const tourLink = z.object({
  label: requiredText(60, 'Say what the link opens'),
  url: webAddress,
});
export type TourLink = z.infer<typeof tourLink>;

/** What a gallery has beside the job's `files`, which are in gallery order. */
export const jobGallery = z.object({
  coverId: id.nullable(),
  tourLinks: z.array(tourLink),
  /** When the client was last told of the gallery. */
  mailedAt: timestamp.nullable(),
  /** Every original in one ZIP. */
  archiveUrl: z.string(),
});
export type JobGallery = z.infer<typeof jobGallery>;

export const sourceFile = z.object({
  id,
  jobId: id,
  fileKey: id,
  name: z.string(),
  bytes: z.int(),
  createdAt: timestamp,
  downloadUrl: z.string(),
});
export type SourceFile = z.infer<typeof sourceFile>;
