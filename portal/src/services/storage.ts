import { slug } from './transport';

/** With site data blocked, a browser throws at any use of its storage. The page carries on without. */
function ifAllowed<T>(action: () => T) {
  try {
    return action();
  } catch {
    return undefined;
  }
}

const keyOf = (name: string) => `${slug} ${name}`;

export const readKept = <T>(name: string) =>
  ifAllowed((): T | null => JSON.parse(sessionStorage.getItem(keyOf(name)) ?? 'null'));

export const keep = (name: string, value: unknown) =>
  ifAllowed(() => sessionStorage.setItem(keyOf(name), JSON.stringify(value ?? null)));

export const forgetKept = (name: string) => ifAllowed(() => sessionStorage.removeItem(keyOf(name)));

export const forgetAllKept = () => ifAllowed(() => sessionStorage.clear());

export const tellOtherTabs = (news: string) =>
  ifAllowed(() => localStorage.setItem(news, String(Date.now())));

export const onNewsFromOtherTab = (news: string, listener: () => unknown) =>
  window.addEventListener('storage', ({ key }) => key === news && listener());
