export const IMAGE_LIMITS = { megabytes: 20, megapixels: 100, perUser: 100 } as const;
export const MAX_IMAGE_BYTES = IMAGE_LIMITS.megabytes * 1024 * 1024;

export const IMAGE_FOLDER = 'images/';
/** A goal's `imagePath`. It names a file on devices too, so nothing else may pass. */
export const IMAGE_PATH = /^images\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const imagePathOf = (id: string): string => IMAGE_FOLDER + id;
export const imageIdOf = (path: string): string => path.slice(IMAGE_FOLDER.length);

/** Why an image is refused. The API answers in these words; the app translates them. */
export const imageFaultTexts = {
  not_an_image: "That file isn't an image that can be read. Use a JPEG, PNG, WebP or GIF.",
  too_large: `That image is over ${IMAGE_LIMITS.megabytes} MB. Choose a smaller one.`,
  too_many_pixels: `That image is over ${IMAGE_LIMITS.megapixels} megapixels. Choose a smaller one.`,
  too_many_images: `You already have ${IMAGE_LIMITS.perUser} images. Remove one from another goal first.`,
} as const;

export type ImageFault = keyof typeof imageFaultTexts;

export function isImageFault(code: string): code is ImageFault {
  return code in imageFaultTexts;
}

export function sizeFault(image: {
  bytes: number;
  width: number;
  height: number;
}): ImageFault | undefined {
  if (image.bytes > MAX_IMAGE_BYTES) return 'too_large';
  return image.width * image.height > IMAGE_LIMITS.megapixels * 1e6 ? 'too_many_pixels' : undefined;
}
