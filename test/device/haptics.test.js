import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { triggerHaptic } from '../../src/device/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

test('triggers a light impact', async () => {
  await triggerHaptic();

  expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Light);
});
