import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import {
  formatNeededByChoice,
  getNeededByPresets,
  isPastDate,
  toIsoDate,
} from '../../utils/neededBy';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';
import { RadioRow } from '../ui/RadioRow';

export function NeededBySheet({ value, onSelect, onClose }) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const presets = getNeededByPresets();
  const isCustomDate = presets.every((preset) => preset.value !== value);
  const today = startOfToday();

  return (
    <BottomSheet title={t('postEditor.neededBy.title')} onClose={onClose}>
      {isCalendarOpen ? (
        <DatePicker
          value={value && !isPastDate(value) ? parseISO(value) : today}
          minimumDate={today}
          locale={i18n.language}
          onSelect={(date) => onSelect(toIsoDate(date))}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      ) : (
        <ListCard role="radiogroup" aria-label={t('postEditor.neededBy.label')}>
          {presets.map((preset) => (
            <RadioRow
              key={preset.label}
              label={preset.label}
              isSelected={preset.value === value}
              onPress={() => onSelect(preset.value)}
            />
          ))}
          <RadioRow
            label={t('postEditor.neededBy.pickDate')}
            value={isCustomDate ? formatNeededByChoice(value) : null}
            isSelected={isCustomDate}
            onPress={() => setIsCalendarOpen(true)}
          />
        </ListCard>
      )}
      <Button label={t('actions.cancel')} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
