// The app's dev entry point: the real app, with stand-ins handed in.
import { buildApp } from '@dormer/frontend/src/buildApp';
import { connectTo } from '@dormer/frontend/src/services/connectTo';
import { serverAddress } from '@dormer/frontend/src/services/serverAddress';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { localBilling } from './localBilling';
import { localPush } from './localPush';
import { TestLogins } from './TestLogins';

// To a phone, "localhost" is the phone. The server is on the machine that Metro runs on.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const services = connectTo(serverAddress().replace('localhost', metroHost));

registerRootComponent(
  buildApp({
    ...services,
    billing: localBilling(services),
    push: localPush,
    SignInFooter: TestLogins,
  }),
);
