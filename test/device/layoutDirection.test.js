import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { applyLayoutDirection } from '../../src/device/layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

test.each([
  ['rtl', true],
  ['ltr', false],
])('%s sets allowRTL and forceRTL to %s', async (direction, expectedValue) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  await applyLayoutDirection(direction);

  expect(allowRtl).toHaveBeenCalledWith(expectedValue);
  expect(forceRtl).toHaveBeenCalledWith(expectedValue);
});

test('does not reload when the direction is unchanged', async () => {
  await applyLayoutDirection('ltr');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('reloads only once when the reload does not change the direction', async () => {
  await applyLayoutDirection('rtl');
  await applyLayoutDirection('rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('reloads once for each change of direction', async () => {
  for (const direction of ['rtl', 'ltr', 'rtl']) {
    await applyLayoutDirection(direction);
    I18nManager.isRTL = direction === 'rtl';
    await applyLayoutDirection(direction);
  }

  expect(reloadAppAsync).toHaveBeenCalledTimes(3);
});
