import type { AccountingMonth } from '@roundbook/contract';
import { monthPeriod } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMonthClosing } from '../../hooks/use-month-closing';
import { LateArrivalsSheet } from './late-arrivals-sheet';
import { Banner, Button, Card, Chip, IconDisc, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useAppNavigation } from '@/navigation';

const TONES = { running: 'info', open: 'warning', closed: 'success' } as const;

export function MonthCard({ month }: { month: AccountingMonth }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { state, close, reopen } = useMonthClosing(month);
  const [listingLate, setListingLate] = useState(false);
  const { closedAt, closedByName, inReview, lateArrivals } = month;
  const name = format.date(month.month, 'month');
  const needsReview = !closedAt && inReview > 0;

  return (
    <Card>
      <View role="group" aria-label={name} className="gap-3">
        <View className="gap-3 tablet:flex-row tablet:flex-wrap tablet:items-center">
          <View className="flex-row items-center gap-3 tablet:shrink tablet:grow tablet:basis-60">
            <IconDisc name={closedAt ? 'lock' : 'lock-open'} tone={TONES[state]} />
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap items-center gap-x-2">
                <Text variant="heading" role="heading" className="capitalize">
                  {name}
                </Text>
                <Chip tone={TONES[state]} label={t(`closing.states.${state}`)} />
              </View>
              {!needsReview && (
                <Text variant="secondary">
                  {closedAt
                    ? t('closing.closedBy', { name: closedByName, date: format.date(closedAt) })
                    : t('closing.nothingInReview')}
                </Text>
              )}
            </View>
          </View>
          <View className="flex-row flex-wrap gap-2">
            <Button
              compact
              variant="neutral"
              className="grow"
              label={t('closing.figures')}
              onPress={() => navigation.navigate('Reports', monthPeriod(month.month))}
            />
            <Button
              compact
              className="grow-[99] tablet:min-w-40"
              variant={state === 'open' ? 'primary' : 'secondary'}
              label={t(closedAt ? 'closing.reopen' : 'closing.close')}
              onPress={closedAt ? reopen : close}
            />
          </View>
        </View>
        {needsReview && (
          <Banner
            tone="amber"
            message={t('closing.inReview', { count: inReview })}
            action={{ label: t('reports.openReview'), onPress: () => navigation.navigate('Review') }}
          />
        )}
        {lateArrivals > 0 && (
          <Banner
            tone="amber"
            message={t('closing.late', { count: lateArrivals })}
            action={{ label: t('closing.seeLate'), onPress: () => setListingLate(true) }}
          />
        )}
      </View>
      {listingLate && (
        <LateArrivalsSheet month={month.month} onReopen={reopen} onClose={() => setListingLate(false)} />
      )}
    </Card>
  );
}
