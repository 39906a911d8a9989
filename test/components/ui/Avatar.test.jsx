import { configure, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { Avatar } from '../../../src/components/ui/Avatar';
import { Icon } from '../../../src/components/ui/Icon';
import { buildUser } from '../../support/factories';

const PHOTO_URL = 'https://help.example.org/media/photo.jpg';

configure({ defaultIncludeHiddenElements: true });

test('keeps the initials under a photo that may fail to load', () => {
  render(<Avatar user={buildUser({ displayName: 'Avi M.', photoUrl: PHOTO_URL })} />);

  expect(screen.getByText('AM')).toBeOnTheScreen();
});

test("does not show the previous row's photo in a recycled list cell", () => {
  render(<Avatar user={buildUser({ photoUrl: PHOTO_URL })} />);

  expect(screen.UNSAFE_getByType(Image).props.recyclingKey).toBe(PHOTO_URL);
});

test.each([{ isDeleted: true }, { displayName: '🙂🙂' }])('shows an icon for %j', (fields) => {
  render(<Avatar user={buildUser(fields)} />);

  expect(screen.UNSAFE_getByType(Icon).props.name).toBe('person');
});
