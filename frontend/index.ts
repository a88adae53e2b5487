import { registerRootComponent } from 'expo';
import { buildApp } from './src/buildApp';
import { connectTo } from './src/services/connectTo';
import { startCrashReports } from './src/services/crashReports';
import { serverAddress } from './src/services/serverAddress';

registerRootComponent(
  buildApp({ ...connectTo(serverAddress()), reportCrash: startCrashReports() }),
);
