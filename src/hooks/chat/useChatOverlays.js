import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

/** The menu, the report mode and the sheets of the Chat screen. At most one is active. */
export function useChatOverlays() {
  const [overlay, setOverlay] = useState({});

  const openSheet = useCallback((sheet) => {
    Keyboard.dismiss();
    setOverlay({ sheet });
  }, []);

  function openMenu() {
    Keyboard.dismiss();
    setOverlay({ isMenuOpen: true });
  }

  return {
    ...overlay,
    openSheet,
    openMenu,
    startReportMode: () => setOverlay({ isReportMode: true }),
    closeOverlay: () => setOverlay({}),
  };
}
