import type { Storefront } from '@dormer/domain';
import { createContext, use } from 'react';

export const StorefrontContext = createContext<Storefront | null>(null);

export function useStorefront() {
  const storefront = use(StorefrontContext);
  if (!storefront) throw new Error('This page is outside a company’s site');
  return storefront;
}
