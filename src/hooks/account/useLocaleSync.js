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
      updateCurrentUser({
        language,
        deviceLanguage: getDeviceLanguage(),
        timeZone: getCalendars()[0].timeZone ?? undefined,
      });
    }
  }, [isOnline, language, updateCurrentUser]);
}
