import { addDays, PERIOD_PRESETS, presetPeriod, type LocalDate } from '@roundbook/domain';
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

const PRESETS_LOOKING = {
  ahead: ['today', 'tomorrow', 'thisWeek', 'nextWeek', 'thisMonth'],
  back: PERIOD_PRESETS,
} as const;
type Looking = keyof typeof PRESETS_LOOKING;

function rangeOf(preset: (typeof PRESETS_LOOKING)[Looking][number], today: LocalDate): DateRange {
  if (preset === 'tomorrow') return presetPeriod('today', addDays(today, 1));
  if (preset === 'nextWeek') return presetPeriod('thisWeek', addDays(today, 7));
  return presetPeriod(preset, today);
}

interface DateRangePickerProps {
  value: DateRange | null;
  onChange(range: DateRange): void;
  /** Which shortcuts to offer. */
  looking: Looking;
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
        onPress={() => setDraft(value ?? rangeOf('today', today))}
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
              const range = rangeOf(preset, today);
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
