import { target as targetRule, WEIGHT_RANGE } from '@habit/core';
import { readWeight, steppedWeight } from '@habit/core/area-form';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/FieldError';
import { Inline, Stack } from '@/components/Stack';
import { Stepper } from '@/components/Stepper';

interface AreaNumbersProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  paths: { target: FieldPath<Input>; weight: FieldPath<Input> };
  /** Tells the controls apart where a screen has those of several areas. */
  areaName?: string;
  disabled?: boolean;
}

/** An area's target and weight, side by side. */
export function AreaNumbers<Input extends FieldValues, Output>({
  control,
  paths,
  areaName,
  disabled,
}: AreaNumbersProps<Input, Output>): ReactElement {
  const { t } = useTranslation('areas');
  const {
    field: { value: target, onChange: setTarget },
  } = useController({ control, name: paths.target });
  const {
    field: { ref, value: weight, onChange: setWeight },
    fieldState: { error },
  } = useController({ control, name: paths.weight });

  function namesFor(label: string): { field: string; lower: string; raise: string } {
    const field = areaName ? t('stepper.ofArea', { field: label, name: areaName }) : label;
    return { field, lower: t('stepper.lower', { field }), raise: t('stepper.raise', { field }) };
  }

  return (
    <Stack>
      <Inline wrap>
        <Stepper
          label={t('target')}
          spoken={namesFor(t('target'))}
          value={String(target)}
          atMin={!targetRule.safeParse(target - 1).success}
          atMax={!targetRule.safeParse(target + 1).success}
          disabled={disabled}
          onStep={(direction) => setTarget(target + direction)}
        />
        <Stepper
          ref={ref}
          label={t('weight')}
          spoken={namesFor(t('weight'))}
          value={weight}
          atMin={readWeight(weight) === WEIGHT_RANGE.min}
          atMax={readWeight(weight) === WEIGHT_RANGE.max}
          invalid={error !== undefined}
          disabled={disabled}
          onStep={(direction) => setWeight(String(steppedWeight(weight, direction)))}
          onType={setWeight}
        />
      </Inline>
      <FieldError message={error?.message} />
    </Stack>
  );
}
