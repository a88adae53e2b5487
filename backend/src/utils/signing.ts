import { createHmac, createSecretKey, timingSafeEqual } from 'node:crypto';
import { contracts, Refusal, requestFor, type CallName, type Input } from '@dormer/domain';
import jwt from 'jsonwebtoken';
import type { CompanyContext, Context, MemberContext } from '../context';

const ACCESS_TOKEN_SECONDS = 15 * 60;
const LINK_PERIOD_SECONDS = 6 * 60 * 60;

const secondsNow = (ctx: Context) => Math.floor(Date.parse(ctx.now()) / 1000);

// Given a string, jsonwebtoken first tries to parse it as a PEM key, on every call.
const signingKey = (ctx: Context) => createSecretKey(ctx.settings.JWT_SECRET, 'utf8');

/** A keyed hash, so that a copy of the database alone cannot be searched for codes. */
export const digest = (ctx: Context, purpose: string, value: string) =>
  createHmac('sha256', ctx.settings.JWT_SECRET).update(`${purpose}\n${value}`).digest('base64url');

/** The time that it takes says nothing about the right digest. */
export function matchesDigest(ctx: Context, purpose: string, value: string, claimed: string) {
  const [given, right] = [Buffer.from(claimed), Buffer.from(digest(ctx, purpose, value))];
  return given.length === right.length && timingSafeEqual(given, right);
}

export const notSignedIn = () => new Refusal('NOT_SIGNED_IN', 'Please sign in again.');

export const linkExpired = () =>
  new Refusal('NOT_ALLOWED', 'This link has expired. Reload the page for a new one.');

export const signAccessToken = (ctx: Context, realm: string, subject: string) =>
  jwt.sign({ iat: secondsNow(ctx) }, signingKey(ctx), {
    audience: realm,
    subject,
    expiresIn: ACCESS_TOKEN_SECONDS,
  });

export function readAccessToken(ctx: Context, realm: string, token = '') {
  try {
    const { sub, exp } = jwt.verify(token, signingKey(ctx), {
      algorithms: ['HS256'],
      audience: realm,
      clockTimestamp: secondsNow(ctx),
    }) as { sub: string; exp: number };
    return { subject: sub, secondsLeft: exp - secondsNow(ctx) };
  } catch {
    throw notSignedIn();
  }
}

/**
 * The address of a `link` call, good for 6 to 12 hours. It is the same throughout a period, so
 * that browsers can cache what it serves.
 */
export function signedLink<N extends CallName>(
  ctx: CompanyContext | MemberContext,
  name: N,
  input: Input<N>,
) {
  const { url } = requestFor(contracts[name], input);
  const expires = (Math.floor(secondsNow(ctx) / LINK_PERIOD_SECONDS) + 2) * LINK_PERIOD_SECONDS;
  const holder = 'member' in ctx ? `.${ctx.member.id}.${ctx.member.role}` : '';
  const unsigned = `${url}${url.includes('?') ? '&' : '?'}grant=${ctx.company.id}${holder}.${expires}`;
  return `${ctx.settings.PUBLIC_URL}${unsigned}.${digest(ctx, 'link', unsigned)}`;
}

/** The company that signed this address and, if it was for a member, who they then were. */
export function readSignedLink(ctx: Context, url: string) {
  const [, unsigned = '', companyId, memberId, role, expires, signature = ''] =
    /^(.*[?&]grant=([\da-f-]{36})(?:\.([\da-f-]{36})\.(\w+))?\.(\d+))\.([\w-]{43})$/.exec(url) ??
    [];
  if (companyId && matchesDigest(ctx, 'link', unsigned, signature)) {
    if (Number(expires) > secondsNow(ctx)) return { companyId, memberId, role };
  }
  throw linkExpired();
}
