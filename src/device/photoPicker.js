import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

const MAX_SIDE_PIXELS = 1024;
const JPEG_QUALITY = 0.85;

// The system editor can return a rectangle, or a HEIC file that the server does not accept.
async function convertToSquareJpeg({ uri, width, height }) {
  const side = Math.min(width, height);
  const image = await ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: Math.min(side, MAX_SIDE_PIXELS) })
    .renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}

/**
 * @returns {Promise<{status: 'denied' | 'canceled'} | {status: 'picked', file: object}>}
 * `file` is a value for FormData.append.
 */
export async function pickSquarePhoto() {
  const permission = await requestMediaLibraryPermissionsAsync();
  if (!permission.granted) {
    return { status: 'denied' };
  }
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (result.canceled) {
    return { status: 'canceled' };
  }
  const { uri } = await convertToSquareJpeg(result.assets[0]);
  return { status: 'picked', file: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
}
