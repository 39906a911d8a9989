import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '../components/ui/Button';

/** Takes `{value, minimumDate, locale, onSelect(date), onDismiss}`. Open while mounted. */
export function DatePicker(props) {
  return Platform.OS === 'android' ? <SystemDialog {...props} /> : <InlineCalendar {...props} />;
}

// The library's Android component reopens the dialog whenever a callback's identity changes.
function SystemDialog({ value, minimumDate, onSelect, onDismiss }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      onValueChange: (_event, date) => onSelect(date),
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

// The iOS calendar also reports a change of month or year, so a button confirms the date.
function InlineCalendar({ value, minimumDate, locale, onSelect }) {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <>
      <View className="-mx-4 items-center">
        <DateTimePicker
          mode="date"
          display="inline"
          value={selectedDate}
          minimumDate={minimumDate}
          locale={locale}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
      <Button label={t('postEditor.neededBy.confirmDate')} onPress={() => onSelect(selectedDate)} />
    </>
  );
}
