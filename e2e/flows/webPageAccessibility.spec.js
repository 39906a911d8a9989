import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/fixtures';
import { WEB_PAGE_OPENERS } from '../support/webPages';

for (const [pageName, openWebPage] of Object.entries(WEB_PAGE_OPENERS)) {
  for (const language of ['en', 'he']) {
    test(`the ${pageName} page has no axe violations (${language})`, async ({ page }) => {
      await openWebPage(page, language);
      await expect(page.locator('html')).toHaveAttribute('lang', language);

      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect(violations).toEqual([]);
      }
    });
  }
}
