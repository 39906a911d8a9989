import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentToast } from '../../providers/ToastProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SlideIn } from './SlideIn';

/** Sits at the top of the screen, where the keyboard cannot cover it. */
export function ToastHost() {
  const toast = useCurrentToast();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  if (!toast) {
    return null;
  }
  return (
    <View
      className="pointer-events-none absolute inset-x-0 items-center px-4 pt-3"
      style={{ top: insets.top }}
    >
      <SlideIn startOffset={-40}>
        <View
          className="min-h-11 flex-row items-center gap-2 rounded-card bg-foreground px-4 py-2.5"
          style={SHADOWS.floating}
        >
          <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color="surface" />
          <AppText role="alert" variant="label" color="surface" className="shrink">
            {toast.message}
          </AppText>
        </View>
      </SlideIn>
    </View>
  );
}
