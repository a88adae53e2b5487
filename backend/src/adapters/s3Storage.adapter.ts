import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import {
  DeleteObjectsCommand,
  GetObjectCommand,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { S3Settings } from '../config/settings';
import type { Storage } from './storage.adapter';

// Each slow download holds a connection, so the SDK's limit of 50 would make uploads wait.
const AGENT = { maxSockets: Infinity };

export function s3Storage(settings: S3Settings): Storage {
  const Bucket = settings.S3_BUCKET;
  const client = new S3Client({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    forcePathStyle: true,
    // Not every store knows the newer checksums that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5000,
      requestTimeout: 30_000,
      throwOnRequestTimeout: true,
      httpAgent: AGENT,
      httpsAgent: AGENT,
    },
  });

  return {
    // No object is larger than a chunk, and the SDK can retry a buffer but not a stream.
    async put(Key, content) {
      const Body = Buffer.isBuffer(content) ? content : await buffer(content);
      await client.send(new PutObjectCommand({ Bucket, Key, Body }));
    },

    // A store answers a put only when the object is safe.
    secure: () => Promise.resolve(true),

    async get(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await client.send(new GetObjectCommand({ Bucket, Key, Range }))).Body as Readable;
    },

    async removeFolder(folder) {
      for await (const { Contents = [] } of paginateListObjectsV2(
        { client },
        { Bucket, Prefix: `${folder}/` },
      )) {
        if (Contents.length === 0) continue;
        const Delete = { Objects: Contents.map(({ Key }) => ({ Key })) };
        const { Errors = [] } = await client.send(new DeleteObjectsCommand({ Bucket, Delete }));
        if (Errors[0]) throw new Error(`The store would not delete a file: ${Errors[0].Code}`);
      }
    },
  };
}
