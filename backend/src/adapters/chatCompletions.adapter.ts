import * as z from 'zod';
import type { AssistantClient } from './assistant.adapter';

// A model held to a schema can run on in white space, so its answer needs an end.
const MAX_TOKENS = 2048;

const choice = z.object({ message: z.object({ content: z.string() }) });
const completion = z.object({ choices: z.tuple([choice]) });

/** The company's own model server: llama.cpp, Ollama or vLLM. `url` ends in /v1. */
export const chatCompletionsAssistant = (url: string, model?: string): AssistantClient => ({
  async answer({ name, messages, jsonSchema, signal }) {
    const response = await fetch(`${url}/chat/completions`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        model,
        messages,
        max_tokens: MAX_TOKENS,
        response_format: { type: 'json_schema', json_schema: { name, schema: jsonSchema } },
      }),
      redirect: 'error',
      signal,
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`The model server answered ${response.status}`);
    return JSON.parse(completion.parse(JSON.parse(body)).choices[0].message.content);
  },
});
