import { randomUUID } from 'node:crypto';

import { DEFAULT_AREA } from '../../src/constants/map';
import { offsetPoint } from '../../src/utils/geo';
import { callApi, createPost, createUser } from '../support/api';
import { expect, test } from '../support/fixtures';

/** Taps the picker's map, which opens on DEFAULT_AREA, `distanceKm` south of its center. */
async function tapSouthOfCenter(page, distanceKm) {
  const map = page.getByTestId('map');
  const { width, height } = await map.boundingBox();
  const pixelsPerKm = width / (2 * DEFAULT_AREA.radiusKm);
  await map.click({ position: { x: width / 2, y: height / 2 + distanceKm * pixelsPerKm } });
}

function createPostNorthOfCenter(author, northKm) {
  const point = offsetPoint(DEFAULT_AREA.center, { northKm, eastKm: 0 });
  return createPost(author, { title: `Request ${randomUUID()}`, point });
}

test('with location denied, the Feed lists posts around the picked home point', async ({
  openApp,
}) => {
  const author = await createUser();
  const nearPost = await createPostNorthOfCenter(author, -3.5);
  const farPost = await createPostNorthOfCenter(author, 1);
  const page = await openApp({
    user: await createUser({ homePoint: null }),
    device: { location: { promptResult: 'denied' } },
  });

  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location wasn’t allowed.')).toBeVisible();
  await page.getByRole('button', { name: 'Pick a spot on the map' }).click();
  await tapSouthOfCenter(page, 3.5);
  await page.getByRole('button', { name: 'This is my neighborhood' }).click();

  await expect(page.getByRole('button', { name: nearPost.title })).toContainText(/~0\.\d km/);
  await expect(page.getByText(farPost.title)).toBeHidden();
});

test('with location allowed, the rounded position becomes the home point', async ({ openApp }) => {
  const user = await createUser({ homePoint: null });
  const page = await openApp({
    user,
    device: { location: { point: { lat: -25.12345, lng: 130.98765 } } },
  });

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByText('No requests nearby yet')).toBeVisible();
  expect((await callApi(user, 'GET', '/me')).homePoint).toEqual({ lat: -25.123, lng: 130.988 });
});

test('the Feed switches from the current position to the home point', async ({ openApp }) => {
  const user = await createUser();
  const distantUser = await createUser();
  await createPost(user, { title: 'Near the home point' });
  await createPost(distantUser, { title: 'Near the current position' });
  const page = await openApp({
    user,
    device: { location: { initialStatus: 'granted', point: distantUser.homePoint } },
  });
  await expect(page.getByText('Near the current position')).toBeVisible();

  await page.getByRole('button', { name: 'Change area' }).click();
  await page.getByRole('radio', { name: 'My home' }).click();

  await expect(page.getByText('Near the home point')).toBeVisible();
  await expect(page.getByText('Near the current position')).toBeHidden();
});
