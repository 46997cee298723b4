import { areaForm, asTyped, NEW_AREA, readWeight, type TypedArea } from '@habit/core/area-form';
import type { Offer } from '@habit/core/onboarding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '@/components/form';
import { FormSheet } from '@/components/FormSheet';
import type { EditorProps } from '@/components/use-editor';
import { AreaFormFields } from '@/features/areas/AreaFormFields';

interface OfferSheetProps extends EditorProps<Offer> {
  chosen: Offer[];
  onDone: (area: TypedArea) => void;
}

/** Adds or changes a custom area in Onboarding's list. Nothing is stored yet. */
export function OfferSheet({ item, open, chosen, onDone, onClose }: OfferSheetProps): ReactElement {
  const { t } = useTranslation('areas');
  const others = chosen.filter(({ areaId }) => areaId !== item?.areaId);
  const form = useSchemaForm(areaForm(others), item ?? asTyped(NEW_AREA));
  return (
    <FormSheet
      open={open}
      title={t(item ? 'edit' : 'onboarding.add')}
      form={form}
      onSave={async (fields) => onDone(asTyped(fields))}
      onClose={onClose}
    >
      <AreaFormFields
        control={form.control}
        otherWeights={others.map(({ weight }) => readWeight(weight) ?? 0)}
        autoFocus={!item}
      />
    </FormSheet>
  );
}
