// npm run dev
import { setTimeout as pause } from 'node:timers/promises';
import concurrently from 'concurrently';
import { productionAdapters } from '../backend/src/adapters/production';
import { openContext } from '../backend/src/backend';
import { migrate } from '../backend/src/config/migrations';
import { DEMO_SLUG } from './demo/cast';
import { seedDemo } from './demo/seed';
import { startFrontDoor } from './frontDoor';
import { startMailCatcher } from './mailCatcher';
import { createDevDatabase } from './postgres';
import { devSettings, ports } from './settings';

await createDevDatabase().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

console.log('Preparing the database and the demo company…');
const ctx = openContext(devSettings, productionAdapters(devSettings));
await migrate(devSettings.DATABASE_URL, ctx.log);
await seedDemo(ctx);
await startFrontDoor(ctx, await startMailCatcher(ports.smtp));

const { result } = concurrently(
  [
    { name: 'server', command: 'tsx watch --clear-screen=false dev/server.ts' },
    {
      name: 'metro',
      command: `expo start --web --port ${ports.metro}`,
      cwd: 'dev/app',
      env: {
        PUBLIC_URL: devSettings.PUBLIC_URL,
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

void result.then(
  () => process.exit(0),
  () => process.exit(1),
);

for (const address of [
  `http://127.0.0.1:${ports.api}/health`,
  `http://localhost:${ports.metro}/status`,
]) {
  while (!(await fetch(address).catch(() => undefined))) await pause(200);
}

const at = devSettings.PUBLIC_URL;
console.log(`
  Start here     ${at}/dev
  Team app       ${at}/app
  Client portal  ${at}/p/${DEMO_SLUG}
  Mail           ${at}/dev/mail
  API            ${at}/api/v1/docs
  Metro          http://localhost:${ports.metro}
`);
