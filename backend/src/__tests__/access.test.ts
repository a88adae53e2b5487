import { contracts, pathParameters, TEAM, type CallName, type Contract } from '@dormer/domain';
import { actor } from '../../../test/support/actor';
import { newAccount, type Studio } from '../../../test/support/studio';
import { routes } from '../routes';
import { samples } from './samples';
import { testServer, WITHOUT_MAIL } from './support/server';

const server = testServer(WITHOUT_MAIL);
const table = Object.entries(contracts) as [CallName, Contract][];
const namesWhere = (test: (contract: Contract) => boolean) =>
  table.filter(([, contract]) => test(contract)).map(([name]) => name);
const idsIn = (value: unknown) => JSON.stringify(value).match(/[\da-f]{8}-[\da-f-]{27}/g) ?? [];
const outcome = ({ status, body }) => (status < 300 ? 'done' : body.error?.code);
const WRONG_ROLE = 'Your role does not allow that. Ask an owner.';

let studio: Studio;
let rival: Studio;
beforeAll(async () => void (rival = await server.studio({ name: 'Rival Photo' })));
beforeEach(async () => void (studio = await server.studio()));

/** A call that names the studio's records finds none, and any other shows nothing of the studio's. */
function expectNoTrace(name: CallName, input: object, response) {
  const namesARecord =
    idsIn(input).length > 0 || pathParameters(contracts[name].path).includes('id');
  if (namesARecord) expect(outcome(response)).toBe('NOT_FOUND');
  expect(idsIn(response.body)).not.toContain(studio.client.id);
  expect(String(response.text)).not.toContain(studio.client.email);
}

test('every endpoint has one route and a sample', () => {
  const names = Object.keys(contracts).sort();
  expect(routes.map(({ name }) => name).sort()).toEqual(names);
  expect(Object.keys(samples).sort()).toEqual(names);
});

test('the OpenAPI document lists every endpoint', async () => {
  const { paths } = await (await fetch(`${server.origin}/api/v1/openapi.json`)).json();
  const listed = Object.values(paths).flatMap((path) =>
    Object.values(path).map((each) => each.operationId),
  );
  expect(listed.sort()).toEqual(Object.keys(contracts).sort());
});

test.each(namesWhere(({ access }) => Array.isArray(access)))(
  '%s is for its roles in its own company',
  async (name) => {
    const { access } = contracts[name];
    const input = await samples[name](studio, server);

    expect(outcome(await server.anyone.send(name, input))).toBe('NOT_SIGNED_IN');
    expect(outcome(await studio.client.send(name, input))).toBe('NOT_SIGNED_IN');
    expect(outcome(await (await newAccount(server, 'Nobody')).send(name, input))).toBe(
      'NOT_ALLOWED',
    );
    for (const role of TEAM.filter((each) => !access.includes(each))) {
      const { error } = (await studio[role].send(name, input)).body;
      expect([role, error]).toEqual([role, { code: 'NOT_ALLOWED', message: WRONG_ROLE }]);
    }

    const asRival = await rival.owner.send(name, input);
    expectNoTrace(name, input, asRival);
    expect(idsIn(asRival.body)).not.toContain(studio.company.id);

    expect(outcome(await studio.owner.send(name, input))).toMatch(/^(done|ASSISTANT_UNAVAILABLE)$/);
    for (const role of access) {
      const { status, text } = await studio[role].send(name, input);
      expect([401, 500]).not.toContain(status);
      // The sample may name a record that is not theirs, which is refused in other words.
      expect(text).not.toContain(WRONG_ROLE);
    }
  },
);

test.each(namesWhere(({ access }) => access === 'client'))(
  '%s is for the client alone',
  async (name) => {
    const input = await samples[name](studio, server);
    for (const token of [undefined, studio.owner.token, rival.client.token]) {
      const stranger = actor(server.origin, token, studio.company.portalSlug);
      expect(outcome(await stranger.send(name, input))).toBe('NOT_SIGNED_IN');
    }
    if (contracts[name].method === 'GET' || contracts[name].path.includes(':id')) {
      expectNoTrace(name, input, await rival.client.send(name, input));
      expectNoTrace(name, input, await (await studio.addClient('Tobin Vale')).send(name, input));
    }
    expect(outcome(await studio.client.send(name, input))).toBe('done');
  },
);

test('a signed link works only as it was given, and only for a while', async () => {
  for (const name of namesWhere(({ access }) => access === 'link')) {
    const link = await samples[name](studio, server);
    const statusOf = async (address: string) => {
      const response = await fetch(address);
      await response.arrayBuffer();
      return [name, response.status];
    };
    expect(await statusOf(link)).toEqual([name, 200]);
    expect(await statusOf(link.replace(/.grant=.*/, ''))).toEqual([name, 403]);
    expect(await statusOf(link.replace(studio.company.id, rival.company.id))).toEqual([name, 403]);
    server.passMinutes(12 * 60);
    expect(await statusOf(link)).toEqual([name, 403]);
  }
});

test('after the trial, only reads and the writes marked for it go on', async () => {
  await server.ctx.db
    .updateTable('companies')
    .set({ plan: 'expired' })
    .where('id', '=', studio.company.id)
    .execute();
  for (const [name, { access, method, afterTrial }] of table) {
    if (['anyone', 'account', 'link'].includes(access)) continue;
    const caller = Array.isArray(access) ? studio.owner : studio.client;
    const { status } = await caller.send(name, {});
    expect([name, status === 402]).toEqual([name, method !== 'GET' && !afterTrial]);
  }
});
