import { cp } from 'node:fs/promises';
import pg from 'pg';
import sharp from 'sharp';
import { actor } from '../../../test/support/actor';
import { demoMember } from '../../../test/support/demo';
import { releases } from '../../../test/support/releases';
import { signAccessToken } from '../utils/signing';
import { testServer } from './support/server';

describe.each(releases)('the database and files of release $version', ({ read, files }) => {
  const { at, replies } = JSON.parse(read('replies.json'));
  const server = testServer({}, async ({ DATABASE_URL, STORAGE_DIR }) => {
    const database = new pg.Pool({ connectionString: DATABASE_URL });
    await database.query(read('database.sql'));
    await database.end();
    await cp(files, STORAGE_DIR, { recursive: true });
  });

  test('give the replies that they gave then', async () => {
    server.setTime(at);
    const owner = await demoMember(server, 'owner');
    for (const { name, input, reply } of replies)
      expect(await owner.call(name, input)).toMatchObject(reply);
  });

  test('deliver a photo at every size', async () => {
    const { id, companyId, clientId } = replies.at(-1).reply;
    const token = () => signAccessToken(server.ctx, companyId, clientId);
    const [photo] = (
      await actor(server.origin, token, replies[0].reply.portalSlug).call('getPortalJob', { id })
    ).files;
    for (const [size, address] of Object.entries(photo.downloads)) {
      const { info } = await sharp(await (await fetch(address)).bytes()).toBuffer({
        resolveWithObject: true,
      });
      expect(info.width).toBe(Math.min(Number(size) || Infinity, photo.width));
    }
  });
});
