import { createContext, useCallback, useContext, useMemo, useState } from 'react';

// iOS refuses to present a modal or a picker while the previous modal is being dismissed.
export const MODAL_DISMISS_DELAY_MS = 150;

const ModalQueueContext = createContext(null);

/** Presents one modal at a time. On iOS, a second one stays invisible and blocks every touch. */
export function ModalQueueProvider({ children }) {
  const [queue, setQueue] = useState([]);
  const currentModalId = queue[0]?.modalId;

  const enqueueModal = useCallback((modalId) => {
    const entry = { modalId };
    const removeEntry = () => setQueue((entries) => entries.filter((other) => other !== entry));

    setQueue((entries) => [...entries, entry]);
    return () => setTimeout(removeEntry, MODAL_DISMISS_DELAY_MS);
  }, []);

  const value = useMemo(() => ({ currentModalId, enqueueModal }), [currentModalId, enqueueModal]);

  return <ModalQueueContext value={value}>{children}</ModalQueueContext>;
}

/** Returns `currentModalId` and `enqueueModal(modalId)`, which returns the dequeue function. */
export function useModalQueue() {
  return useContext(ModalQueueContext);
}
