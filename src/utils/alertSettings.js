import { CATEGORIES } from '../constants/categories';

/** Enabled alerts need a category, so enabling them with none selects every category. */
export function toggleAlerts(settings) {
  const categories = settings.categories.length > 0 ? settings.categories : CATEGORIES;
  return { ...settings, categories, isEnabled: !settings.isEnabled };
}

/** Adding a category enables alerts. Removing the last one disables them. */
export function toggleAlertCategory(settings, category) {
  if (!settings.categories.includes(category)) {
    return { ...settings, categories: [...settings.categories, category], isEnabled: true };
  }
  const categories = settings.categories.filter((other) => other !== category);
  return { ...settings, categories, isEnabled: settings.isEnabled && categories.length > 0 };
}
