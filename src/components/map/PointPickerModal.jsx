import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { APPROXIMATE_AREA_RADIUS_KM } from '../../constants/map';
import { PAGE_MARGIN, SHADOWS } from '../../constants/theme';
import { usePointSelection } from '../../hooks/map/usePointSelection';
import { useServices } from '../../providers/ServicesProvider';
import { getErrorMessage } from '../../utils/errorMessages';
import { LocationNotice } from '../location/LocationNotice';
import { AppModal } from '../ui/AppModal';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { MapButton } from './MapButton';
import { MapPin } from './MapPin';
import { PointStepper } from './PointStepper';
import { PointSummary } from './PointSummary';

const PIN_ICONS = { home: 'home', post: 'hand-left' };
// The map continues under the panel's rounded corners.
const PANEL_OVERLAP = 28;

/**
 * A full-screen map for choosing a point; `purpose` is 'home' or 'post'. Open while mounted.
 * `isSaving` and `error` are the state of the request that `onConfirm(point)` starts.
 */
export function PointPickerModal({
  purpose,
  initialPoint = null,
  isSaving,
  error,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const selection = usePointSelection(initialPoint);
  const [isStepperShown, setIsStepperShown] = useState(false);

  return (
    <AppModal onClose={onClose}>
      <View className="flex-1 bg-background">
        <View className="flex-1">
          <SelectionMap selection={selection} pinIcon={PIN_ICONS[purpose]} />
          <MapButton
            icon="arrow-back"
            label={t('actions.back')}
            onPress={onClose}
            className="start-4 mt-3"
            style={{ top: insets.top }}
          />
          <MapButton
            icon="move"
            label={t('pointPicker.showStepper')}
            aria-expanded={isStepperShown}
            variant={isStepperShown ? 'primary' : 'surface'}
            onPress={() => setIsStepperShown(!isStepperShown)}
            className="bottom-[72px] end-4"
          />
          <MapButton
            icon="navigate"
            label={t('location.useCurrent')}
            isLoading={selection.isLocating}
            onPress={selection.selectCurrentPoint}
            className="bottom-4 end-4"
          />
        </View>
        <View
          className="max-h-[65%] rounded-t-sheet bg-surface pt-4"
          style={[SHADOWS.floating, { paddingBottom: insets.bottom + PAGE_MARGIN }]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 px-4">
            <LocationNotice status={selection.locationStatus} />
            <AppText role="heading" variant="small" color="muted">
              {t(`pointPicker.${purpose}.instruction`)}
            </AppText>
            <PointSummary point={selection.point} />
            {isStepperShown && (
              <PointStepper
                point={selection.point ?? selection.cameraArea.center}
                onChange={selection.selectSteppedPoint}
              />
            )}
          </ScrollView>
          <View className="gap-2 px-4 pt-3">
            <ErrorText message={error && getErrorMessage(error)} />
            <Button
              label={t(`pointPicker.${purpose}.confirm`)}
              isDisabled={!selection.point}
              isLoading={isSaving}
              onPress={() => onConfirm(selection.point)}
            />
          </View>
        </View>
      </View>
    </AppModal>
  );
}

function SelectionMap({ selection, pinIcon }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const { point } = selection;
  const marker = {
    id: 'selection',
    point,
    label: t('pointPicker.pin'),
    content: <MapPin icon={pinIcon} tone="accent-solid" />,
  };

  return (
    <View className="absolute inset-x-0 top-0" style={{ bottom: -PANEL_OVERLAP }}>
      <MapView
        cameraArea={selection.cameraArea}
        circle={point && { center: point, radiusKm: APPROXIMATE_AREA_RADIUS_KM }}
        markers={point ? [marker] : []}
        padding={{ top: insets.top, bottom: PANEL_OVERLAP }}
        onPress={selection.selectTappedPoint}
      />
    </View>
  );
}
