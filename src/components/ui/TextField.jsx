import { useState } from 'react';
import { View } from 'react-native';

import { getTextLength } from '../../utils/text';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { ErrorText } from './ErrorText';
import { FieldFrame } from './FieldFrame';

/**
 * `limits` (from TEXT_LIMITS) adds a counter. The native maxLength is not used: it counts
 * UTF-16 units and silently truncates pasted text.
 */
export function TextField({ label, value, error, limits, multiline = false, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className="gap-1.5">
      <View className="flex-row items-end justify-between gap-3">
        <AppText variant="label" className="shrink">
          {label}
        </AppText>
        {limits && <LengthCounter length={getTextLength(value)} maxLength={limits.maxLength} />}
      </View>
      <FieldFrame hasError={Boolean(error)} isFocused={isFocused}>
        <AppTextInput
          aria-label={label}
          value={value}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={multiline ? 'min-h-[116px] px-4 py-3' : 'min-h-[50px] px-4 py-2'}
          {...inputProps}
        />
      </FieldFrame>
      <ErrorText message={error} />
    </View>
  );
}

function LengthCounter({ length, maxLength }) {
  return (
    <AppText variant="caption" color={length > maxLength ? 'danger' : 'muted'} direction="ltr">
      {`${length}/${maxLength}`}
    </AppText>
  );
}
