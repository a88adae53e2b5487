import {
  Refusal,
  teamTable,
  unreachable,
  wholeList,
  type Output,
  type Parsed,
  type TeamCall,
} from '@dormer/domain';
import type { ApiClient, CallOptions } from '../../frontend/src/services/apiClient';

export type Answers = {
  [N in TeamCall]?: (input: Parsed<N>, options: CallOptions) => Output<N> | Promise<Output<N>>;
};

/**
 * The API client in memory. It holds uploads and idempotency keys as the server does, and checks
 * inputs against the contracts. A list with no answer of its own is empty.
 */
export function createFakeApi(given: Answers = {}) {
  const uploads = new Map<string, { name: string; content: Buffer }>();
  const replies = new Map<string, unknown>();
  const chunkSize = 2 ** 20;

  const answers: Answers = {
    startUpload({ name }) {
      const uploadId = crypto.randomUUID();
      uploads.set(uploadId, { name, content: Buffer.alloc(0) });
      return { uploadId, chunkSize, offset: 0 };
    },
    getUpload: ({ id }) => ({ offset: uploads.get(id).content.length, chunkSize }),
    completeUpload: ({ id }) => ({ fileKey: id }),
    cancelUpload: ({ id }) => void uploads.delete(id),
    ...given,
  };

  async function overNetwork<T>(name: TeamCall, serve: () => Promise<T>) {
    const fate = fake.network(name);
    if (fate === 'down') throw unreachable();
    if (fate === 'up') return serve();
    await serve().catch(() => undefined);
    throw unreachable();
  }

  const api: ApiClient = {
    call: (name, input, options = {}) =>
      overNetwork(name, async () => {
        const key = options.idempotencyKey;
        if (replies.has(key)) return replies.get(key);
        fake.calls.push({ name, input });

        const isList = teamTable[name].output.safeParse(wholeList([])).success;
        const answer = answers[name] ?? (isList ? () => wholeList([]) : undefined);
        if (!answer) throw new Refusal('NOT_FOUND', `The fake has no answer to ${name}`);
        const reply = await answer(teamTable[name].input.parse(input), options);
        const copy = JSON.parse(JSON.stringify(reply ?? null));
        if (key) replies.set(key, copy);
        return copy;
      }),

    sendChunk: (id, offset, chunk) =>
      overNetwork('sendChunk', async () => {
        const upload = uploads.get(id);
        if (offset !== upload.content.length)
          throw new Refusal('WRONG_OFFSET', '', { offset: upload.content.length });
        upload.content = Buffer.concat([upload.content, chunk]);
        return upload.content.length;
      }),

    signIn: async (email, code) => void (await api.call('signIn', { email, code })),
    signOut: async () => undefined,
  };

  const fake = {
    ...api,
    answers,
    uploads,
    calls: [] as { name: TeamCall; input: unknown }[],
    /** A test replaces this to decide each call's fate. */
    network: (_name: TeamCall): 'up' | 'down' | 'reply lost' => 'up',
  };
  return fake;
}
