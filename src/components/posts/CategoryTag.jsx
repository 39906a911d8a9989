import { useTranslation } from 'react-i18next';

import { CATEGORY_STYLES } from '../../constants/categories';
import { Tag } from '../ui/Tag';

export function CategoryTag({ category }) {
  const { t } = useTranslation();

  return <Tag {...CATEGORY_STYLES[category]} label={t(`categories.${category}`)} />;
}
