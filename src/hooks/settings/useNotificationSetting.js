import { useSession } from '../../providers/SessionProvider';
import { useToast } from '../../providers/ToastProvider';
import { useUpdateCurrentUser } from '../account/useUpdateCurrentUser';

/** `isEnabled` shows a change at once, and reverts if saving it fails. */
export function useNotificationSetting(settingName) {
  const { user } = useSession();
  const { showErrorToast } = useToast();
  const { mutateAsync, isPending, variables } = useUpdateCurrentUser();
  const { notificationSettings } = isPending ? variables : user;
  const isEnabled = notificationSettings[settingName];

  function toggleSetting() {
    mutateAsync({ notificationSettings: { [settingName]: !isEnabled } }).catch(showErrorToast);
  }

  return { isEnabled, toggleSetting };
}
