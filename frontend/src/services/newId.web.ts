/** A version 4 UUID. A browser has its own `randomUUID` only over HTTPS. */
export function newId() {
  const random = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, at: number) =>
    ((random[at] ?? 0) % 16).toString(16),
  );
}
