import { ClosePostSheet } from './ClosePostSheet';
import { DeletePostSheet } from './DeletePostSheet';

/** Renders the `confirmation` of useOwnerActions. */
export function OwnerActionConfirmation({ confirmation, onDeleted, onClose }) {
  if (!confirmation) {
    return null;
  }
  if (confirmation.actionName === 'close') {
    return <ClosePostSheet postId={confirmation.postId} onClose={onClose} />;
  }
  return <DeletePostSheet postId={confirmation.postId} onDeleted={onDeleted} onClose={onClose} />;
}
