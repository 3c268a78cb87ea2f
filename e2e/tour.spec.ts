// With SCREENSHOTS set to a folder, this also saves a picture of every view that it checks.
import type { Locator } from '@playwright/test';

import { expect, test } from './support/app';
import { axeViolations, layoutFaults, scaleText } from './support/inspect';
import { TOURS } from './support/tours';

const USUAL = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };
const VIEWS = [
  { name: 'large-text', colorScheme: 'light', viewport: SMALL, textScale: 2, checks: [layoutFaults] },
  { name: 'small', colorScheme: 'dark', viewport: SMALL, textScale: 1, checks: [layoutFaults] },
  { name: 'dark', colorScheme: 'dark', viewport: USUAL, textScale: 1, checks: [axeViolations] },
  {
    name: 'light',
    colorScheme: 'light',
    viewport: USUAL,
    textScale: 1,
    checks: [axeViolations, layoutFaults],
  },
] as const;

/** Checks the screen that shows `sign`. */
async function look(screen: string, sign: Locator) {
  const page = sign.page();
  await expect(sign).toBeVisible();
  for (const { name, colorScheme, viewport, textScale, checks } of VIEWS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
    await scaleText(page, textScale);
    if (process.env.SCREENSHOTS) {
      await sign.scrollIntoViewIfNeeded();
      await page.waitForTimeout(300);
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${screen}.${name}.png` });
    }
    for (const check of checks) expect.soft(await check(page), `${screen}, ${name}`).toEqual([]);
  }
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`a tour of ${name}: private, accessible and unclipped`, ({ app, page }) => {
    test.slow();
    return tour({ app, page, look });
  });
}
