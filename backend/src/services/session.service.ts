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
  parent?: { sessionId: string; tokenHash: string },
) {
  const refreshToken = randomBytes(32).toString('base64url');
  await sessionModel.insertToken(ctx, {
    tokenHash: hashOf(ctx, refreshToken),
    parentHash: parent?.tokenHash,
    sessionId: parent?.sessionId ?? randomUUID(),
    realm,
    subject,
    expiresAt: addMinutes(ctx.now(), SESSION_MINUTES),
  });
  return { accessToken: signAccessToken(ctx, realm, subject), refreshToken };
}

/** A reply may be lost, so a token is retired only when its successor's use shows that it arrived. */
export function renewSession(ctx: Context, realm: string, refreshToken = '') {
  return write(ctx, async (tx) => {
    const tokenHash = hashOf(tx, refreshToken);
    const token = await sessionModel.findLiveToken(tx, { realm, tokenHash }, tx.now());
    if (!token) throw notSignedIn();
    const graceEndsAt = addMinutes(tx.now(), ROTATION_GRACE_MINUTES);
    if (token.parentHash) await sessionModel.retireToken(tx, token.parentHash, graceEndsAt);
    return startSession(tx, realm, token.subject, token);
  });
}

export async function endSession(ctx: Context, refreshToken = '') {
  await sessionModel.removeSessionOf(ctx, hashOf(ctx, refreshToken));
}
