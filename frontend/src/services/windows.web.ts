import { newId } from './newId';

const own = newId();
// Over plain HTTP there are no locks, and each tab takes itself for the only one.
const locks = navigator.locks as LockManager | undefined;

// The browser lets go of the lock when the tab closes, however that happens.
void locks?.request(own, () => new Promise(() => undefined));

export const windows = {
  own,
  async others() {
    const { held = [] } = (await locks?.query()) ?? {};
    return held.flatMap(({ name }) => (name && name !== own ? name : []));
  },
};
