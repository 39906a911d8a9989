import { useUpdateCurrentUser } from '../../hooks/account/useUpdateCurrentUser';
import { useSession } from '../../providers/SessionProvider';
import { roundPoint } from '../../utils/geo';
import { PointPickerModal } from '../map/PointPickerModal';

/** The map picker, saving its point as the user's home point. Open while mounted. */
export function HomePointPicker({ onSaved, onClose }) {
  const { user } = useSession();
  const updateMutation = useUpdateCurrentUser();

  function saveHomePoint(point) {
    updateMutation.mutate({ homePoint: roundPoint(point) }, { onSuccess: onSaved });
  }

  return (
    <PointPickerModal
      purpose="home"
      initialPoint={user.homePoint}
      isSaving={updateMutation.isPending}
      error={updateMutation.error}
      onConfirm={saveHomePoint}
      onClose={onClose}
    />
  );
}
