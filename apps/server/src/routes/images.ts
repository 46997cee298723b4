import { imageOperations } from '@habit/contract/operations/images';
import { HOUR_MS, isProWrite, toStamp } from '@habit/core';
import type { Context } from '../context';
import { needsPro, notFound } from '../http/errors';
import { route, type Route } from '../http/route';
import { reEncode } from '../images/re-encode';
import { readUpload } from '../images/read-upload';
import {
  belongsToGoal,
  imageIds,
  readImage,
  removeUnusedImages,
  storeImage,
} from '../images/stored-images';
import { spend } from '../rate-limit';

const UPLOADS_PER_HOUR = 120;
const PRO_ONLY = 'Vision images need Pro';
const NO_GOAL = 'No goal of yours has this image';

export function imageRoutes(context: Context): Route[] {
  const { db, now } = context;
  return [
    route(
      imageOperations.putImage,
      async ({ account, params: { id }, query, request, response }) => {
        if (!isProWrite(account, query.pickedAt ?? toStamp(now()), now())) throw needsPro(PRO_ONLY);
        if (!(await belongsToGoal(db, account.id, id))) throw notFound(NO_GOAL);
        await spend(db, now(), {
          key: `uploads:${account.id}`,
          userId: account.id,
          limit: UPLOADS_PER_HOUR,
          resetsAt: now() + HOUR_MS,
          message: 'Too many uploads; try again in an hour',
        });
        await storeImage(
          context,
          account.id,
          id,
          await reEncode(await readUpload(request, response)),
        );
      },
    ),

    route(imageOperations.getImage, async ({ account, params: { id }, response }) => {
      const jpeg =
        (await belongsToGoal(db, account.id, id)) && (await readImage(db, account.id, id));
      if (!jpeg) throw notFound(NO_GOAL);
      if (!account.isPro) throw needsPro(PRO_ONLY);
      response.type(imageOperations.getImage.download).send(jpeg);
    }),

    route(imageOperations.tidyImages, async ({ account }) => {
      await removeUnusedImages(db, account.id);
      return { ids: await imageIds(db, account.id) };
    }),
  ];
}
