import type { Contract, ContractSummary } from '@roundbook/contract';
import { MANAGERS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RateHistory } from '../rates/rate-history';
import { ArchiveButtons } from '../records/archive-buttons';
import type { Collection } from '../records/collection';
import { SummaryLine } from '../records/summary-line';
import { ContractFormSheet } from './contract-form-sheet';
import { Fact, Facts, ListGroup, ListRow, SectionCard, Tag } from '@/components/kit';
import { useFormat, useToday } from '@/hooks';
import { useAppNavigation } from '@/navigation';

function ContractLine({ record: { clientName, slaHours, endDate } }: { record: ContractSummary }): ReactNode {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const today = useToday();
  return (
    <SummaryLine facts={[clientName, t('contract.slaOf', { hours: format.number(slaHours, 2) })]}>
      {endDate !== null && endDate < today && (
        <Tag tone="amber" label={t('contract.ended', { date: format.date(endDate) })} />
      )}
    </SummaryLine>
  );
}

function ContractDetails({ record }: { record: Contract }): ReactNode {
  const { t } = useTranslation('setup');
  const navigation = useAppNavigation();
  const { money, date, duration } = useFormat();
  return (
    <>
      <SectionCard icon="payments" tone="success" title={t('rates.title')}>
        <Facts>
          <Fact label={t('contract.hourlyRate')} value={money(record.hourlyRate)} />
          <Fact label={t('contract.overtimeRate')} value={money(record.overtimeRate)} />
          <Fact label={t('contract.travelRate')} value={money(record.travelRatePerKm)} />
        </Facts>
      </SectionCard>
      <SectionCard icon="event" tone="violet" title={t('contract.terms')}>
        <Facts>
          <Fact label={t('contract.startDate')} value={date(record.startDate)} />
          <Fact label={t('contract.endDate')} value={record.endDate && date(record.endDate)} />
          <Fact label={t('contract.sla')} value={duration(record.slaHours * 60)} />
        </Facts>
      </SectionCard>
      <ListGroup>
        <ListRow
          icon="event-repeat"
          title={t('contract.recurring')}
          subtitle={t('contract.recurringHint')}
          onPress={() => navigation.navigate('RecurringPlans', { contractId: record.id })}
        />
      </ListGroup>
      <RateHistory
        history={record.rateHistory}
        describe={({ hourlyRate, overtimeRate, travelRatePerKm }) =>
          t('contract.rates', {
            hourly: money(hourlyRate),
            overtime: money(overtimeRate),
            travel: money(travelRatePerKm),
          })
        }
      />
    </>
  );
}

export const contracts: Collection<ContractSummary, Contract> = {
  kind: 'Contract',
  name: 'contracts',
  icon: 'handshake',
  creators: MANAGERS,
  titleOf: ({ name }) => name,
  Summary: ContractLine,
  Details: ContractDetails,
  Lifecycle: (props) => <ArchiveButtons kind="Contract" name={props.record.name} {...props} />,
  Editor: ContractFormSheet,
};
