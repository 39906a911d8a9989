import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HomePointPicker } from '../../components/location/HomePointPicker';
import { LocationExplanation } from '../../components/location/LocationExplanation';
import { LocationNotice } from '../../components/location/LocationNotice';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/ErrorText';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useUpdateCurrentUser } from '../../hooks/account/useUpdateCurrentUser';
import { useLocateUser } from '../../hooks/location/useLocateUser';
import { getErrorMessage } from '../../utils/errorMessages';

export default function LocationScreen() {
  const { t } = useTranslation();
  const locateMutation = useLocateUser();
  const updateMutation = useUpdateCurrentUser();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasLocateFailed = locateMutation.data?.point === null;

  function saveCurrentPoint() {
    updateMutation.reset();
    locateMutation.mutate(undefined, {
      onSuccess: ({ point }) => point && updateMutation.mutate({ homePoint: point }),
    });
  }

  function openPicker() {
    // A position that arrives late must not end this step while the user is choosing a point.
    locateMutation.reset();
    setIsPickerOpen(true);
  }

  return (
    <Screen isSurface>
      <ScrollContent>
        <LocationExplanation areDetailsShown={!hasLocateFailed && !updateMutation.isError} />
        <View className="gap-2.5">
          <LocationNotice status={locateMutation.data?.status} />
          <ErrorText message={updateMutation.error && getErrorMessage(updateMutation.error)} />
          <Button
            icon="navigate"
            label={t('location.useCurrent')}
            variant={hasLocateFailed ? 'secondary' : 'primary'}
            isLoading={locateMutation.isPending || updateMutation.isPending}
            onPress={saveCurrentPoint}
          />
          <Button
            label={t('location.pickOnMap')}
            variant={hasLocateFailed ? 'primary' : 'secondary'}
            onPress={openPicker}
          />
        </View>
      </ScrollContent>
      {isPickerOpen && <HomePointPicker onClose={() => setIsPickerOpen(false)} />}
    </Screen>
  );
}
