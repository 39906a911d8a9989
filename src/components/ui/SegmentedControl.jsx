import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';

/** `options` is `[{value, label}]`. The segments wrap when large text does not fit in one row. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-field border border-border bg-surface px-1"
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

function Segment({ label, isSelected, onPress }) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 grow py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'grow justify-center rounded-xl px-2',
          isSelected ? 'bg-accent-soft' : 'bg-surface',
        )}
      >
        <AppText variant="label" color={isSelected ? 'accent' : 'muted'} align="center">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
