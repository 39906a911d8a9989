import { t } from 'i18next';

export function getDisplayName(user) {
  return user.isDeleted ? t('user.deleted') : user.displayName;
}
