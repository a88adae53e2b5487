import { problemOf } from './refusal';

export type TokenKeeper = ReturnType<typeof createTokenKeeper>;

/** Holds an access token. However many calls find it expired together, `renew` runs once. */
export function createTokenKeeper(renew: () => Promise<string>) {
  let current: Promise<string> | undefined;

  function token() {
    current ??= renew().catch((error: unknown) => {
      current = undefined;
      throw error;
    });
    return current;
  }

  return {
    set(accessToken: string | undefined) {
      current = accessToken === undefined ? undefined : Promise.resolve(accessToken);
    },

    async withToken<T>(send: (accessToken: string) => Promise<T>): Promise<T> {
      const tried = token();
      const accessToken = await tried;
      try {
        return await send(accessToken);
      } catch (error) {
        if (problemOf(error).code !== 'NOT_SIGNED_IN') throw error;
        if (current === tried) current = undefined;
        return send(await token());
      }
    },
  };
}
