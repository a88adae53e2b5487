import type {
  AssistantClient,
  AssistantRequest,
} from '../../backend/src/adapters/assistant.adapter';
import { bookingAnswers } from './bookingAnswers';
import { reelAnswers } from './reelAnswers';

/** Answers by the name of the request. */
export type CannedAnswers = Record<string, (messages: AssistantRequest['messages']) => unknown>;

const answers: CannedAnswers = { ...bookingAnswers, ...reelAnswers };

/** Stands in for a language model, in tests and in `npm run dev`. */
export const cannedAssistant: AssistantClient = {
  answer: async ({ name, messages }) => answers[name]?.(messages),
};
