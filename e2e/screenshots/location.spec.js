import { createUser } from '../support/api';
import { defineScreenshots, failRequests } from '../support/screenshots';

const LOCATION_OPTIONS_BY_STATUS = {
  denied: { promptResult: 'denied' },
  blocked: { promptResult: 'blocked' },
  disabled: { promptResult: 'disabled' },
  unavailable: { isSlow: true },
};

defineScreenshots('Location Permission and the picker', async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ user: await createUser({ homePoint: null }) });
  await page.getByText(t('location.title')).waitFor();
  await captureScreen(page, 'location');

  await page.getByRole('button', { name: t('location.pickOnMap') }).click();
  await captureScreen(page, 'point-picker-empty');

  await page.getByTestId('map').click({ position: { x: 150, y: 360 } });
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureScreen(page, 'point-picker');

  const stepperButton = page.getByRole('button', { name: t('pointPicker.showStepper') });
  await stepperButton.click();
  await captureScreen(page, 'point-picker-stepper');
  await stepperButton.click();

  await failRequests(page, '/me');
  await page.getByRole('button', { name: t('pointPicker.home.confirm') }).click();
  await page.getByText(t('errors.internal_error')).waitFor();
  await captureScreen(page, 'point-picker-error');
});

for (const [status, location] of Object.entries(LOCATION_OPTIONS_BY_STATUS)) {
  defineScreenshots(`Location ${status}`, async ({ openApp, captureScreen, t }) => {
    const page = await openApp({
      user: await createUser({ homePoint: null }),
      device: { location },
    });
    await page.getByRole('button', { name: t('location.useCurrent') }).click();
    await page.getByText(t(`location.notices.${status}`)).waitFor();
    await captureScreen(page, `location-${status}`);
  });
}
