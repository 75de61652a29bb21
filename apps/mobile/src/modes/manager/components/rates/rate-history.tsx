import type { Instant } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Tag } from '@/components/kit';
import { useFormat } from '@/hooks';

interface RateHistoryProps<Rates> {
  /** Newest first. */
  history: (Rates & { effectiveFrom: Instant })[];
  describe(rates: Rates): string;
}

/** Shown once the rates have changed. */
export function RateHistory<Rates>({ history, describe }: RateHistoryProps<Rates>): ReactNode {
  const { t } = useTranslation('setup');
  const format = useFormat();
  if (history.length < 2) return null;
  return (
    <ListGroup title={t('rates.history')}>
      {history.map((rates, index) => (
        <ListRow
          key={rates.effectiveFrom}
          title={
            index === history.length - 1
              ? t('rates.first')
              : t('rates.since', {
                  date: `${format.date(rates.effectiveFrom)}, ${format.time(rates.effectiveFrom)}`,
                })
          }
          subtitle={describe(rates)}
          trailing={index === 0 && <Tag tone="success" label={t('rates.current')} />}
        />
      ))}
    </ListGroup>
  );
}
