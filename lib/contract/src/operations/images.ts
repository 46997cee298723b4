import { id, stamp } from '@habit/core/fields';
import * as z from 'zod';
import type { Operation } from '../operation';

const params = z.object({ id });

export const imageOperations = {
  putImage: {
    method: 'put',
    path: '/images/{id}',
    summary: 'Upload the image of a goal whose `imagePath` is `images/{id}` (Pro)',
    params,
    query: z.object({
      pickedAt: stamp.optional().describe('When it was chosen, if that was before Pro lapsed'),
    }),
    upload: 'image',
  },
  getImage: {
    method: 'get',
    path: '/images/{id}',
    summary: "One of the user's vision images (Pro)",
    params,
    download: 'image/jpeg',
  },
  tidyImages: {
    method: 'post',
    path: '/images/tidy',
    summary: 'Remove the images that no goal uses, and list those that remain',
    response: z.object({ ids: z.array(id) }),
  },
} satisfies Record<string, Operation>;
