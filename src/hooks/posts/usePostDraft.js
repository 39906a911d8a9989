import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { copyPostFields, EMPTY_POST_FIELDS } from '../../utils/postFields';
import { normalizeText } from '../../utils/text';
import { useStoredState } from '../useStoredState';

function createDraft(fields) {
  return { clientId: randomUUID(), fields, isSubmitted: false, isEditedAfterSubmit: false };
}

function hasText({ title, body }) {
  return normalizeText(title + body) !== '';
}

/** The stored draft of a new post. A copy of `sourcePost` is a separate draft. */
export function usePostDraft(sourcePost) {
  const initialFields = sourcePost ? copyPostFields(sourcePost) : EMPTY_POST_FIELDS;
  const [storedDraft, storeDraft] = useStoredState(`postDraft:${sourcePost?.id ?? 'new'}`);
  const [isRestored, setIsRestored] = useState(storedDraft !== null && hasText(storedDraft.fields));
  // The local copy keeps the form filled while the screen closes after publishing.
  const [draft, setDraft] = useState(() => (isRestored ? storedDraft : createDraft(initialFields)));
  // A position can arrive seconds after its callback was created, while the user keeps typing.
  const latestDraftRef = useRef(draft);

  function saveDraft(changes) {
    latestDraftRef.current = { ...latestDraftRef.current, ...changes };
    setDraft(latestDraftRef.current);
    return storeDraft(latestDraftRef.current);
  }

  function updateFields(changes) {
    const { fields, isSubmitted } = latestDraftRef.current;
    saveDraft({ fields: { ...fields, ...changes }, isEditedAfterSubmit: isSubmitted });
  }

  function resetFields() {
    setIsRestored(false);
    saveDraft(createDraft(initialFields));
  }

  return {
    ...draft,
    isRestored,
    updateFields,
    resetFields,
    markSubmitted: (clientId) => saveDraft({ clientId, isSubmitted: true }),
    removeFromStorage: () => storeDraft(null),
  };
}
