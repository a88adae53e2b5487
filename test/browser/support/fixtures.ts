import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { productionAdapters } from '../../../backend/src/adapters/production';
import { openContext } from '../../../backend/src/backend';
import { readSettings } from '../../../backend/src/config/settings';
import type { MailCatcher } from '../../../dev/mailCatcher';
import { cannedAssistant } from '../../assistant/cannedAssistant';
import { startModelServer, type ModelServer } from '../../assistant/modelServer';
import { startProductionServer } from '../../support/productionServer';
import {
  createStudio,
  sessionCookieFor,
  type Host,
  type Person,
  type Studio,
} from '../../support/studio';
import { createSurroundings } from '../../support/surroundings';

export { expect };

export const PHONE = { viewport: { width: 360, height: 740 } };
export const DESK = { viewport: { width: 1440, height: 900 } };

export type Server = Host & {
  mail: MailCatcher;
  model: ModelServer;
  env: Record<string, string>;
  faults(): unknown[];
};

interface Fixtures {
  studio: Studio;
  /** Opens a path, such as /app/jobs/…, on a device of its own, already signed in as `person`. */
  open(person: Person | null, path: string, device?: BrowserContextOptions): Promise<Page>;
}

/** Tests run against the production build. A crash in a page or a fault in the server fails them. */
export const test = base.extend<Fixtures, { server: Server }>({
  server: [
    async ({}, use) => {
      const around = await createSurroundings();
      const model = await startModelServer();
      const env = { ...around.env, ASSISTANT_URL: model.url, ASSISTANT_MODEL: 'canned' };
      const running = await startProductionServer(env);
      const settings = readSettings(env);
      const ctx = openContext(settings, productionAdapters(settings));
      const faults = () =>
        running.log.splice(0).filter(({ message }) => message === 'A request failed');

      await use({ origin: env.PUBLIC_URL, ctx, mail: around.mail, model, env, faults });

      await Promise.all([running.stop('SIGKILL'), ctx.db.destroy(), model.stop()]);
      await around.remove();
    },
    { scope: 'worker' },
  ],

  studio: async ({ server }, use) => use(await createStudio(server)),

  async open({ browser, server }, use, { errors }) {
    const pages: Page[] = [];
    const crashes: Error[] = [];
    server.model.assistant = cannedAssistant;

    await use(async (person, path, device) => {
      const context = await browser.newContext({
        ...DESK,
        baseURL: server.origin,
        timezoneId: 'America/New_York',
        permissions: ['clipboard-read', 'clipboard-write'],
        ...device,
      });
      if (person) await context.addCookies([await sessionCookieFor(server, person)]);
      const page = await context.newPage();
      pages.push(page.on('pageerror', (error) => crashes.push(error)));
      await page.goto(path);
      return page;
    });

    for (const [index, page] of pages.entries()) {
      if (errors.length > 0 && !page.isClosed())
        await page.screenshot({ path: test.info().outputPath(`page-${index}.png`) });
      await page.context().close();
    }
    expect([...crashes, ...server.faults()]).toEqual([]);
  },
});

/**
 * Checks the screen as it stands, in light and dark: nothing serious for axe, and no sideways
 * scrolling. With SCREENSHOTS set to a folder, it also saves a picture of each there.
 */
export async function inspect(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    if (process.env.SCREENSHOTS) {
      await page.waitForTimeout(400);
      await page.screenshot({
        path: `${process.env.SCREENSHOTS}/${name}-${page.viewportSize().width}-${colorScheme}.png`,
      });
    }
    // Polled, because a colour that is still fading in has too little contrast.
    const only = colorScheme === 'dark' ? ['color-contrast'] : undefined;
    await expect
      .poll(() => seriousFaults(page, only), {
        message: `${name}, ${colorScheme}`,
        intervals: [500, 1500, 4000],
        timeout: 30_000,
      })
      .toEqual([]);
  }
  // No icon font is loaded, so one of its characters would be an empty box.
  await expect(page.locator('body')).not.toContainText(/\p{Private_Use}/u);
  expect(await page.evaluate(() => document.documentElement.scrollWidth <= window.innerWidth)).toBe(
    true,
  );
}

async function seriousFaults(page: Page, runOnly?: string[]) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly, iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}
