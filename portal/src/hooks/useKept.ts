import { useEffect, useState } from 'react';
import { slug } from '../services/api';

/** State that outlasts a reload of this tab, which a phone may do while its owner reads mail. */
export function useKept<T>(name: string, initial: T) {
  const key = `${slug} ${name}`;
  const [value, setValue] = useState<T>(
    () => JSON.parse(sessionStorage.getItem(key) ?? 'null') ?? initial,
  );
  useEffect(() => sessionStorage.setItem(key, JSON.stringify(value ?? null)), [key, value]);
  return [value, setValue] as const;
}

export const forgetKept = (name: string) => sessionStorage.removeItem(`${slug} ${name}`);
