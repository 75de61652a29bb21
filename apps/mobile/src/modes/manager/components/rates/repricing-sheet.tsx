import type { Repricing } from '@roundbook/contract';
import type { LocalDate } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Fact, Facts, ListGroup, ListRow, Sheet } from '@/components/kit';
import { useFormat } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';

const FIGURES = ['billable', 'subcontractCost', 'overtimeMin'] as const;

interface RepricingSheetProps {
  repricing: Repricing;
  from: LocalDate;
  onConfirm(): void;
  onClose(): void;
}

export function RepricingSheet({ repricing, from, onConfirm, onClose }: RepricingSheetProps): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const format = useFormat();
  const { visits, closedVisits, items } = repricing;
  const show = (figure: string | number): string =>
    typeof figure === 'number' ? format.duration(figure) : format.money(figure);
  const changesOf = ({
    before,
    after,
  }: Pick<Repricing, 'before' | 'after'>): { label: string; value: string }[] =>
    FIGURES.filter((name) => before[name] !== after[name]).map((name) => ({
      label: t(`rates.${name}`),
      value: `${show(before[name])} → ${show(after[name])}`,
    }));

  return (
    <Sheet
      title={t('rates.repriceTitle', { count: visits })}
      subtitle={t('rates.repriceHint', { date: format.date(from) })}
      onClose={onClose}
      footer={
        <>
          <Button variant="neutral" label={t('common:form.keepEditing')} onPress={onClose} />
          <Button label={visits > 0 ? t('rates.confirm') : t('common:actions.save')} onPress={onConfirm} />
        </>
      }
    >
      {closedVisits > 0 && (
        <Banner icon="lock-outline" message={t('rates.closed', { count: closedVisits })} />
      )}
      {visits > 0 && (
        <>
          <Facts>
            {changesOf(repricing).map((change) => (
              <Fact key={change.label} wide {...change} />
            ))}
          </Facts>
          <ListGroup title={t('rates.visits')}>
            {items.map((visit) => (
              <ListRow
                key={visit.visitId}
                title={`${formatInterventionNumber(visit.number)} · ${format.date(visit.date)}`}
                subtitle={changesOf(visit)
                  .map((change) => t('records.labelled', change))
                  .join('\n')}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Sheet>
  );
}
