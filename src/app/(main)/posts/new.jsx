import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CopiedPostForm } from '../../../components/postEditor/CopiedPostForm';
import { NewPostForm } from '../../../components/postEditor/NewPostForm';
import { OfflineBanner } from '../../../components/ui/OfflineBanner';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';

export default function NewPostScreen() {
  const { t } = useTranslation();
  const { sourcePostId } = useLocalSearchParams();
  const offlineMessage = t('postEditor.offlineDraft');

  return (
    <Screen>
      <ScreenHeader isModal title={t('postEditor.newTitle')} />
      {sourcePostId ? (
        <CopiedPostForm sourcePostId={sourcePostId} offlineMessage={offlineMessage} />
      ) : (
        <>
          <OfflineBanner message={offlineMessage} className="mx-4 mb-3" />
          <NewPostForm />
        </>
      )}
    </Screen>
  );
}
