import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Refetches `query` when its screen regains focus; tabs and stacked screens stay mounted. */
export function useRefetchOnFocus({ refetch }) {
  const hasBeenFocused = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) {
        refetch({ cancelRefetch: false });
      }
      hasBeenFocused.current = true;
    }, [refetch]),
  );
}
