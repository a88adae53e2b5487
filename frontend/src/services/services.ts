import { createContext, use, type ComponentType } from 'react';
import type { ApiClient } from './apiClient';
import type { Billing } from './billing';
import type { PushChannel } from './pushChannel';
import type { Realtime } from './realtime';

/** The outside world, as an entry point hands it in. */
export interface Services {
  /** The server's address, without a path. */
  origin: string;
  api: ApiClient;
  realtime: Realtime;
  billing?: Billing;
  push?: PushChannel;
  reportCrash?(error: unknown): void;
  /** Drawn under the sign-in form. */
  SignInFooter?: ComponentType<{ onSignedIn(): void }>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app was not made by buildApp');
  return services;
}
