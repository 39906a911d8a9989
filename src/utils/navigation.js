import { router } from 'expo-router';

/** A screen opened by a link has no history, so Back leads to the first screen. */
export function navigateBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
