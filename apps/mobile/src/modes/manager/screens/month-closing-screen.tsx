import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthCard } from '../components/closing/month-card';
import { useMonths } from '../hooks/use-month-closing';
import { QueryView, Screen, Text } from '@/components/kit';

export function MonthClosingScreen(): ReactNode {
  const { t } = useTranslation('monthEnd');
  const months = useMonths();
  return (
    <Screen onRefresh={months.refetch}>
      <Text variant="secondary">{t('closing.intro')}</Text>
      <QueryView query={months}>
        {(list) => list.map((month) => <MonthCard key={month.month} month={month} />)}
      </QueryView>
    </Screen>
  );
}
