import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_QUALITY, shrunkSize } from './photo-size';

export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may give a size of 0, so the upright image is measured instead.
  const original = await context.renderAsync();
  const shrunk = await context.resize(shrunkSize(original)).renderAsync();
  try {
    return (await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY })).uri;
  } finally {
    // Ten decoded photos would fill a phone's memory before the garbage collector came.
    for (const held of [context, original, shrunk]) held.release();
  }
}
