import { parseDigits } from 'libphonenumber-js/min';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput } from 'react-native-otp-entry';

import { VERIFICATION_CODE_LENGTH } from '../../constants/limits';
import { useThemeColors } from '../../hooks/useThemeColors';
import { getLeftToRightRowStyle } from '../../utils/direction';

const BOX_STYLE = { flex: 1, height: 'auto', minHeight: 60, borderWidth: 1.5, borderRadius: 16 };
// Screen readers skip a fully transparent view.
const HIDDEN_INPUT_STYLE = { opacity: 0.02, color: 'transparent' };

/** Digits entered after a complete code start a new one, so a wrong code needs no deleting. */
function extractCode(text, previousCode) {
  const digits = parseDigits(text);
  const isAfterCompleteCode =
    previousCode.length === VERIFICATION_CODE_LENGTH &&
    digits.length > VERIFICATION_CODE_LENGTH &&
    digits.startsWith(previousCode);
  const newDigits = isAfterCompleteCode ? digits.slice(VERIFICATION_CODE_LENGTH) : digits;
  return newDigits.slice(0, VERIFICATION_CODE_LENGTH);
}

export function CodeInput({ code, hasError, onChange }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const otpInputRef = useRef(null);

  // OtpInput has no `value` prop for its boxes.
  useEffect(() => otpInputRef.current.setValue(code), [code]);

  return (
    <OtpInput
      ref={otpInputRef}
      numberOfDigits={VERIFICATION_CODE_LENGTH}
      hideStick
      focusColor={hasError ? colors.danger : colors['accent-solid']}
      textProps={{ maxFontSizeMultiplier: 1.6 }}
      textInputProps={{
        'aria-label': t('verification.codeLabel'),
        value: code,
        // A native limit would truncate a pasted "481 902" before its space is removed.
        maxLength: undefined,
        onChangeText: (text) => onChange(extractCode(text, code)),
        style: HIDDEN_INPUT_STYLE,
      }}
      theme={{
        containerStyle: { ...getLeftToRightRowStyle(), gap: 8 },
        pinCodeContainerStyle: {
          ...BOX_STYLE,
          borderColor: hasError ? colors.danger : colors['border-strong'],
        },
        focusedPinCodeContainerStyle: {
          backgroundColor: hasError ? colors.surface : colors['accent-soft'],
        },
        pinCodeTextStyle: { color: colors.foreground, fontFamily: 'Heebo_700Bold', fontSize: 24 },
      }}
    />
  );
}
