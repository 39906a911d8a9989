import { defineScreenshots } from '../support/screenshots';
import { WEB_PAGE_OPENERS } from '../support/webPages';

for (const [pageName, openWebPage] of Object.entries(WEB_PAGE_OPENERS)) {
  defineScreenshots(`web page ${pageName}`, async ({ openApp, captureScreen, language }) => {
    const page = await openApp({ path: 'about:blank' });
    await openWebPage(page, language);
    await captureScreen(page, `web-${pageName}`);
  });
}
