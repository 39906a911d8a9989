import { popPendingPath, savePendingPath } from '../../src/storage/pendingPath';

test('returns the saved path once', async () => {
  await savePendingPath('/p/abcdefgh23');

  expect(await popPendingPath()).toBe('/p/abcdefgh23');
  expect(await popPendingPath()).toBeNull();
});
