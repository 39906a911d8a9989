import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './Footer';

// Room below the caret for the field's border and its error text.
const CARET_CLEARANCE = 48;

/** A scrolling form whose focused field and `footer` both stay above the keyboard. */
export function FormContent({ footer, hasFooterBorder, children }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : insets.bottom }}
      >
        <View className="grow gap-4 px-4 pb-4">{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer
            hasBorder={hasFooterBorder}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}
