import { useEffect, useState } from 'react';
import { keep, readKept } from '../services/storage';

/** State that outlasts a reload of this tab, which a phone may do while its owner reads mail. */
export function useKept<T>(name: string, initial: T) {
  const [value, setValue] = useState<T>(() => readKept<T>(name) ?? initial);
  useEffect(() => keep(name, value), [name, value]);
  return [value, setValue] as const;
}
