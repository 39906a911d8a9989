import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';

import { loadLanguageSetting, saveLanguageSetting } from '../storage/languageSetting';
import { i18n } from '../utils/i18n';
import { resolveLanguage } from '../utils/language';
import { useServices } from './ServicesProvider';

const LanguageContext = createContext(null);

/** Renders its children once the stored language and its layout direction have been applied. */
export function LanguageProvider({ children }) {
  const { applyLayoutDirection } = useServices();
  const [state, setState] = useState(null);

  const applyStoredSetting = useCallback(
    async (storedSetting) => {
      const languageSetting = storedSetting ?? 'system';
      const language = resolveLanguage(languageSetting);
      await applyLayoutDirection(language === 'he' ? 'rtl' : 'ltr');
      await i18n.changeLanguage(language);
      setState({ languageSetting, isChosenOnDevice: storedSetting !== null });
    },
    [applyLayoutDirection],
  );

  /** Reloads the app when the layout direction changes. */
  const setLanguageSetting = useCallback(
    async (languageSetting) => {
      await saveLanguageSetting(languageSetting);
      await applyStoredSetting(languageSetting);
    },
    [applyStoredSetting],
  );

  useEffect(() => {
    loadLanguageSetting().then(applyStoredSetting);
  }, [applyStoredSetting]);

  const value = useMemo(() => ({ ...state, setLanguageSetting }), [state, setLanguageSetting]);

  return state && <LanguageContext value={value}>{children}</LanguageContext>;
}

/** Returns `{languageSetting, isChosenOnDevice, setLanguageSetting}`. */
export function useLanguageSetting() {
  return useContext(LanguageContext);
}
