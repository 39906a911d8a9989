import { failRequests, stallRequests } from './screenshots';

/** Reloads `page` to capture `<name>-loading` and `<name>-error` for the request to `apiPath`. */
export async function captureQueryStates({ captureScreen, t }, page, name, apiPath) {
  await stallRequests(page, apiPath);
  await reloadWithoutCache(page);
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, `${name}-loading`);

  await failRequests(page, apiPath);
  await reloadWithoutCache(page);
  await page.getByRole('heading', { name: t('states.errorTitle') }).waitFor();
  await captureScreen(page, `${name}-error`);
}

async function reloadWithoutCache(page) {
  await page.addInitScript(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.endsWith(':queryCache'));
    cacheKeys.forEach((key) => localStorage.removeItem(key));
  });
  await page.reload();
}
