import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { seedDemo } from '../../../dev/demo/seed';
import { actor } from '../../../test/support/actor';
import * as accountModel from '../models/account.model';
import { startSession } from '../services/session.service';
import { refusalOf, testServer, WITHOUT_MAIL } from './support/server';

const server = testServer(WITHOUT_MAIL);

test('anyone can delete their account, which ends it everywhere and keeps their history', async () => {
  const { owner, photographer, book } = await server.studio();
  const job = await photographer.call('moveJob', { ...(await book()), to: 'shot' });
  const { refreshToken } = await startSession(server.ctx, 'team', photographer.account.id);
  const { closed } = await server.listen(photographer);

  await photographer.call('deleteAccount');
  await closed;
  expect((await refusalOf(photographer.call('getMe'))).code).toBe('NOT_SIGNED_IN');
  expect((await refusalOf(server.anyone.call('renewSession', { refreshToken }))).code).toBe(
    'NOT_SIGNED_IN',
  );
  expect((await owner.call('getJob', { id: job.id })).stageEvents).toMatchObject([
    { byName: 'Pavel Reyes' },
  ]);
});

test('the last owner cannot leave a company behind, and only the last can delete it', async () => {
  const { owner, hire } = await server.studio();
  expect((await refusalOf(owner.call('deleteAccount'))).code).toBe('LAST_OWNER');
  expect((await refusalOf(owner.call('deleteCompany', { name: 'Other' }))).code).toBe('WRONG_NAME');
  await hire('owner', 'Pat');
  expect((await refusalOf(owner.call('deleteCompany', { name: 'Gable Media' }))).code).toBe(
    'OTHER_OWNERS',
  );
});

test('deleting a busy company leaves none of its rows or files, and all of another’s', async () => {
  const neighbour = await server.studio();
  const kept = await neighbour.book();
  await seedDemo(server.ctx);
  const account = await accountModel.findByEmail(server.ctx, 'owner@example.com');
  const { accessToken } = await startSession(server.ctx, 'team', account.id);
  const owner = actor(server.origin, () => accessToken);
  const { id, name } = await owner.call('getCompany');
  const folder = `${server.ctx.settings.STORAGE_DIR}/${id}`;
  expect((await owner.call('getPipeline')).columns.every(({ count }) => count > 0)).toBe(true);
  expect(existsSync(folder)).toBe(true);

  await owner.call('deleteCompany', { name });
  await server.work();

  expect(existsSync(folder)).toBe(false);
  for (const table of await server.ctx.db.introspection.getTables()) {
    if (table.schema !== 'public') continue;
    const { rows } =
      await sql`SELECT 1 FROM ${sql.table(table.name)} AS each WHERE each::text LIKE ${`%${id}%`}`.execute(
        server.ctx.db,
      );
    expect([table.name, rows.length]).toEqual([table.name, 0]);
  }
  expect(await neighbour.owner.call('getJob', { id: kept.id })).toMatchObject(kept);
}, 180_000);
