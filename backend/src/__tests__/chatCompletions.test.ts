import * as z from 'zod';
import { startModelServer } from '../../../test/assistant/modelServer';
import { chatCompletionsAssistant } from '../adapters/chatCompletions.adapter';
import { askAssistant } from '../services/assistant.service';

let model;
beforeAll(async () => void (model = await startModelServer()));
afterAll(() => model.stop());

const log = { warn: jest.fn() };
const question = {
  name: 'greeting',
  schema: z.object({ word: z.string() }),
  messages: [
    { role: 'system', content: 'Greet.' },
    { role: 'user', content: 'Hello' },
  ],
};
function ask(answer, signal?) {
  model.assistant = { answer };
  const assistant = chatCompletionsAssistant(model.url, 'small');
  return askAssistant({ assistant, log }, { ...question, signal });
}
const UNAVAILABLE = { code: 'ASSISTANT_UNAVAILABLE' };

test('the schema goes both in the request’s format and in the prompt', async () => {
  const answer = jest.fn().mockResolvedValue({ word: 'Hi', extra: true });
  expect(await ask(answer)).toEqual({ word: 'Hi' });
  const [{ name, jsonSchema, messages }] = answer.mock.lastCall;
  expect([name, jsonSchema.required]).toEqual(['greeting', ['word']]);
  expect(messages[0].content).toContain(JSON.stringify(jsonSchema));
  expect(messages[1]).toEqual(question.messages[1]);
});

test.each([
  ['an error', () => Promise.reject(new Error('No such model'))],
  ['no content', async () => undefined],
  ['the wrong shape', async () => ({ word: 7 })],
])('a server that answers with %s is unavailable', (_, answer) =>
  expect(ask(answer)).rejects.toMatchObject(UNAVAILABLE),
);

test('a model that is still thinking at the deadline is unavailable', async () => {
  const deadline = new AbortController();
  const dawdle = () => new Promise(() => deadline.abort());
  await expect(ask(dawdle, deadline.signal)).rejects.toMatchObject(UNAVAILABLE);
});

test('with no model set, the assistant is unavailable', () =>
  expect(askAssistant({ log }, question)).rejects.toMatchObject(UNAVAILABLE));
