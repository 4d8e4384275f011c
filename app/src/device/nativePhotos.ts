import { extensionOf } from '@mizan/domain/photos';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { v7 } from 'uuid';
import type { Bytes } from './Files';
import type { Photos } from './Photos';

// By area and not by the longer side, so that a long till roll stays wide enough to read.
const MAX_PIXELS = 2_000_000;
const JPEG_QUALITY = 0.7;

export const nativePhotos: Photos = {
  async isCameraDenied() {
    return (await getCameraPermissionsAsync()).status === PermissionStatus.DENIED;
  },

  async take() {
    if (!(await requestCameraPermissionsAsync()).granted) return null;
    const picture = (await launchCameraAsync()).assets?.[0];
    return picture ? shrinkAndDelete(new File(picture.uri)) : null;
  },

  async shrink(image, mediaType) {
    // A new name each time, since the phone's image loader caches by address.
    const file = new File(Paths.cache, `${v7()}.${extensionOf(mediaType)}`);
    file.create({ overwrite: true });
    file.write(image);
    return shrinkAndDelete(file);
  },
};

async function shrinkAndDelete(original: File): Promise<Bytes> {
  const editing = ImageManipulator.manipulate(original.uri);
  const { width, height } = await editing.renderAsync();
  const scale = Math.min(1, Math.sqrt(MAX_PIXELS / (width * height)));
  const image = await editing.resize({ width: Math.round(width * scale) }).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  const shrunk = new File(uri);
  const bytes = await shrunk.bytes();
  original.delete();
  shrunk.delete();
  return bytes;
}
