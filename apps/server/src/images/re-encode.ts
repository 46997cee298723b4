import { sizeFault } from '@habit/core/images';
import sharp from 'sharp';
import { ApiError } from '../http/errors';
import { refusedImage } from './read-upload';

const LONGEST_SIDE = 1600;
/** SVG is left out: drawing one has no bounded cost. */
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

/** An upright JPEG without metadata. The size is checked from the header, before any pixel is read. */
export async function reEncode(upload: Buffer): Promise<Buffer> {
  try {
    // Some phones write JPEGs that raise harmless warnings, on which sharp stops by default.
    const image = sharp(upload, { limitInputPixels: false, failOn: 'error', autoOrient: true });
    const { format, width, height } = await image.metadata();
    const fault = FORMATS.includes(format)
      ? sizeFault({ bytes: upload.length, width, height })
      : 'not_an_image';
    if (fault) throw refusedImage(fault);
    return await image
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (error) {
    throw error instanceof ApiError ? error : refusedImage('not_an_image');
  }
}
