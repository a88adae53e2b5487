import { once } from 'node:events';
import { Refusal } from '@dormer/domain';
import * as z from 'zod';
import type { AssistantRequest } from '../adapters/assistant.adapter';
import type { Context } from '../context';

// A whole call has 15 seconds. The rest is for the work around the model, and for the network.
const TIMEOUT_MS = 13_000;

interface Question<T> extends Pick<AssistantRequest, 'name' | 'messages'> {
  schema: z.ZodType<T>;
  /** In place of the usual time-out, for several questions that must share one. */
  signal?: AbortSignal;
}

export const assistantDeadline = () => AbortSignal.timeout(TIMEOUT_MS);

const unavailable = () =>
  new Refusal('ASSISTANT_UNAVAILABLE', 'The assistant is not available just now.');

/** The model's answer, in the schema's shape. What it says is still not to be trusted. */
export async function askAssistant<T>(
  { assistant, log }: Context,
  { name, schema, messages, signal = assistantDeadline() }: Question<T>,
): Promise<T> {
  if (!assistant) throw unavailable();

  // Model servers hold the answer to the schema, but do not show the schema to the model.
  const jsonSchema = z.toJSONSchema(schema, { io: 'input' });
  const shape = `\n\nAnswer with JSON that fits this schema:\n${JSON.stringify(jsonSchema)}`;
  const prompt = messages.map((message) =>
    message.role === 'system' ? { ...message, content: message.content + shape } : message,
  );
  try {
    signal.throwIfAborted();
    const answer = await Promise.race([
      assistant.answer({ name, messages: prompt, jsonSchema, signal }),
      once(signal, 'abort').then(() => signal.throwIfAborted()),
    ]);
    return schema.parse(answer);
  } catch (error) {
    // A syntax error quotes the answer, which may hold a client's access notes.
    const reason = error instanceof SyntaxError ? 'The answer is not JSON' : String(error);
    log.warn('The assistant gave no usable answer', { name, reason });
    throw unavailable();
  }
}
