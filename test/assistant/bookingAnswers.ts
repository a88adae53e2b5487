import type { CannedAnswers } from './cannedAssistant';

const STREET =
  /\d+ (?:[a-z]+ ){1,3}(?:st|street|ave|avenue|rd|road|dr|drive|ln|lane|blvd|way|ct|court)\b(?:, [a-z ]+,? [a-z]{2} \d{5})?/i;

const wordsOf = (text: string) =>
  (text.toLowerCase().match(/[a-z]{4,}/g) ?? []).map((word) => word.replace(/s$/, ''));

function timeIn(message: string) {
  const [, hour, minute = '00', half] = /\b(\d{1,2})(?::(\d\d))? ?([ap])m\b/i.exec(message) ?? [];
  if (!hour) return /\b\d\d:\d\d|morning|afternoon/.exec(message.toLowerCase())?.[0];
  const hours = (Number(hour) % 12) + (half?.toLowerCase() === 'p' ? 12 : 0);
  return `${String(hours).padStart(2, '0')}:${minute}`;
}

function dayIn(message: string, daysFromToday: Record<string, string>) {
  const [today, ...coming] = Object.keys(daysFromToday);
  const weekday = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*day/.exec(message.toLowerCase())?.[1];
  if (weekday) return coming.find((day) => daysFromToday[day]?.toLowerCase().startsWith(weekday));
  if (/tomorrow/i.test(message)) return coming[0];
  return /today/i.test(message) ? today : /\d{4}-\d\d-\d\d/.exec(message)?.[0];
}

export const bookingAnswers: CannedAnswers = {
  /** Reads a message by keywords, from the same prompt that a model gets. */
  booking(messages) {
    const facts = JSON.parse(/^Facts: (.*)$/m.exec(messages[0]?.content ?? '')?.[1] ?? '');
    const { form, message } = JSON.parse(messages.at(-1)?.content ?? '');
    const offered: string[] = facts.services.map(({ name }: { name: string }) => name);
    const named = wordsOf(message).flatMap(
      (word) => offered.find((name) => wordsOf(name).includes(word)) ?? [],
    );
    const size = /(\d[\d,]*) ?(?:sq|square)|^(\d[\d,]*)$/i.exec(message);
    return {
      services: named.length > 0 ? [...form.services, ...named] : null,
      address: STREET.exec(message)?.[0] ?? null,
      sqft: size && parseInt(size[0].replaceAll(',', '')),
      accessNotes: /(?:lockbox|gate code)[^,.]*/i.exec(message)?.[0] ?? null,
      day: dayIn(message, facts.daysFromToday) ?? null,
      time: timeIn(message) ?? null,
      reply: messages.length > 2 ? 'Got it.' : 'Happy to help.',
    };
  },
};
