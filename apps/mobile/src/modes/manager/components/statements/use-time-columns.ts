import type { HoursFigures } from '@roundbook/contract';
import { useTranslation } from 'react-i18next';
import type { LedgerColumn } from './ledger';
import { useFormat } from '@/hooks';

export function useTimeColumns(): LedgerColumn<Omit<HoursFigures, 'overtimeMin'>>[] {
  const { t } = useTranslation('monthEnd');
  const { number, duration } = useFormat();
  return [
    { title: t('columns.visits'), text: ({ visits }) => number(visits) },
    { title: t('columns.travelTime'), text: ({ travelMin }) => duration(travelMin) },
    { title: t('columns.work'), text: ({ workMin }) => duration(workMin) },
    { title: t('columns.totalTime'), text: ({ travelMin, workMin }) => duration(travelMin + workMin) },
  ];
}
