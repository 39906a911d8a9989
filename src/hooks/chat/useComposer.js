import { TEXT_LIMITS } from '../../constants/limits';
import { useRealtime } from '../../providers/RealtimeProvider';
import { useServices } from '../../providers/ServicesProvider';
import { normalizeText } from '../../utils/text';
import { getLengthError } from '../../utils/validation';
import { useStoredState } from '../useStoredState';
import { useTypingNotifier } from './useTypingNotifier';

export function useComposer(conversationId) {
  const { outbox } = useRealtime();
  const { triggerHaptic } = useServices();
  const { notifyTyping, resetThrottle } = useTypingNotifier(conversationId);
  const [draft, setDraft] = useStoredState(`messageDraft:${conversationId}`, '');

  const text = normalizeText(draft);
  const error = text ? getLengthError(text, TEXT_LIMITS.messageText) : null;

  function changeDraft(nextDraft) {
    setDraft(nextDraft || null);
    if (nextDraft) {
      notifyTyping();
    }
  }

  function sendDraft() {
    // The outbox is written first, so the text survives if the app is killed in between.
    outbox.enqueueMessage(conversationId, text);
    setDraft(null);
    resetThrottle();
    triggerHaptic();
  }

  return { draft, error, canSend: text !== '' && !error, changeDraft, sendDraft };
}
