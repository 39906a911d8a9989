import { I18nManager } from 'react-native';

import { getContentDirection, getInputDirectionStyle } from '../../src/utils/direction';

describe.each(['ltr', 'rtl'])('in the %s layout', (layoutDirection) => {
  beforeEach(() => {
    I18nManager.isRTL = layoutDirection === 'rtl';
  });

  test('text takes the direction of its first letter', () => {
    expect(['שלום Dana', 'Hi דנה'].map(getContentDirection)).toEqual(['rtl', 'ltr']);
  });

  test('text without letters follows the layout', () => {
    expect(getContentDirection('17:00')).toBe(layoutDirection);
  });

  test('a right-to-left input aligns to the right', () => {
    expect(getInputDirectionStyle('rtl')).toEqual({ textAlign: 'right', writingDirection: 'rtl' });
  });
});
