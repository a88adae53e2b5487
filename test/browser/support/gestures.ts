import { expect, type Page } from '@playwright/test';
import { shown } from './steps';

type Point = { x: number; y: number };

const STEPS = 8;

/** Moves a finger as the browser sees one, so that it may scroll and cancel, as a mouse cannot. */
export async function slideFinger(page: Page, from: Point, to: Point, { holdMs = 0 } = {}) {
  const device = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints: Point[]) =>
    device.send('Input.dispatchTouchEvent', { type, touchPoints });

  await touch('touchStart', from);
  await page.evaluate((ms) => new Promise((held) => setTimeout(held, ms)), holdMs);
  for (let step = 1; step <= STEPS; step++) {
    const along = (axis: keyof Point) => from[axis] + ((to[axis] - from[axis]) * step) / STEPS;
    await touch('touchMove', { x: along('x'), y: along('y') });
  }
  await touch('touchEnd');
}

export async function dropOnWindow(page: Page, name: string, content: Buffer) {
  const dataTransfer = await page.evaluateHandle(
    ({ name, bytes }) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(bytes, (byte) => byte.charCodeAt(0))], name));
      return transfer;
    },
    { name, bytes: content.toString('latin1') },
  );
  await page.dispatchEvent('body', 'dragover', { dataTransfer });
  await expect(shown(page, /^Drop to /)).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}
