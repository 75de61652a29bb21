import { PHOTO_QUALITY, shrunkSize } from './photo-size';
import { colors } from '@/theme';

// In a browser expo-image-manipulator resamples in script, which freezes the page on a camera's photo.
export async function shrinkPhoto(uri: string): Promise<string> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode().finally(() => URL.revokeObjectURL(uri));
  const { width, height } = shrunkSize(image);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d')!;
  pen.fillStyle = colors.white;
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, width, height);
  const jpeg = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', PHOTO_QUALITY));
  return URL.createObjectURL(jpeg!);
}
