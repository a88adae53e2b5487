import { problemOf } from '@dormer/domain';
import { useState, type SyntheticEvent } from 'react';
import { perform } from '../../services/api';
import type { Booking } from './useBooking';

/** Sends a message with the form as it stands, and puts what comes back into the form. */
export function useChat({ chat, setChat, forgetEndedChat, filled, set }: Booking) {
  const [typed, setTyped] = useState('');
  const [unanswered, setUnanswered] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const turnsWith = (text: string) => [...chat.turns, { from: 'client' as const, text }];

  async function ask(message: string) {
    const { conversationId, reply, slots, draft } = await perform('chatToBook', {
      message,
      conversationId: chat.conversationId,
      draft: filled,
    });
    setChat({
      conversationId,
      slots,
      turns: [...turnsWith(message), { from: 'assistant', text: reply }],
    });
    // Only what the assistant changed, so that what was typed meanwhile stays.
    for (const name of ['address', 'sqft', 'accessNotes', 'startAt'] as const) {
      if ((draft[name] ?? '') !== (filled[name] ?? '')) set({ [name]: String(draft[name] ?? '') });
    }
    const { serviceIds = [] } = draft;
    if (serviceIds.join() !== (filled.serviceIds ?? []).join()) set({ serviceIds });
  }

  async function send(event: SyntheticEvent) {
    event.preventDefault();
    const message = typed.trim();
    if (!message || unanswered) return;
    setTyped('');
    setProblem(undefined);
    setUnanswered(message);
    await ask(message).catch((error: unknown) => {
      forgetEndedChat(problemOf(error));
      setProblem(problemOf(error).message);
      setTyped((since) => `${message} ${since}`.trim());
    });
    setUnanswered(undefined);
  }

  const turns = unanswered ? turnsWith(unanswered) : chat.turns;
  return { turns, typed, setTyped, isWaiting: !!unanswered, problem, send };
}
