export interface AssistantRequest {
  /** Names the shape of the answer. */
  name: string;
  messages: { role: 'system' | 'user' | 'assistant'; content: string }[];
  jsonSchema: object;
  signal: AbortSignal;
}

export interface AssistantClient {
  /** The model's answer, parsed but not yet trusted. */
  answer(request: AssistantRequest): Promise<unknown>;
}
