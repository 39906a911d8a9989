import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';

import { useLanguageSetting } from '../../providers/LanguageProvider';
import { useSession } from '../../providers/SessionProvider';
import { getDeviceLanguage } from '../../utils/language';
import { useIsOnline } from '../useIsOnline';
import { useUpdateCurrentUser } from './useUpdateCurrentUser';

/**
 * Sends the language and time zone that the server uses for notifications.
 * A device on which no language was chosen adopts the account's language first.
 */
export function useLocaleSync() {
  const { user } = useSession();
  const { languageSetting, isChosenOnDevice, setLanguageSetting } = useLanguageSetting();
  const { mutate: updateCurrentUser } = useUpdateCurrentUser();
  const isOnline = useIsOnline();
  const language = isChosenOnDevice ? languageSetting : user.language;

  useEffect(() => {
    if (language !== languageSetting) {
      setLanguageSetting(language);
    }
  }, [language, languageSetting, setLanguageSetting]);

  useEffect(() => {
    if (isOnline) {
      updateCurrentUser({ language, deviceLanguage: getDeviceLanguage() });
    }
  }, [isOnline, language, updateCurrentUser]);

  // A separate request, because the server refuses a zone such as "GMT+02:00".
  useEffect(() => {
    const { timeZone } = getCalendars()[0];
    if (isOnline && timeZone && timeZone !== user.timeZone) {
      updateCurrentUser({ timeZone });
    }
  }, [isOnline, user.timeZone, updateCurrentUser]);
}
