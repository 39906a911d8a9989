import { useAppIconBadge } from '../../hooks/push/useAppIconBadge';
import { usePushCleanup } from '../../hooks/push/usePushCleanup';
import { usePushListener } from '../../hooks/push/usePushListener';
import { usePushSuggestion } from '../../hooks/push/usePushSuggestion';
import { usePushTokenSync } from '../../hooks/push/usePushTokenSync';
import { PushPermissionSheet } from './PushPermissionSheet';

/** Runs the push behavior that belongs to no single screen. */
export function PushHost() {
  const { isShown, acceptSuggestion, dismissSuggestion } = usePushSuggestion();
  usePushTokenSync();
  usePushListener();
  useAppIconBadge();
  usePushCleanup();

  return isShown && <PushPermissionSheet onAccept={acceptSuggestion} onClose={dismissSuggestion} />;
}
