import { randomBytes, randomUUID } from 'node:crypto';
import { addMinutes, DAY_MINUTES } from '@dormer/domain';
import type { Context } from '../context';
import * as sessionModel from '../models/session.model';
import { digest, notSignedIn, signAccessToken } from '../utils/signing';
import { write } from './write';

/** Codes and tokens belong to one realm: this one, or a company's id for that company's portal. */
export const TEAM_REALM = 'team';

export const SESSION_MINUTES = 90 * DAY_MINUTES;
const ROTATION_GRACE_MINUTES = 2;

const hashOf = (ctx: Context, token: string) => digest(ctx, 'refresh', token);

export async function startSession(
  ctx: Context,
  realm: string,
  subject: string,
  sessionId: string = randomUUID(),
) {
  const refreshToken = randomBytes(32).toString('base64url');
  await sessionModel.insertToken(ctx, {
    tokenHash: hashOf(ctx, refreshToken),
    sessionId,
    realm,
    subject,
    expiresAt: addMinutes(ctx.now(), SESSION_MINUTES),
  });
  return { accessToken: signAccessToken(ctx, realm, subject), refreshToken };
}

export function renewSession(ctx: Context, realm: string, refreshToken = '') {
  return write(ctx, async (tx) => {
    const token = { realm, tokenHash: hashOf(tx, refreshToken) };
    const graceEndsAt = addMinutes(tx.now(), ROTATION_GRACE_MINUTES);
    const session = await sessionModel.retireToken(tx, token, tx.now(), graceEndsAt);
    if (!session) throw notSignedIn();
    return startSession(tx, realm, session.subject, session.sessionId);
  });
}

export async function endSession(ctx: Context, refreshToken = '') {
  await sessionModel.removeSessionOf(ctx, hashOf(ctx, refreshToken));
}
