import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { useToast } from '../../providers/ToastProvider';

export function useOpenLegalPage() {
  const { i18n } = useTranslation();
  const { apiUrl, openWebPage } = useServices();
  const { showErrorToast } = useToast();

  /** @param {'terms' | 'privacy' | 'safety' | 'account-deletion'} pageName */
  return function openLegalPage(pageName) {
    openWebPage(`${apiUrl}/legal/${pageName}?lang=${i18n.language}`).catch(showErrorToast);
  };
}
