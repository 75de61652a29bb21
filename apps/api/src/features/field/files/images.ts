import { LIMITS, SIGNATURE_BOX } from '@roundbook/domain';
import sharp from 'sharp';
import { AppError } from '../../../platform/app-error';
import type { StoredFile } from '../../../platform/file-store';

type Image = Pick<StoredFile, 'bytes' | 'contentType'>;

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const LONGEST_SIDE = 2048;

/** Decodes the whole upload and writes it afresh, upright, so that only its pixels are ever served. */
export async function readPhoto(upload: Uint8Array): Promise<Image> {
  const refusal = new AppError('notAPhoto', { megapixels: LIMITS.imagePixels / 1e6 });
  try {
    const image = sharp(upload, { limitInputPixels: LIMITS.imagePixels, autoOrient: true });
    if (!PHOTO_FORMATS.includes((await image.metadata()).format)) throw refusal;
    const bytes = await image
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
    return { bytes, contentType: 'image/jpeg' };
  } catch {
    throw refusal;
  }
}

/** `path` holds only commands and numbers, as the contract requires, so it is safe inside the markup. */
export async function drawSignature(path: string): Promise<Image> {
  const { width, height, strokeWidth } = SIGNATURE_BOX;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <path d="${path}" fill="none" stroke="black" stroke-width="${strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  const bytes = await sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .toColourspace('b-w')
    .png()
    .toBuffer();
  return { bytes, contentType: 'image/png' };
}
