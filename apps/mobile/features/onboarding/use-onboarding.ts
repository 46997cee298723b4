import type { TypedArea } from '@habit/core/area-form';
import {
  offeredAreas,
  onboardingForm,
  type Offer,
  type OnboardingChoices,
} from '@habit/core/onboarding';
import { useState } from 'react';
import { useFormState, useWatch, type Control, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/components/describe-error';
import { useSchemaForm } from '@/components/form';
import { toast } from '@/components/Toast';
import { newId } from '@/data/new-id';
import { useRecordsById, useRecordStore } from '@/data/records';
import { haptics } from '@/device/haptics';
import { useLimit } from '@/features/pro/use-limit';
import { onboardingEdits } from './onboarding-edits';

export interface Onboarding {
  control: Control<{ offers: Offer[] }, unknown, OnboardingChoices>;
  offers: Offer[];
  chosen: Offer[];
  changed: boolean;
  saving: boolean;
  /** Why the last try didn't save. It goes with the next change. */
  failure: string | undefined;
  /** Runs an action that takes a slot, or says that there is none: a new account has no Paywall yet. */
  ifRoom(action: () => void): void;
  /** Changes the offer with this id, or adds one. */
  put(areaId: string | undefined, values: TypedArea | Offer): void;
  save(): void;
}

export function useOnboarding(): Onboarding {
  const { t } = useTranslation('areas');
  const store = useRecordStore();
  const stored = useRecordsById('areas');
  const { limit } = useLimit('areas');
  const form = useSchemaForm(onboardingForm, {
    offers: offeredAreas(stored, (key) => t(`defaults.${key}`)),
  });
  const { control } = form;
  const offers = useWatch({ control, name: 'offers' });
  const { isDirty, isSubmitting, isSubmitted } = useFormState({ control });
  const [failed, setFailed] = useState<{ offers: Offer[]; message: string }>();
  const chosen = offers.filter((offer) => offer.chosen);

  function fail(message: string): void {
    haptics.error();
    setFailed({ offers, message });
  }

  async function write(choices: OnboardingChoices): Promise<void> {
    if (chosen.length === 0) return fail(t('onboarding.noneChosen'));
    await store
      .write(...onboardingEdits(choices, stored))
      .then(haptics.success, (error: unknown) => fail(describeError(error)));
  }

  /** The field's own message may be scrolled out of sight, so it is said beside the button too. */
  function refuse(errors: FieldErrors<{ offers: Offer[] }>): void {
    const index = offers.findIndex((_, at) => errors.offers?.[at]);
    const { name, weight } = errors.offers![index]!;
    fail(
      t('onboarding.problemIn', { name: offers[index]!.name, problem: (weight ?? name)!.message! }),
    );
  }

  return {
    control,
    offers,
    chosen,
    changed: isDirty,
    saving: isSubmitting,
    failure: failed?.offers === offers ? failed.message : undefined,
    ifRoom: (action) => (chosen.length < limit ? action() : toast(t('onboarding.full', { limit }))),
    put(areaId, values) {
      const next = areaId
        ? offers.map((offer) => (offer.areaId === areaId ? { ...offer, ...values } : offer))
        : [...offers, { ...values, areaId: newId(), chosen: true }];
      form.setValue('offers', next, { shouldDirty: true });
      if (isSubmitted) void form.trigger();
    },
    save: form.handleSubmit(write, refuse),
  };
}
