import { isTransient, problemOf } from './refusal';

/**
 * Gives each write an idempotency key. One whose reply was lost keeps its key, so that pressing
 * the button again does it only once.
 */
export function createWriteKeys(newKey: () => string) {
  const unanswered = new Map<string, string>();
  return async <T>(write: unknown, send: (key: string) => Promise<T>) => {
    const name = JSON.stringify(write);
    const key = unanswered.get(name) ?? newKey();
    unanswered.delete(name);
    try {
      return await send(key);
    } catch (error) {
      if (isTransient(problemOf(error))) unanswered.set(name, key);
      throw error;
    }
  };
}
