import { once } from 'node:events';
import { contracts, pathParameters, type CallName } from '@dormer/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import request from 'supertest';
import WebSocket from 'ws';
import { newAccount, type Studio } from '../../../test/support/studio';
import { samples } from './samples';
import { testServer, WITHOUT_MAIL } from './support/server';

const server = testServer(WITHOUT_MAIL);

const nested = (depth: number) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
// prettier-ignore
const ODD_TEXT = ['\0', "'; DROP TABLE jobs; --", '%_\\', '__proto__', '../../x', '😀'.repeat(40), 'x'.repeat(3000), '2027-02-30', '0000-01-01', '2199-12-31', '9999-12-31T23:59:59Z', '1970-01-01T00:00:00+14:00', '00000000-0000-0000-0000-000000000000'];
// prettier-ignore
const ODD_VALUES = [...ODD_TEXT, '', ' ', '\ud800', null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], [null], [{}], {}, { toString: 1 }, nested(200), Array(2000).fill('a')];
const TRIES_PER_FIELD = Number(process.env.TRIES_PER_FIELD ?? 6);

/** Every place in an input where a value stands, as a list of keys. */
const placesIn = (value: unknown): string[][] =>
  value && typeof value === 'object'
    ? Object.entries(value)
        .slice(0, Array.isArray(value) ? 1 : undefined)
        .flatMap(([key, inner]) => [[key], ...placesIn(inner).map((place) => [key, ...place])])
    : [];

const withValueAt = (whole, [key, ...rest]: string[], value: unknown) =>
  Object.assign(Array.isArray(whole) ? [] : {}, whole, {
    [key]: rest.length ? withValueAt(whole[key], rest, value) : value,
  });

/** Changes whenever any row is written, but for the counters of tries. */
const fingerprint = async () =>
  (await sql`SELECT fingerprint()`.execute(server.ctx.db)).rows[0].fingerprint;

// It reads every table after every call, so its plan is kept, and the tables are kept small.
beforeAll(async () => {
  const { db } = server.ctx;
  const parts = (await db.introspection.getTables())
    .filter(({ schema, name }) => schema === 'public' && !/rate_windows|sign_in_codes/.test(name))
    .map(({ name }) => sql`(SELECT sum(xmin::text::bigint) FROM ${sql.table(name)})`);
  await sql`CREATE FUNCTION fingerprint() RETURNS text LANGUAGE plpgsql
    AS $$ BEGIN RETURN concat_ws(' ', ${sql.join(parts)}); END $$`.execute(db);
});
afterEach(() => sql`DELETE FROM companies; DELETE FROM accounts`.execute(server.ctx.db));

async function callerOf(name: CallName, studio: Studio) {
  const { access } = contracts[name];
  if (access === 'account') return newAccount(server, 'Sam');
  return (
    { client: studio.client, visitor: studio.visitor, anyone: server.anyone, link: server.anyone }[
      access
    ] ?? studio.owner
  );
}

async function freshSample(name: CallName) {
  const studio = await server.studio();
  const isLink = contracts[name].access === 'link';
  return {
    caller: await callerOf(name, studio),
    valid: isLink ? { id: studio.company.id } : await samples[name](studio, server),
    before: await fingerprint(),
  };
}

test.each(Object.keys(contracts).map((name, index) => [name as CallName, index]))(
  '%s meets odd values with no fault and no partial write',
  async (name, index) => {
    const { method, path, input: schema } = contracts[name];
    const inPath = pathParameters(path);
    let sample = await freshSample(name);
    const places = [
      ...Object.keys(schema.shape).map((key) => [key]),
      ...placesIn(sample.valid).filter((place) => place.length > 1),
    ];

    for (const [at, place] of places.entries()) {
      const odd = method === 'GET' || inPath.includes(place[0]) ? ODD_TEXT : ODD_VALUES;
      const count = Math.min(TRIES_PER_FIELD, odd.length);
      const seed = fc.readConfigureGlobal().seed + index * 100 + at;
      for (const value of fc.sample(
        fc.shuffledSubarray(odd, { minLength: count, maxLength: count }),
        { seed, numRuns: 1 },
      )[0]) {
        const { caller, valid, before } = (sample ??= await freshSample(name));
        const { status } = await caller
          .send(name, withValueAt(valid, place, value))
          .timeout(30_000);
        const after = await fingerprint();
        const outcome = {
          place,
          value,
          isFault: status === 500,
          isPartial: status >= 400 && status < 500 && after !== before,
        };
        expect(outcome).toEqual({ place, value, isFault: false, isPartial: false });
        // A write spends its sample: the next value would be refused before it reached the code.
        if (after !== before) sample = undefined;
      }
    }
  },
);

test.each([
  ['broken JSON', '{"name":', 400],
  ['JSON that is no object', '"text"', 400],
  ['deep nesting', `{"refreshToken":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 400],
  ['an oversized body', JSON.stringify({ name: 'x'.repeat(300_000) }), 413],
])('%s is refused', async (_name, body, status) => {
  const reply = await request(server.origin).post('/api/v1/auth/refresh').type('json').send(body);
  expect([reply.status, reply.body.success]).toEqual([status, false]);
});

test.each([
  '/api/v1/jobs/%E0%A4%A',
  '/api/v1/portal/%00',
  '/app/_expo/..%2f..%2fx',
  '/api/v1/nothing',
])('the address %s is refused', async (address) => {
  expect([400, 404]).toContain((await request(server.origin).get(address)).status);
});

test('a socket that talks nonsense is closed, and the next one is served', async () => {
  const frames = [
    '',
    '{',
    'null',
    Buffer.from([0xff, 0]),
    'x'.repeat(10_000),
    ...ODD_VALUES.map((token) => JSON.stringify({ type: 'join', token })),
  ];
  for (const frame of frames) {
    const socket = new WebSocket(`${server.origin.replace('http', 'ws')}/api/v1/realtime`);
    await once(socket, 'open');
    socket.send(frame);
    expect([1006, 1008, 1009, 4401]).toContain((await once(socket, 'close'))[0]);
  }
  expect((await server.listen((await server.studio()).owner)).heard).toEqual([{ type: 'joined' }]);
});
