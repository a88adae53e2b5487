import { API_ROOT } from '@dormer/domain';
import type { CookieOptions, Request, Response } from 'express';
import type { Context } from '../context';
import { SESSION_MINUTES, TEAM_REALM } from '../services/session.service';

/** Where a browser keeps a realm's refresh token, out of reach of scripts. */
export function sessionCookie(ctx: Context, realm: string, http: { req: Request; res: Response }) {
  const name = `session_${realm}`;
  const options: CookieOptions = {
    httpOnly: true,
    sameSite: 'strict',
    secure: ctx.settings.PUBLIC_URL.startsWith('https:'),
    path: `${API_ROOT}/${realm === TEAM_REALM ? 'auth' : 'portal'}`,
  };
  const held: unknown = http.req.cookies[name];
  return {
    token: typeof held === 'string' ? held : undefined,
    clear: () => http.res.clearCookie(name, options),
    /** Moves the refresh token out of a reply and into the cookie. */
    keep({ accessToken, refreshToken }: { accessToken: string; refreshToken: string }) {
      http.res.cookie(name, refreshToken, { ...options, maxAge: SESSION_MINUTES * 60_000 });
      return { accessToken };
    },
  };
}
