import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './timers';

const mockListLayout = { x: 0, y: 0, width: 390, height: 600 };
const mockRowLayout = { ...mockListLayout, height: 60 };

// Jest has no layout, and FlashList needs sizes to tell which rows are on screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => mockListLayout,
  measureFirstChildLayout: () => mockListLayout,
  measureItemLayout: () => mockRowLayout,
}));

function getListRows() {
  return screen.UNSAFE_getByProps({ testID: 'message-list' }).props.data;
}

/** Returns the texts in list order, including those that FlashList has not mounted. */
export function getListedTexts() {
  return getListRows().flatMap((row) => row.message?.text || []);
}

/** FlashList knows its real offset only after a scroll event, which a device sends on mount. */
export async function scrollMessageList(offsetY) {
  fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { y: offsetY },
      contentSize: { height: getListRows().length * mockRowLayout.height },
      layoutMeasurement: mockListLayout,
    },
  });
  await flushUpdates();
}
