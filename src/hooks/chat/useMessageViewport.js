import { useState } from 'react';

/** The distance from the end, as a fraction of the list's height, that counts as "at the end". */
export const END_THRESHOLD_RATIO = 0.25;

function getLastSequenceNumber(rows) {
  return rows.findLast((row) => row.message?.sequenceNumber)?.message.sequenceNumber ?? 0;
}

/** Tracks the latest message of `rows` that has been on screen, and whether the list is at its end. */
export function useMessageViewport(rows) {
  // An index, because FlashList reports no change when a message replaces the typing row.
  const [lastViewableIndex, setLastViewableIndex] = useState(-1);
  const [viewedSequenceNumber, setViewedSequenceNumber] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [hasScrolled, setHasScrolled] = useState(false);

  // The list opens at its end. Until a scroll event, FlashList's viewability is only an estimate.
  const viewedRows = hasScrolled ? rows.slice(0, lastViewableIndex + 1) : rows;
  const viewableSequenceNumber = getLastSequenceNumber(viewedRows);
  if (viewableSequenceNumber > viewedSequenceNumber) {
    setViewedSequenceNumber(viewableSequenceNumber);
  }

  function handleViewableItemsChanged({ viewableItems }) {
    setLastViewableIndex(viewableItems.at(-1)?.index ?? -1);
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsAtEnd(distanceToEnd <= layoutMeasurement.height * END_THRESHOLD_RATIO);
    setHasScrolled(true);
  }

  return { viewedSequenceNumber, isAtEnd, handleViewableItemsChanged, handleScroll };
}
