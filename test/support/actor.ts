import request from 'supertest';
import {
  contracts,
  requestFor,
  unwrap,
  type CallName,
  type Input,
  type Output,
} from '@dormer/domain';

export type Actor = ReturnType<typeof actor>;

/** Calls a running server over HTTP as one person. `slug` is filled in on portal calls. */
export function actor(origin: string, token?: () => string | undefined, slug?: string) {
  /** The raw supertest request, for statuses and headers. */
  function send(name: CallName, input: object = {}) {
    const contract = contracts[name];
    const onPortal = contract.path.includes(':slug') && { slug };
    const { method, url, body } = requestFor(contract, { ...onPortal, ...input });
    const call = request(origin)[method.toLowerCase()](url);
    const bearer = token?.();
    if (bearer) call.auth(bearer, { type: 'bearer' });
    return 'rawBody' in contract ? call.set('Upload-Offset', '0') : call.send(body);
  }

  /** The call's data. A refusal is thrown. */
  async function call<N extends CallName>(name: N, input?: Omit<Input<N>, 'slug'>) {
    return unwrap<Output<N>>((await send(name, input)).body);
  }

  const sendChunk = (id: string, offset: number, bytes: Buffer) =>
    send('sendChunk', { id })
      .set('Upload-Offset', String(offset))
      .type('application/octet-stream')
      .send(bytes);

  /** Uploads a file and gives its fileKey. */
  async function upload(name: string, content: Buffer, contentType = 'application/octet-stream') {
    const { uploadId: id, chunkSize } = await call('startUpload', {
      name,
      contentType,
      bytes: content.length,
    });
    for (let offset = 0; offset < content.length; offset += chunkSize) {
      unwrap((await sendChunk(id, offset, content.subarray(offset, offset + chunkSize))).body);
    }
    return (await call('completeUpload', { id })).fileKey;
  }

  return { send, call, sendChunk, upload, token: () => token?.() };
}
