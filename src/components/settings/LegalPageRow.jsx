import { useTranslation } from 'react-i18next';

import { useOpenLegalPage } from '../../hooks/account/useOpenLegalPage';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function LegalPageRow({ pageName, icon }) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();

  return (
    <ListRow
      role="link"
      icon={icon}
      label={t(`legal.pages.${pageName}`)}
      accessory={<Icon name="open-outline" size={18} color="muted" />}
      onPress={() => openLegalPage(pageName)}
    />
  );
}
