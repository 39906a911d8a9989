import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../utils/errorMessages';
import { Banner } from '../ui/Banner';
import { ErrorText } from '../ui/ErrorText';

export function SubmitError({ error }) {
  const { t } = useTranslation();

  if (error.code === 'open_post_limit') {
    const action = {
      label: t('postEditor.openMyPosts'),
      onPress: () => router.dismissTo('/my-posts?status=open'),
    };
    return <Banner icon="albums" message={getErrorMessage(error)} action={action} />;
  }
  // The form checks the date too, but against the phone's clock, which may be wrong.
  if (error.fieldErrors?.neededBy) {
    return <ErrorText message={t('postEditor.errors.dateInPast')} />;
  }
  return <ErrorText message={getErrorMessage(error)} />;
}
