import { render, screen } from '@testing-library/react-native';
import { ActivityIndicator, Pressable, Text, View } from 'react-native';

import { listViolations } from '../support/screenAudit';

function Control(props) {
  return (
    <Pressable role="button" style={{ minHeight: 44 }} {...props}>
      {props.children ?? <Text>Send</Text>}
    </Pressable>
  );
}

const FAULTY_ELEMENTS = {
  'has no role': <Control role={undefined} />,
  'has no name': (
    <Control>
      <Text aria-hidden>Icon</Text>
    </Control>
  ),
  'has no state': <Control role="radio" />,
  'is under 44 pt': <Control style={{ minHeight: 43 }} />,
  'blocks font scaling': <Text allowFontScaling={false}>Send</Text>,
  'has a fixed height around text': <Control style={{ height: 44 }} />,
  'hides a nested control from VoiceOver': (
    <View accessible>
      <Control />
    </View>
  ),
  'has a value that replaces its name in TalkBack': <Control aria-valuetext="2 unread" />,
  'ignores aria-label': <ActivityIndicator aria-label="Loading" />,
  'ignores className': <View className="grow" />,
  'has a string outside Text': <View>{0}</View>,
};

test('accepts a conforming control', () => {
  render(<Control />);

  expect(listViolations(screen.toJSON())).toEqual([]);
});

test.each(Object.entries(FAULTY_ELEMENTS))('reports an element that %s', (description, element) => {
  render(element);

  expect(listViolations(screen.toJSON())).toEqual([expect.stringContaining(description)]);
});
