import { found, ROLE_LABELS, TEAM } from '@dormer/domain';
import { Router } from 'express';
import type { Context } from '../backend/src/context';
import { sessionCookie } from '../backend/src/controllers/sessionCookie';
import { signInToPortal, signInToTeam } from '../backend/src/services/auth.service';
import { asPortal } from '../backend/src/services/caller.service';
import { TEAM_REALM } from '../backend/src/services/session.service';
import { issueCode } from '../backend/src/services/signInCode.service';
import { CLIENTS, CREW, DEMO_SLUG } from './demo/cast';
import { devPage } from './page';

const loginFor = (role: string) =>
  found(
    CREW.find((person) => person.role === role),
    'role',
  );
const [CLIENT] = CLIENTS;

/** The test logins. Each is a real sign-in, with the code taken straight from the server. */
export function launcherRouter(ctx: Context) {
  async function credentialsFor(role: string) {
    const { email } = loginFor(role);
    return { email, code: (await issueCode(ctx, TEAM_REALM, email)).code };
  }

  return Router()
    .get('/', (_req, res) => {
      const cards = [
        ...TEAM.map(
          (role) =>
            `<a href="/dev/enter/${role}"><b>${ROLE_LABELS[role]}</b>Open the team app as ${loginFor(role).name}</a>`,
        ),
        `<a href="/dev/enter/client"><b>Client</b>Open the portal as ${CLIENT.name}</a>`,
        '<a href="/dev/mail"><b>Mail</b>Read what Dormer has sent, sign-in codes included</a>',
        '<a href="/api/v1/docs"><b>API</b>Every endpoint</a>',
      ];
      res.send(devPage('Dormer’s demo company', cards.join('')));
    })
    .get('/enter/client', async (req, res) => {
      const portal = await asPortal(ctx, DEMO_SLUG);
      const { code } = await issueCode(portal, portal.company.id, CLIENT.email);
      sessionCookie(ctx, portal.company.id, { req, res }).keep(
        await signInToPortal(portal, CLIENT.email, code),
      );
      res.redirect(`/p/${DEMO_SLUG}/jobs`);
    })
    .get('/enter/:role', async (req, res) => {
      const { email, code } = await credentialsFor(req.params.role);
      sessionCookie(ctx, TEAM_REALM, { req, res }).keep(await signInToTeam(ctx, email, code));
      res.redirect('/app');
    })
    .post(
      '/credentials/:role',
      async (req, res) => void res.json(await credentialsFor(req.params.role)),
    );
}
