import { useEffect, useState } from 'react';

/** The distance from the end, as a fraction of the list's height, that counts as "at the end". */
export const END_THRESHOLD_RATIO = 0.25;

/** Tracks which of `rows` the FlashList in `listRef` has shown, and whether it is at its end. */
export function useMessageViewport(listRef, rows) {
  const [viewedSequenceNumber, setViewedSequenceNumber] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(true);

  // FlashList compares indexes, so it does not report a message that replaces the typing row.
  useEffect(() => {
    listRef.current.recomputeViewableItems();
  }, [listRef, rows]);

  function handleViewableItemsChanged({ viewableItems }) {
    const sequenceNumbers = viewableItems.map(({ item }) => item?.message?.sequenceNumber ?? 0);
    setViewedSequenceNumber((previousNumber) => Math.max(previousNumber, ...sequenceNumbers));
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsAtEnd(distanceToEnd <= layoutMeasurement.height * END_THRESHOLD_RATIO);
  }

  return { viewedSequenceNumber, isAtEnd, handleViewableItemsChanged, handleScroll };
}
