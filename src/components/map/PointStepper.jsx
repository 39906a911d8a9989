import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLeftToRightRowStyle } from '../../utils/direction';
import { offsetPoint } from '../../utils/geo';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';

const STEP_OPTIONS_KM = [0.2, 1, 5, 25];
const DEFAULT_STEP_KM = 1;
const DIRECTIONS = [
  { name: 'west', icon: 'caret-back', north: 0, east: -1 },
  { name: 'north', icon: 'caret-up', north: 1, east: 0 },
  { name: 'south', icon: 'caret-down', north: -1, east: 0 },
  { name: 'east', icon: 'caret-forward', north: 0, east: 1 },
];

/** Moves `point` without gestures, for screen readers, switch access and voice control. */
export function PointStepper({ point, onChange }) {
  const { t } = useTranslation();
  const [stepKm, setStepKm] = useState(DEFAULT_STEP_KM);

  function movePoint({ north, east }) {
    onChange(offsetPoint(point, { northKm: north * stepKm, eastKm: east * stepKm }));
  }

  return (
    <View className="gap-2">
      {/* The map is never mirrored, so west stays on the left. */}
      <View className="justify-around" style={getLeftToRightRowStyle()}>
        {DIRECTIONS.map((direction) => (
          <IconButton
            key={direction.name}
            icon={direction.icon}
            label={t(`pointPicker.move.${direction.name}`)}
            onPress={() => movePoint(direction)}
          />
        ))}
      </View>
      <AppText variant="label">{t('pointPicker.stepSize')}</AppText>
      <SegmentedControl
        label={t('pointPicker.stepSize')}
        options={STEP_OPTIONS_KM.map((value) => ({
          value,
          label: t('distance.radius', { radiusKm: value }),
        }))}
        value={stepKm}
        onChange={setStepKm}
      />
    </View>
  );
}
