import { imageOperations } from '@habit/contract/operations/images';
import { imageFaultTexts, MAX_IMAGE_BYTES, type ImageFault } from '@habit/core/images';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { promisify } from 'node:util';
import { ApiError, invalid } from '../http/errors';

const FIELD = imageOperations.putImage.upload;

const readMultipart = promisify(
  multer({ limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 0 } }).single(FIELD),
);

export function refusedImage(code: ImageFault): ApiError {
  const status = code === 'too_large' || code === 'too_many_pixels' ? 413 : 422;
  return new ApiError(status, { code, message: imageFaultTexts[code] });
}

export async function readUpload(request: Request, response: Response): Promise<Buffer> {
  const malformed = invalid({
    message: `Send one file as multipart/form-data, in the field "${FIELD}"`,
  });
  await readMultipart(request, response).catch((error: unknown) => {
    const tooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw tooLarge ? refusedImage('too_large') : malformed;
  });
  if (!request.file) throw malformed;
  return request.file.buffer;
}
