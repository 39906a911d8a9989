import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../utils/errorMessages';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorText } from './ErrorText';

/** Shows the progress and the error of `mutation`, which `onConfirm` starts. */
export function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  mutation,
  onConfirm,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();

  return (
    <BottomSheet {...sheetProps}>
      {children}
      <ErrorText message={mutation.error && getErrorMessage(mutation.error)} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={mutation.isPending}
        onPress={onConfirm}
        className="mt-1"
      />
      <Button
        label={cancelLabel ?? t('actions.cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </BottomSheet>
  );
}
