import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function triggerHaptic() {
  return impactAsync(ImpactFeedbackStyle.Light);
}
