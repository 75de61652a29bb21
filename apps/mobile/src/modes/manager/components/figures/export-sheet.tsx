import type { PeriodFilter } from '@roundbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeriodExports } from '../../hooks/use-figures';
import { Banner, Button, Checkbox, SectionCard, Sheet, Text } from '@/components/kit';
import { useFormat } from '@/hooks';

export function ExportSheet({ filter, onClose }: { filter: PeriodFilter; onClose(): void }): ReactNode {
  const { t } = useTranslation(['monthEnd', 'common']);
  const format = useFormat();
  const send = usePeriodExports(filter);
  const [internalCosts, setInternalCosts] = useState(false);

  return (
    <Sheet
      title={t('common:actions.export')}
      subtitle={format.dateRange(filter.from, filter.to)}
      onClose={onClose}
    >
      {!filter.clientId && !filter.contractId && <Banner message={t('exports.everyClient')} />}
      <SectionCard icon="table-chart" tone="success" title={t('exports.csvTitle')}>
        <Text variant="secondary">{t('exports.csvHint')}</Text>
        <Checkbox label={t('exports.internalCosts')} value={internalCosts} onChange={setInternalCosts} />
        {internalCosts && <Banner tone="amber" message={t('exports.internalWarning')} />}
        <Button icon="download" label={t('exports.csv')} onPress={() => send.interventions(internalCosts)} />
      </SectionCard>
      <SectionCard icon="picture-as-pdf" title={t('exports.pdfTitle')}>
        <Text variant="secondary">{t('exports.pdfHint')}</Text>
        <Button variant="secondary" icon="download" label={t('exports.pdf')} onPress={send.performance} />
      </SectionCard>
    </Sheet>
  );
}
