import { createTokenKeeper, createWriteKeys, Refusal, unreachable } from '../..';

const serverAccepting = (good: string) => async (token: string) => {
  if (token !== good) throw new Refusal('NOT_SIGNED_IN', '');
  return 'done';
};

test('five calls that get 401 together cause one refresh, and all succeed', async () => {
  const renew = jest.fn().mockResolvedValue('new');
  const tokens = createTokenKeeper(renew);
  tokens.set('expired');
  const results = await Promise.all(
    [1, 2, 3, 4, 5].map(() => tokens.withToken(serverAccepting('new'))),
  );
  expect(results).toEqual(Array(5).fill('done'));
  expect(renew).toHaveBeenCalledTimes(1);
});

test('a refresh that finds no network is tried again by the next call', async () => {
  const tokens = createTokenKeeper(
    jest.fn().mockRejectedValueOnce(unreachable()).mockResolvedValue('new'),
  );
  await expect(tokens.withToken(serverAccepting('new'))).rejects.toMatchObject({
    code: 'UNREACHABLE',
  });
  await expect(tokens.withToken(serverAccepting('new'))).resolves.toBe('done');
});

test('a write keeps its key only until it has been answered', async () => {
  let count = 0;
  const withKey = createWriteKeys(() => `key ${++count}`);
  const send = jest.fn().mockRejectedValueOnce(unreachable()).mockResolvedValue('done');
  for (let tries = 0; tries < 3; tries++)
    await withKey({ body: 'Hi' }, send).catch(() => undefined);
  expect(send.mock.calls.flat()).toEqual(['key 1', 'key 1', 'key 2']);
});
