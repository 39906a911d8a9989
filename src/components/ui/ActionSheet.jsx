import { useTranslation } from 'react-i18next';

import { MODAL_DISMISS_DELAY_MS } from '../../providers/ModalQueueProvider';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

/** `actions` are ListRow props. The sheet closes before the chosen `onPress` runs. */
export function ActionSheet({ actions, ...sheetProps }) {
  const { t } = useTranslation();

  function runAction(action) {
    sheetProps.onClose();
    setTimeout(() => action.onPress(), MODAL_DISMISS_DELAY_MS);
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
