import { useQuery } from '@tanstack/react-query';

import { getAlertSettings, updateAlertSettings } from '../../api/alerts';
import { queryKeys } from '../../constants/queryKeys';
import { useToast } from '../../providers/ToastProvider';
import { createPersistedMeta } from '../../storage/queryPersistence';
import { useSettingMutation } from './useSettingMutation';

/** `settings` shows a change at once, and reverts if saving it fails. */
export function useAlertSettings() {
  const { showErrorToast } = useToast();
  const mutation = useSettingMutation(queryKeys.alertSettings, updateAlertSettings);
  const query = useQuery({
    queryKey: queryKeys.alertSettings,
    queryFn: getAlertSettings,
    meta: createPersistedMeta(),
  });

  return {
    query,
    settings: mutation.isPending ? mutation.variables : query.data,
    saveSettings: (settings) => mutation.mutateAsync(settings).catch(showErrorToast),
  };
}
