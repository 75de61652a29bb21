import { addDays, addMonths, endOfMonth, startOfMonth, startOfWeek, type LocalDate } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/button';
import { ChipRow, FilterChip } from '../controls/filter-chip';
import { PickerButton } from '../controls/picker-button';
import { Field } from '../forms/field';
import { Columns } from '../layout/columns';
import { Sheet } from '../overlays/sheet';
import { ClockInput } from './clock-input';
import { useFormat, useToday } from '@/hooks';

/** Both ends included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

const day = (date: LocalDate): DateRange => ({ from: date, to: date });
const week = (date: LocalDate): DateRange => ({ from: startOfWeek(date), to: addDays(startOfWeek(date), 6) });
const month = (date: LocalDate): DateRange => ({ from: startOfMonth(date), to: endOfMonth(date) });

const PRESETS = {
  today: day,
  tomorrow: (today) => day(addDays(today, 1)),
  thisWeek: week,
  nextWeek: (today) => week(addDays(today, 7)),
  lastWeek: (today) => week(addDays(today, -7)),
  thisMonth: month,
  lastMonth: (today) => month(addMonths(today, -1)),
} satisfies Record<string, (today: LocalDate) => DateRange>;

const PRESETS_LOOKING = {
  ahead: ['today', 'tomorrow', 'thisWeek', 'nextWeek', 'thisMonth'],
  back: ['today', 'thisWeek', 'lastWeek', 'thisMonth', 'lastMonth'],
} as const;

interface DateRangePickerProps {
  value: DateRange | null;
  onChange(range: DateRange): void;
  /** Which shortcuts to offer. */
  looking: keyof typeof PRESETS_LOOKING;
  onClear?(): void;
  label?: string;
  placeholder?: string;
}

export function DateRangePicker({
  value,
  onChange,
  looking,
  onClear,
  label,
  placeholder,
}: DateRangePickerProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [draft, setDraft] = useState<DateRange | null>(null);
  const title = label ?? t('dates.period');

  function apply(range: DateRange): void {
    const [from, to] = [range.from, range.to].sort();
    setDraft(null);
    onChange({ from, to });
  }

  return (
    <>
      <PickerButton
        label={title}
        text={value && format.dateRange(value.from, value.to)}
        placeholder={placeholder}
        icon="date-range"
        onPress={() => setDraft(value ?? day(today))}
        onClear={onClear}
      />
      {draft && (
        <Sheet
          title={title}
          onClose={() => setDraft(null)}
          footer={<Button label={t('actions.apply')} onPress={() => apply(draft)} />}
        >
          <ChipRow label={t('dates.shortcuts')}>
            {PRESETS_LOOKING[looking].map((preset) => {
              const range = PRESETS[preset](today);
              return (
                <FilterChip
                  key={preset}
                  label={t(`dates.${preset}`)}
                  selected={range.from === draft.from && range.to === draft.to}
                  onPress={() => apply(range)}
                />
              );
            })}
          </ChipRow>
          <Columns>
            {(['from', 'to'] as const).map((end) => (
              <Field key={end} label={t(`dates.${end}`)}>
                <ClockInput
                  mode="date"
                  label={t(`dates.${end}`)}
                  value={draft[end]}
                  onChange={(date) => date && setDraft({ ...draft, [end]: date })}
                />
              </Field>
            ))}
          </Columns>
        </Sheet>
      )}
    </>
  );
}
