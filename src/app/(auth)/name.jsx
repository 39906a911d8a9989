import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '../../components/profile/DisplayNameField';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/ErrorText';
import { FormContent } from '../../components/ui/FormContent';
import { IconHeadline } from '../../components/ui/IconHeadline';
import { Screen } from '../../components/ui/Screen';
import { useDisplayNameForm } from '../../hooks/account/useDisplayNameForm';
import { useSessionManager } from '../../providers/SessionProvider';
import { getErrorMessage } from '../../utils/errorMessages';

export default function NameScreen() {
  const { t } = useTranslation();
  const { signOut } = useSessionManager();
  const form = useDisplayNameForm();
  const { error, isPending } = form.mutation;

  return (
    <Screen isSurface>
      <FormContent
        hasFooterBorder={false}
        footer={
          <Button
            label={t('actions.continue')}
            isLoading={isPending}
            onPress={form.submitDisplayName}
          />
        }
      >
        <Button
          isCompact
          variant="text"
          label={t('verification.changeNumber')}
          onPress={signOut}
          className="mt-2 self-end"
        />
        <IconHeadline
          icon="happy"
          variant="display"
          title={t('displayName.title')}
          message={t('displayName.message')}
        />
        <DisplayNameField form={form} />
        <ErrorText message={error && getErrorMessage(error)} />
      </FormContent>
    </Screen>
  );
}
