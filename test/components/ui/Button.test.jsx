import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../../../src/components/ui/Button';

test.each(['isLoading', 'isDisabled'])('ignores a press while %s', (propName) => {
  const onPress = jest.fn();
  render(<Button label="Publish" onPress={onPress} {...{ [propName]: true }} />);

  fireEvent.press(screen.getByRole('button', { disabled: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('keeps its name and reports busy while loading', () => {
  render(<Button label="Publish" isLoading />);

  expect(screen.getByRole('button', { name: 'Publish' })).toBeBusy();
});
