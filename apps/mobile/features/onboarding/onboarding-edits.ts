import { defaultAreaOf, type Area } from '@habit/core';
import { RESTORED } from '@habit/core/area-list';
import type { OnboardingChoices } from '@habit/core/onboarding';
import type { Edit } from '@/data/store/entry';

/** The writes that make the chosen areas active, given the areas that this device knows. */
export function onboardingEdits(
  { offers }: OnboardingChoices,
  stored: ReadonlyMap<string, Area>,
): Edit[] {
  return offers.flatMap((offer, order): Edit[] => {
    if (!offer.chosen) return [];
    const { areaId: id, chosen: _, ...values } = offer;
    const fields = { ...values, order, ...RESTORED };
    if (stored.has(id))
      return [{ kind: 'areas', id, fields, stamp: ['updatedAt', 'restoredAt', 'orderedAt'] }];
    // Another device may have this default already, and then its version stands.
    const ifMissing = defaultAreaOf(id) && { provisional: true };
    return [{ kind: 'areas', id, fields: { ...fields, ...ifMissing } }];
  });
}
