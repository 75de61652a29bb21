import type { absenceInput } from '@roundbook/contract';
import { ABSENCE_TYPES } from '@roundbook/domain';
import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ClockInput, Columns, Field, RadioTiles, useField, type BoundFieldProps } from '@/components/kit';

type AbsenceValues = z.input<typeof absenceInput>;

/** The type and the days of an absence. The last day moves along when the first passes it. */
export function AbsenceFields<Values extends AbsenceValues>({
  form,
}: Pick<BoundFieldProps<Values>, 'form'>): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const type = useField({ form, name: 'type' as Path<Values>, label: t('absence.type') });
  const start = useField({ form, name: 'start' as Path<Values>, label: t('absence.start') });
  const end = useField({ form, name: 'end' as Path<Values>, label: t('absence.end') });

  function changeStart(day: string | null): void {
    start.control.onChange(day);
    const lastDay = end.control.value;
    if (day && (!lastDay || lastDay < day || lastDay === start.control.value)) end.control.onChange(day);
  }

  return (
    <>
      <Field {...type.frame}>
        <RadioTiles
          {...type.control}
          options={ABSENCE_TYPES.map((value) => ({ value, label: t(`common:absenceTypes.${value}`) }))}
        />
      </Field>
      <Columns>
        <Field {...start.frame}>
          <ClockInput mode="date" {...start.control} onChange={changeStart} />
        </Field>
        <Field {...end.frame}>
          <ClockInput mode="date" {...end.control} />
        </Field>
      </Columns>
    </>
  );
}
