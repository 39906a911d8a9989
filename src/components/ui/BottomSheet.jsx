import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '../../constants/theme';
import { AppModal } from './AppModal';
import { Headline } from './Headline';
import { SlideIn } from './SlideIn';

/**
 * Open while mounted: `{isOpen && <BottomSheet ... />}`.
 * Set `isScrollable` to false when `children` hold their own list.
 */
export function BottomSheet({ title, message, isScrollable = true, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  const content = (
    <View className="shrink gap-3 px-4" style={{ paddingBottom: insets.bottom + PAGE_MARGIN }}>
      {title && <Headline title={title} message={message} />}
      {children}
    </View>
  );

  return (
    <AppModal onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 bg-backdrop" style={{ paddingTop: insets.top }}>
          <Pressable
            role="button"
            aria-label={t('actions.dismiss')}
            onPress={onClose}
            className="min-h-11 grow"
          />
          <SlideIn startOffset={240} style={{ flexShrink: 1 }}>
            <View className="shrink rounded-t-sheet bg-surface pt-6">
              {isScrollable ? (
                <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                  {content}
                </ScrollView>
              ) : (
                content
              )}
            </View>
          </SlideIn>
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}
