import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

export { expect };

export const GEMINI_HOST = 'generativelanguage.googleapis.com';

/** Every test also fails on a console error, and on a request to any host but Gemini's. */
export const test = base.extend<{ watchdog: void }>({
  watchdog: [
    async ({ context, baseURL }, runTest) => {
      const faults: string[] = [];
      // Blob and data URLs have no host.
      const ownHosts = ['', new URL(String(baseURL)).host, GEMINI_HOST];
      context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
      context.on('console', (message) => {
        // The browser itself logs each failed request, and some tests make Gemini's fail.
        const isAboutGemini = message.location().url.includes(GEMINI_HOST);
        if (message.type() === 'error' && !isAboutGemini) faults.push(message.text());
      });
      context.on('request', (request) => {
        if (!ownHosts.includes(new URL(request.url()).host)) faults.push(request.url());
      });
      await runTest();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

/** axe finds nothing serious on the screen as it stands. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
  expect(serious).toEqual([]);
}
