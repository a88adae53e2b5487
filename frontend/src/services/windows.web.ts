const own = crypto.randomUUID();

// The browser lets go of the lock when the tab closes, however that happens.
void navigator.locks.request(own, () => new Promise(() => undefined));

export const windows = {
  own,
  async others() {
    const { held = [] } = await navigator.locks.query();
    return held.flatMap(({ name }) => (name && name !== own ? name : []));
  },
};
