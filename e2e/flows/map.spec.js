import { offsetPoint } from '../../src/utils/geo';
import { createNearbyUser, createPost, createUser } from '../support/api';
import { expect, test } from '../support/fixtures';

test('a pin opens Post Detail', async ({ openApp }) => {
  const user = await createUser();
  const post = await createPost(await createNearbyUser(user));
  const page = await openApp({ user, path: '/map' });

  await page.getByRole('button', { name: post.title }).click();

  await expect(page).toHaveURL(`/posts/${post.id}`);
  await expect(page.getByRole('button', { name: 'Offer help' })).toBeVisible();
});

test('posts on one point open as a list', async ({ openApp }) => {
  const user = await createUser();
  const post = await createPost(user, { title: 'Fix a tap' });
  await createPost(user, { title: 'Carry a sofa' });
  const page = await openApp({ user, path: '/map' });

  await page.getByRole('button', { name: '2 requests' }).click();
  await page.getByRole('button', { name: post.title }).click();

  await expect(page).toHaveURL(`/posts/${post.id}`);
  await expect(page.getByRole('heading', { name: post.title })).toBeVisible();
});

test('a cluster zooms in until its pins separate', async ({ openApp }) => {
  const user = await createUser();
  await createPost(user, { title: 'Fix a tap' });
  await createPost(user, {
    title: 'Carry a sofa',
    point: offsetPoint(user.homePoint, { northKm: 0.8, eastKm: 0 }),
  });
  const page = await openApp({ user, path: '/map' });
  await page.getByRole('radio', { name: '10 km' }).click();

  await page.getByRole('button', { name: '2 requests' }).click();

  await expect(page.getByRole('button', { name: 'Fix a tap' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Carry a sofa' })).toBeInViewport();
});

test('recenter undoes a pan', async ({ openApp }) => {
  const user = await createUser();
  const post = await createPost(user);
  const page = await openApp({ user, path: '/map' });
  const pin = page.getByRole('button', { name: post.title });
  await expect(pin).toBeInViewport();
  await page.mouse.move(370, 250);
  await page.mouse.down();
  await page.mouse.move(20, 250);
  await page.mouse.up();
  await expect(pin).not.toBeInViewport();

  await page.getByRole('button', { name: 'Recenter the map' }).click();

  await expect(pin).toBeInViewport();
});
