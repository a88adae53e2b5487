/** A browser can have the app open in several tabs at once. A phone has only the one. */
export const windows = {
  own: 'app',
  others: () => Promise.resolve<string[]>([]),
};
