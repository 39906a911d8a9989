import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconLabel } from './IconLabel';

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorText({ message }) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <IconLabel role="alert" icon="alert-circle" color="danger">
      {message}
    </IconLabel>
  );
}
