import { registerRootComponent } from 'expo';
import { buildApp } from './src/buildApp';
import { connectTo } from './src/services/connectTo';
import { serverAddress } from './src/services/serverAddress';

registerRootComponent(buildApp(connectTo(serverAddress())));
