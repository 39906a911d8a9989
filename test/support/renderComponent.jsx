import { render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

export const SAFE_AREA_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

function SafeArea({ children }) {
  return <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>{children}</SafeAreaInsetsContext>;
}

/** Renders `element` outside the app, on a phone with a notch and a home indicator. */
export function renderComponent(element) {
  return render(element, { wrapper: SafeArea });
}
