import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { TEXT_LIMITS } from '../../constants/limits';
import { normalizeText } from '../../utils/text';
import { getLengthError } from '../../utils/validation';

export const SEARCH_DEBOUNCE_MS = 300;

/** The search field's state. `searchQuery` follows `text` after a pause, and is null if blank. */
export function useFeedSearch() {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [searchQuery, setSearchQuery] = useState(null);
  const error = getLengthError(text, TEXT_LIMITS.searchQuery);

  const closeSearch = useCallback(() => {
    setIsOpen(false);
    setText('');
    setSearchQuery(null);
  }, []);

  useEffect(() => {
    if (error) {
      return undefined;
    }
    const timer = setTimeout(() => setSearchQuery(normalizeText(text) || null), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, error]);

  // Android's back button would otherwise leave the app with the search still open.
  useFocusEffect(
    useCallback(() => {
      if (!isOpen || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeSearch();
        return true;
      });
      return () => subscription.remove();
    }, [isOpen, closeSearch]),
  );

  return {
    isOpen,
    text,
    error,
    searchQuery,
    setText,
    openSearch: () => setIsOpen(true),
    closeSearch,
  };
}
