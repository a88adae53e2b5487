const FIRST_MS = 500;
const LONGEST_MS = 15_000;

/** Doubles with each failure. It is partly random, so that devices do not all return at once. */
export const backoffMs = (failures: number) =>
  Math.min(FIRST_MS * 2 ** failures, LONGEST_MS) * (0.5 + Math.random() / 2);
