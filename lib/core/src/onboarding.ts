import * as z from 'zod';
import { areaFields, asTyped, isNameTaken, NEW_AREA, type TypedArea } from './area-form';
import {
  DEFAULT_AREAS,
  defaultAreaOf,
  inAreaOrder,
  type Area,
  type DefaultArea,
} from './entities/area';
import { isLive } from './entities/synced';
import { problem } from './problems';

export interface Offer extends TypedArea {
  areaId: string;
  chosen: boolean;
}

/** The defaults, switched on and with any values that they had before; then archived areas, off. */
export function offeredAreas(
  stored: ReadonlyMap<string, Area>,
  nameOf: (key: DefaultArea['key']) => string,
): Offer[] {
  const defaults = DEFAULT_AREAS.map(({ id, key, emoji }) => ({
    ...asTyped(stored.get(id) ?? { ...NEW_AREA, name: nameOf(key), emoji }),
    areaId: id,
    chosen: true,
  }));
  const archived = [...stored.values()]
    .filter((area) => isLive(area) && area.archived && !defaultAreaOf(area.id))
    .sort(inAreaOrder)
    .map((area) => ({ ...asTyped(area), areaId: area.id, chosen: false }));
  return [...defaults, ...archived];
}

const chosenArea = areaFields.extend({ areaId: z.string(), chosen: z.literal(true) });

/** What is typed into an area that is switched off doesn't matter. */
const offer = z.discriminatedUnion('chosen', [chosenArea, z.object({ chosen: z.literal(false) })]);

export interface OnboardingChoices {
  offers: z.output<typeof offer>[];
}

export const onboardingForm = z.object({
  offers: z.array(offer).superRefine((offers, context) => {
    offers.forEach((each, index) => {
      const earlier = offers.slice(0, index).filter((other) => other.chosen);
      if (each.chosen && isNameTaken(each.name, earlier))
        context.addIssue({ code: 'custom', ...problem('nameTaken'), path: [index, 'name'] });
    });
  }),
}) as z.ZodType<OnboardingChoices, { offers: Offer[] }>;
