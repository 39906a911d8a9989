import { useIsFocused } from 'expo-router';
import { useEffect, useId } from 'react';
import { Modal, View } from 'react-native';

import { useModalQueue } from '../../providers/ModalQueueProvider';

/**
 * A transparent, full-screen modal that is open while mounted. It waits for any other modal to
 * close, and hides while a notification or a link has opened another screen above its own.
 */
export function AppModal({ onClose, children }) {
  const modalId = useId();
  const isFocused = useIsFocused();
  const { currentModalId, enqueueModal } = useModalQueue();

  useEffect(
    () => (isFocused ? enqueueModal(modalId) : undefined),
    [isFocused, enqueueModal, modalId],
  );

  if (!isFocused || currentModalId !== modalId) {
    return null;
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View onAccessibilityEscape={onClose} collapsable={false} className="flex-1">
        {children}
      </View>
    </Modal>
  );
}
