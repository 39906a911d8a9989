import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

// iOS refuses to present a modal or a picker while the previous modal is being dismissed.
const DISMISS_DELAY_MS = 150;

/** `actions` are ListRow props. The sheet closes before the chosen `onPress` runs. */
export function ActionSheet({ actions, ...sheetProps }) {
  const { t } = useTranslation();

  function runAction(action) {
    sheetProps.onClose();
    setTimeout(() => action.onPress(), DISMISS_DELAY_MS);
  }

  return (
    <BottomSheet {...sheetProps}>
      <ListCard>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            accessory={null}
            onPress={() => runAction(action)}
          />
        ))}
      </ListCard>
      <Button label={t('actions.cancel')} variant="secondary" onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}
