import { usePush } from '../../providers/PushProvider';
import { useCapabilities } from '../useCapabilities';
import { useStoredState } from '../useStoredState';

/** The suggestion is shown once, and only when both the device and the server support push. */
export function usePushSuggestion() {
  const { status, isPermissionSuggested, requestPermission } = usePush();
  const { data: capabilities } = useCapabilities();
  const [isAnswered, setIsAnswered] = useStoredState('isPushSuggestionAnswered', false);
  const canPrompt = status === 'undetermined' && Boolean(capabilities?.isPushAvailable);

  function acceptSuggestion() {
    setIsAnswered(true);
    requestPermission();
  }

  return {
    isShown: isPermissionSuggested && canPrompt && !isAnswered,
    acceptSuggestion,
    dismissSuggestion: () => setIsAnswered(true),
  };
}
