import mediaInfoFactory from 'mediainfo.js';
import type { ByteRange } from '../adapters/storage.adapter';

const MAX_BYTES_READ = 32 * 2 ** 20;
const MAX_SECONDS = 24 * 60 * 60;

/** A video's upright size and its length, if its headers say. */
export async function readVideoFacts(bytes: number, read: (range: ByteRange) => Promise<Buffer>) {
  const mediaInfo = await mediaInfoFactory();
  let bytesRead = 0;
  try {
    const { media } = await mediaInfo.analyzeData(bytes, (length, start) =>
      (bytesRead += length) > MAX_BYTES_READ
        ? new Uint8Array()
        : read({ start, end: start + length - 1 }),
    );
    const video = media?.track.find((track) => track['@type'] === 'Video');
    if (!video?.Width || !video.Height) return undefined;

    const { Width, Height, Rotation, Duration } = video;
    const isOnItsSide = Math.round(Number(Rotation)) % 180 === 90;
    return {
      width: isOnItsSide ? Height : Width,
      height: isOnItsSide ? Width : Height,
      seconds: Duration && Duration < MAX_SECONDS ? Math.round(Duration) : null,
    };
  } finally {
    mediaInfo.close();
  }
}
