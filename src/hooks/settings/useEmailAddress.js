import { useQuery } from '@tanstack/react-query';

import { deleteEmailAddress, getEmailAddress, setEmailAddress } from '../../api/emailAddress';
import { queryKeys } from '../../constants/queryKeys';
import { createPersistedMeta } from '../../storage/queryPersistence';
import { useSettingMutation } from './useSettingMutation';

const CONFIRMATION_POLL_INTERVAL_MS = 5000;

// The confirmation link is opened outside the app, possibly on another device.
function getRefetchInterval({ state: { data } }) {
  return data?.email && !data.isConfirmed ? CONFIRMATION_POLL_INTERVAL_MS : false;
}

export function useEmailAddress() {
  return useQuery({
    queryKey: queryKeys.emailAddress,
    queryFn: getEmailAddress,
    refetchInterval: getRefetchInterval,
    meta: createPersistedMeta(),
  });
}

export function useSetEmailAddress() {
  return useSettingMutation(queryKeys.emailAddress, setEmailAddress);
}

export function useDeleteEmailAddress() {
  return useSettingMutation(queryKeys.emailAddress, deleteEmailAddress);
}
