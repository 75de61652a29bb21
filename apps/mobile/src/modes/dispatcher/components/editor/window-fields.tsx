import { addDays, dateIn, type Instant } from '@roundbook/domain';
import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DAY_PARTS, movedToDay, partOfDay, type WorkWindow } from './windows';
import { ChipRow, Columns, DateTimeInput, Field, FilterChip, useField, type AppForm } from '@/components/kit';
import { useToday } from '@/hooks';
import { useIdentity } from '@/stores/session';

export function WindowFields<Values extends WorkWindow>({ form }: { form: AppForm<Values> }): ReactNode {
  const { t } = useTranslation(['dispatch', 'common']);
  const { timeZone } = useIdentity().company;
  const today = useToday();
  const start = useField({ form, name: 'plannedStart' as Path<Values>, label: t('fields.plannedStart') });
  const end = useField({ form, name: 'plannedEnd' as Path<Values>, label: t('fields.plannedEnd') });
  const typed = { plannedStart: start.control.value, plannedEnd: end.control.value };
  const isWhole = Boolean(typed.plannedStart && typed.plannedEnd);
  const window = isWhole ? typed : partOfDay('allDay', today, timeZone);
  const shortcuts = [
    { label: t('common:dates.today'), ...movedToDay(window, today, timeZone) },
    { label: t('common:dates.tomorrow'), ...movedToDay(window, addDays(today, 1), timeZone) },
    ...DAY_PARTS.map((part) => ({
      label: t(`editor.windows.${part}`),
      ...partOfDay(part, dateIn(window.plannedStart, timeZone), timeZone),
    })),
  ];

  function choose({ plannedStart, plannedEnd }: WorkWindow): void {
    start.control.onChange(plannedStart);
    end.control.onChange(plannedEnd);
  }

  /** The end follows the start from day to day. */
  function changeStart(plannedStart: Instant | null): void {
    if (plannedStart && isWhole)
      choose({ ...movedToDay(typed, dateIn(plannedStart, timeZone), timeZone), plannedStart });
    else start.control.onChange(plannedStart);
  }

  return (
    <>
      <ChipRow label={t('editor.windowShortcuts')}>
        {shortcuts.map(({ label, ...shortcut }) => (
          <FilterChip
            key={label}
            label={label}
            selected={
              shortcut.plannedStart === typed.plannedStart && shortcut.plannedEnd === typed.plannedEnd
            }
            onPress={() => choose(shortcut)}
          />
        ))}
      </ChipRow>
      <Columns minWidth={305}>
        <Field {...start.frame}>
          <DateTimeInput {...start.control} onChange={changeStart} />
        </Field>
        <Field {...end.frame}>
          <DateTimeInput {...end.control} />
        </Field>
      </Columns>
    </>
  );
}
