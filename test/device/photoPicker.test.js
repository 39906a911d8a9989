import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { pickSquarePhoto } from '../../src/device/photoPicker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const saveAsync = jest.fn(async () => ({ uri: 'file:///square.jpg' }));
const manipulatorContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => ({ saveAsync }),
};

function mockPickedAsset(overrides) {
  const asset = { uri: 'file:///photo.jpg', width: 600, height: 600, ...overrides };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImageManipulator.manipulate.mockReturnValue(manipulatorContext);
  mockPickedAsset();
});

test('does not open the picker without permission', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickSquarePhoto()).toEqual({ status: 'denied' });
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('reports a canceled picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickSquarePhoto()).toEqual({ status: 'canceled' });
});

test("opens the system's square crop editor", async () => {
  await pickSquarePhoto();

  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    allowsEditing: true,
    aspect: [1, 1],
  });
});

test.each([
  [
    { width: 801, height: 600 },
    { originX: 100, originY: 0, width: 600, height: 600 },
  ],
  [
    { width: 600, height: 900 },
    { originX: 0, originY: 150, width: 600, height: 600 },
  ],
])('crops the center square of %j', async (size, expectedRectangle) => {
  mockPickedAsset(size);

  await pickSquarePhoto();

  expect(manipulatorContext.crop).toHaveBeenCalledWith(expectedRectangle);
});

test.each([
  [4000, 1024],
  [300, 300],
])('resizes a side of %i pixels to %i', async (side, expectedWidth) => {
  mockPickedAsset({ width: side, height: side });

  await pickSquarePhoto();

  expect(manipulatorContext.resize).toHaveBeenCalledWith({ width: expectedWidth });
});

test('converts a HEIC photo to JPEG', async () => {
  mockPickedAsset({ uri: 'file:///photo.heic', mimeType: 'image/heic' });

  const { file } = await pickSquarePhoto();

  expect(saveAsync.mock.lastCall[0].format).toBe('jpeg');
  expect(file).toEqual({ uri: 'file:///square.jpg', name: 'photo.jpg', type: 'image/jpeg' });
});
