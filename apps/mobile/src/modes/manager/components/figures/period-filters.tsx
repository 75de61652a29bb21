import { describeIssue, periodFilter, type PeriodFilter } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateRangePicker, toast, type DateRange } from '@/components/kit';
import { ClientPicker } from '@/components/pickers/client-picker';
import { ContractPicker } from '@/components/pickers/contract-picker';
import { useIsNarrow } from '@/hooks';
import { wordProblem } from '@/i18n';

interface PeriodFiltersProps {
  filter: PeriodFilter;
  onChange(change: Partial<PeriodFilter>): void;
}

export function PeriodFilters({ filter, onChange }: PeriodFiltersProps): ReactNode {
  const { t } = useTranslation('monthEnd');
  const pickerWidth = useIsNarrow() ? 'w-full' : 'flex-1';

  function changePeriod(period: DateRange): void {
    const { error } = periodFilter.safeParse(period, { error: (issue) => wordProblem(describeIssue(issue)) });
    if (error) toast.error(error.issues[0].message);
    else onChange(period);
  }

  return (
    <View className="flex-row flex-wrap gap-2 tablet:gap-3">
      <View className="w-full tablet:flex-1">
        <DateRangePicker looking="back" value={filter} onChange={changePeriod} />
      </View>
      <View className={pickerWidth}>
        <ClientPicker
          clearable
          label={t('columns.client')}
          placeholder={t('reports.allClients')}
          value={filter.clientId}
          onChange={(id) => onChange({ clientId: id ?? undefined, contractId: undefined })}
        />
      </View>
      <View className={pickerWidth}>
        <ContractPicker
          clearable
          label={t('columns.contract')}
          placeholder={t('reports.allContracts')}
          clientId={filter.clientId}
          value={filter.contractId}
          onChange={(id) => onChange({ contractId: id ?? undefined })}
        />
      </View>
    </View>
  );
}
